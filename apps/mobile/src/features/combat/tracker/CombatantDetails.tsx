import {
  formatCondition,
  isCreature,
  listStatusTags,
  type Combatant,
} from '@tableside/core/combat';
import { getGameSystem, type CombatantTag, type StatSummary } from '@tableside/core/gameSystems';
import { sumValues } from '@tableside/core/math';
import { Icon, Row, Tag, Text } from '@tableside/ui/primitives';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Tags with more characters in total would stack in the narrow column under the name. */
const MAX_INLINE_TAG_LENGTH = 20;

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, rowGap: 2 },
  tagLine: { rowGap: 4, marginTop: -2, paddingHorizontal: 12, paddingBottom: 10 },
});

interface RowDetails {
  summaries: StatSummary[];
  tags: CombatantTag[];
  /** The tags get a line of their own, across the row. */
  hasTagLine: boolean;
}

export function getRowDetails(combatant: Combatant): RowDetails {
  const { stats, revealed, isRevealedOnTurn, alias, conditions, tempHp } = combatant;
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
  if (tempHp > 0) tags.unshift({ label: `${tempHp} temp HP`, color: 'info' });
  if (alias) tags.unshift({ label: `As “${alias.name}”`, color: 'info' });
  const hasTagLine = sumValues(tags.map(({ label }) => label.length)) > MAX_INLINE_TAG_LENGTH;
  return { summaries, tags, hasTagLine };
}

export function listDetailLabels({ summaries, tags }: RowDetails): string[] {
  return [
    ...summaries.map((summary) => summary.accessibilityLabel),
    ...tags.map((tag) => tag.label),
  ];
}

function renderTags(tags: readonly CombatantTag[]): ReactNode {
  return tags.map((tag, index) => <Tag key={index} {...tag} />);
}

/** It is hidden from screen readers, because the row's label includes `tags`. */
export function TagLine({ tags }: { tags: readonly CombatantTag[] }): ReactNode {
  return (
    <View aria-hidden style={[styles.details, styles.tagLine]}>
      {renderTags(tags)}
    </View>
  );
}

/** The statistics, status and conditions under a combatant's name. */
export function CombatantDetails({ summaries, tags, hasTagLine }: RowDetails): ReactNode {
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
      {!hasTagLine && renderTags(tags)}
    </View>
  );
}
