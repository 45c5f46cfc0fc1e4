import { joinRuns, TITLE_LINE_HEIGHT, type RichTextBlock } from '@tableside/core/richText';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTitleStyle, Text } from '../primitives/index.ts';
import { useTheme } from '../theme/index.ts';
import { RichTextContext } from './richTextContext.ts';
import { RichTextTable } from './RichTextTable.tsx';
import { RunText } from './RunText.tsx';
import { StatRow } from './StatRow.tsx';
import { TaperedRule } from './TaperedRule.tsx';

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row' },
  listText: { flex: 1, minWidth: 0 },
});

interface BlockViewProps {
  block: RichTextBlock;
  previousBlock: RichTextBlock | undefined;
}

/** Its heights must not exceed those that `flowColumns` computes from the same `Typography`. */
export function BlockView({ block, previousBlock }: BlockViewProps): ReactNode {
  const theme = useTheme();
  const { typography, onRoll } = use(RichTextContext);
  const { indent, ruleHeight } = typography;

  switch (block.kind) {
    case 'paragraph': {
      const { runs, roll } = block;
      return <RunText runs={runs} onPress={roll && onRoll && (() => onRoll(roll))} />;
    }
    case 'heading': {
      const fontSize = typography.headingFontSizes[block.level];
      const lineHeight = fontSize * TITLE_LINE_HEIGHT;
      return (
        <View>
          <Text
            role="heading"
            color="documentAccent"
            style={[createTitleStyle(theme, fontSize), { lineHeight }]}
          >
            {joinRuns(block.runs)}
          </Text>
          {block.level < 3 && <TaperedRule height={ruleHeight} />}
        </View>
      );
    }
    case 'quote': {
      const quoteStyle = {
        marginLeft: indent * 0.3,
        borderLeftWidth: indent * 0.1,
        paddingLeft: indent * 0.5,
        borderLeftColor: theme.colors.documentAccent,
      };
      return (
        <View style={quoteStyle}>
          <RunText runs={block.runs.map((run) => ({ ...run, isItalic: true }))} />
        </View>
      );
    }
    case 'listItem': {
      const marker = block.number === null ? '•' : `${block.number}.`;
      return (
        <View style={[styles.listItem, { paddingLeft: block.depth * indent }]}>
          <RunText
            isCentered
            runs={block.isContinuation ? [] : [{ text: marker }]}
            color="documentAccent"
            style={{ minWidth: indent }}
          />
          <RunText runs={block.runs} style={styles.listText} />
        </View>
      );
    }
    case 'table':
      return <RichTextTable table={block} />;
    case 'stats':
      return (
        <>
          {previousBlock?.kind !== 'stats' && <TaperedRule height={ruleHeight} />}
          <StatRow stats={block.stats} />
          <TaperedRule height={ruleHeight} />
        </>
      );
  }
}
