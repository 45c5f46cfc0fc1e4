import { formatCombatantName, listCombatantIds, type CombatPrompt } from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { commonStyles, Entrance, Row, Tag, Text } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionChips } from '../rolls/ActionChips.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: {
    gap: 4,
    padding: 10,
    paddingBottom: 6,
    borderRadius,
    borderWidth: 1,
    borderColor: applyOpacity(colors.condition, 0.5),
    backgroundColor: colors.surface,
  },
  // The five choices of a death save fit on one line of a 360 pt screen.
  choiceChip: { paddingHorizontal: 9 },
}));

/** Asks the first of the questions that the rules have for the GM. It never blocks the tracker. */
export function PromptCard({ prompts }: { prompts: readonly CombatPrompt[] }): ReactNode {
  const styles = useStyles();
  const [prompt, ...laterPrompts] = prompts;
  if (!prompt?.combatants[0]) return null;
  const { title, combatants, choices } = prompt;

  return (
    <Entrance effect="fade" style={styles.card}>
      <Row accessible role="alert" gap={10}>
        <Portrait art={prompt.combatants[0].art} size={36} />
        <View style={commonStyles.fill}>
          <Text variant="control">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {combatants.map(formatCombatantName).join(', ')}
          </Text>
        </View>
        {laterPrompts.length > 0 && <Tag label={`${laterPrompts.length} more`} />}
      </Row>
      <ActionChips
        combatantIds={listCombatantIds(combatants)}
        chips={choices}
        chipStyle={styles.choiceChip}
      />
    </Entrance>
  );
}
