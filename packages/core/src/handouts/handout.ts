import type { Art } from '../art/index.ts';

export interface DocumentHandout {
  kind: 'document';
  /** Plain text. */
  title: string;
  /** `showHandout` sanitises it. Pass users' text through `escapeHtml` or `convertTextToHtml`. */
  html: string;
  /** Illustrates the page. */
  art?: Art;
}

/** What the GM sends to the display. It replaces the previous handout. */
export type Handout =
  | DocumentHandout
  | { kind: 'art'; name: string; art: Art }
  | { kind: 'image'; imagePath: string; title?: string };

/** A handout as it is stored and transmitted. The fields that its `kind` lacks are empty. */
export interface PlayerHandout {
  kind: Handout['kind'];
  title: string;
  html: string;
  art: Art | null;
  imagePath: string | null;
  pageIndex: number;
  pageCount: number;
}
