import {
  parseRichText,
  splitBlockRuns,
  splitRollRuns,
  type RichTextBlock,
  type SplitLinkRuns,
} from '@tableside/core/richText';
import { useMemo, type ReactNode } from 'react';
import { Column } from '../primitives/index.ts';
import { BlockView } from './BlockView.tsx';
import { DEFAULT_TYPOGRAPHY, RichTextContext, type RichTextOptions } from './richTextContext.ts';

export interface RichTextBlocksProps extends Partial<RichTextOptions> {
  blocks: readonly RichTextBlock[];
  /** The label of the rolls that `onRoll` receives for the dice in the text. */
  rollLabel?: string;
  /** Finds the names that `onOpenLink` opens. */
  splitLinkRuns?: SplitLinkRuns;
}

export function RichTextBlocks({
  blocks,
  rollLabel = 'Roll',
  splitLinkRuns,
  typography = DEFAULT_TYPOGRAPHY,
  ...options
}: RichTextBlocksProps): ReactNode {
  const isRollable = options.onRoll !== undefined;
  const shownBlocks = useMemo(() => {
    const linkedBlocks = splitLinkRuns ? splitBlockRuns(blocks, splitLinkRuns) : blocks;
    if (!isRollable) return linkedBlocks;
    return splitBlockRuns(linkedBlocks, (run) => splitRollRuns(run, rollLabel));
  }, [blocks, isRollable, rollLabel, splitLinkRuns]);

  return (
    <RichTextContext value={{ typography, ...options }}>
      <Column gap={typography.blockGap}>
        {shownBlocks.map((block, index) => (
          <BlockView key={index} block={block} previousBlock={shownBlocks[index - 1]} />
        ))}
      </Column>
    </RichTextContext>
  );
}

type RichTextProps = Omit<RichTextBlocksProps, 'blocks'> & { html: string };

/** Renders the allow-listed subset of `html` as native text, for a `Parchment` background. */
export function RichText({ html, ...props }: RichTextProps): ReactNode {
  const blocks = useMemo(() => parseRichText(html), [html]);
  return <RichTextBlocks blocks={blocks} {...props} />;
}
