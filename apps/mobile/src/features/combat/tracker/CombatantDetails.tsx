import {
  formatCondition,
  isCreature,
  listStatusTags,
  type Combatant,
} from '@tableside/core/combat';
import { getGameSystem, type CombatantTag, type StatSummary } from '@tableside/core/gameSystems';
import { Icon, Row, Tag, Text } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, rowGap: 2 },
});

function listDetails(combatant: Combatant): { summaries: StatSummary[]; tags: CombatantTag[] } {
  const { stats, revealed, isRevealedOnTurn, alias, conditions } = combatant;
  const allSummaries = getGameSystem(stats.system).summarizeStats(stats);
  const summaries = allSummaries.filter(({ isPool }) => !isPool);
  if (!revealed) {
    const hiddenText = isCreature(combatant) ? 'Hidden' : 'Only you see this row';
    const text = isRevealedOnTurn ? 'Hidden until its turn' : hiddenText;
    summaries.push({ icon: null, text, accessibilityLabel: text.toLowerCase() });
  }

  const labels = [
    ...allSummaries.filter(({ isPool }) => isPool).map(({ text }) => text),
    ...conditions.map(formatCondition),
  ];
  const tags = [
    ...listStatusTags(combatant),
    ...labels.map((label): CombatantTag => ({ label, color: 'condition' })),
  ];
  if (alias) tags.unshift({ label: `As “${alias.name}”`, color: 'info' });
  return { summaries, tags };
}

export function listDetailLabels(combatant: Combatant): string[] {
  const { summaries, tags } = listDetails(combatant);
  return [
    ...summaries.map((summary) => summary.accessibilityLabel),
    ...tags.map((tag) => tag.label),
  ];
}

/** The statistics, status and conditions under a combatant's name. */
export function CombatantDetails({ combatant }: { combatant: Combatant }): ReactNode {
  const { summaries, tags } = listDetails(combatant);
  return (
    <View style={styles.details}>
      {summaries.map(({ icon, text }, index) => (
        <Row key={text} gap={4}>
          {icon === 'shield' && <Icon icon={Shield} size={13} color="textMuted" />}
          <Text variant="caption" color="textMuted">
            {index < summaries.length - 1 ? `${text} ·` : text}
          </Text>
        </Row>
      ))}
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </View>
  );
}
