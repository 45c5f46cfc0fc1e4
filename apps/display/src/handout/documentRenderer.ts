// A module of its own, so that the bundler puts the HTML parser and the page layout in one chunk.
export { DocumentRenderer } from '@tableside/ui/handout';
