export * from './DocumentTitle.tsx';
export * from './Parchment.tsx';
export * from './RichText.tsx';
export type { RichTextActions } from './richTextContext.ts';
export * from './TaperedRule.tsx';
