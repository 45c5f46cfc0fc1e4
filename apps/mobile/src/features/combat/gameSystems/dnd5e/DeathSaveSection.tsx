import { performAction } from '@tableside/core/combat';
import {
  DEATH_SAVE_CHIPS,
  DEATH_SAVE_COUNT,
  isDying,
  type Dnd5eCombatant,
} from '@tableside/core/gameSystems';
import {
  commonStyles,
  Icon,
  ListRow,
  Notice,
  Section,
  Touchable,
  type IconComponent,
} from '@tableside/ui/primitives';
import { MIN_TOUCH_SIZE, type ThemeColor } from '@tableside/ui/theme';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Skull from 'lucide-react-native/icons/skull';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionChips } from '../../rolls/ActionChips.tsx';
import { useCombatCommand } from '../../useCombatCommand.ts';

const styles = StyleSheet.create({ mark: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });

interface SaveMarksProps {
  label: string;
  count: number;
  icon: IconComponent;
  color: ThemeColor;
  onChange: (count: number) => void;
}

/** Pressing an empty mark fills it and those before it. Pressing a filled one clears it. */
function SaveMarks({ label, count, icon, color, onChange }: SaveMarksProps): ReactNode {
  return Array.from({ length: DEATH_SAVE_COUNT }, (_, index) => {
    const isFilled = index < count;
    return (
      <Touchable
        key={index}
        role="checkbox"
        aria-label={`${label} ${index + 1}`}
        aria-checked={isFilled}
        style={[commonStyles.center, styles.mark]}
        onPress={() => onChange(isFilled ? index : index + 1)}
      >
        <Icon icon={isFilled ? icon : Circle} size={28} color={isFilled ? color : 'textMuted'} />
      </Touchable>
    );
  });
}

export function DeathSaveSection({ combatant }: { combatant: Dnd5eCombatant }): ReactNode {
  const runAction = useCombatCommand(performAction);
  const { id, name, status, stats } = combatant;

  function saveCounts(successCount: number, failureCount: number): void {
    runAction({
      combatantIds: [id],
      action: { type: 'setDeathSaves', successCount, failureCount },
    });
  }

  return (
    <Section title="Death saves">
      <ListRow
        title="Successes"
        actions={
          <SaveMarks
            label="Success"
            count={stats.deathSuccesses}
            icon={CircleCheck}
            color="success"
            onChange={(count) => saveCounts(count, stats.deathFailures)}
          />
        }
      />
      <ListRow
        title="Failures"
        actions={
          <SaveMarks
            label="Failure"
            count={stats.deathFailures}
            icon={Skull}
            color="danger"
            onChange={(count) => saveCounts(stats.deathSuccesses, count)}
          />
        }
      />
      {isDying(combatant) && <ActionChips combatantIds={[id]} chips={DEATH_SAVE_CHIPS} />}
      {status === 'dead' && <Notice level="danger" icon={Skull} message={`${name} is dead.`} />}
      {status === 'stable' && (
        <Notice level="success" icon={CircleCheck} message={`${name} is stable at 0 HP.`} />
      )}
    </Section>
  );
}
