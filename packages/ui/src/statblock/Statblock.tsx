import type { Art } from '@tableside/core/art';
import { describeStatblock } from '@tableside/core/bestiary';
import type { Statblock as StatblockData } from '@tableside/core/gameSystems';
import type { SplitLinkRuns } from '@tableside/core/richText';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import {
  DocumentTitle,
  Parchment,
  RichTextBlocks,
  type RichTextActions,
} from '../richText/index.ts';
import { ThemeProvider } from '../theme/index.ts';

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 18, paddingTop: 14, paddingBottom: 24 },
});

export interface StatblockProps extends RichTextActions, Pick<ViewProps, 'style'> {
  statblock: StatblockData;
  /** Shown as a portrait beside the name. */
  art?: Art;
  splitLinkRuns?: SplitLinkRuns;
}

/** A statblock on parchment, in its own system's theme. The caller supplies the scroll view. */
export function Statblock({ statblock, art, style, ...textProps }: StatblockProps): ReactNode {
  const blocks = useMemo(() => describeStatblock(statblock), [statblock]);
  return (
    <ThemeProvider systemId={statblock.system}>
      <Parchment style={[styles.page, style]}>
        <DocumentTitle title={statblock.name} art={art} />
        <RichTextBlocks blocks={blocks} {...textProps} />
      </Parchment>
    </ThemeProvider>
  );
}
