import {
  findActiveCombatant,
  formatCombatantName,
  MAX_ROUND_COUNT,
  type Combat,
  type Duration,
} from '@tableside/core/combat';
import { ChoiceField } from '@tableside/ui/forms';
import { ListRow } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { CountStepper } from '../../../components/CountStepper.tsx';

const ROUNDS_PER_MINUTE = 10;

const KIND_OPTIONS = [
  { value: 'none', label: 'Until removed' },
  { value: 'rounds', label: 'Rounds' },
  { value: 'minute', label: '1 minute' },
  { value: 'start', label: 'Start of next turn' },
  { value: 'end', label: 'End of next turn' },
] as const;
type DurationKind = (typeof KIND_OPTIONS)[number]['value'];

function getKind(duration: Duration | undefined): DurationKind {
  if (!duration) return 'none';
  if ('boundary' in duration) return duration.boundary;
  return duration.roundCount === ROUNDS_PER_MINUTE ? 'minute' : 'rounds';
}

/** An effect usually ends at the start of its source's turn, or at the end of its target's. */
function createDuration(kind: DurationKind, { activeCombatantId }: Combat): Duration | undefined {
  const durations: Record<DurationKind, Duration | undefined> = {
    none: undefined,
    rounds: { roundCount: 1 },
    minute: { roundCount: ROUNDS_PER_MINUTE },
    start: { boundary: 'start', combatantId: activeCombatantId },
    end: { boundary: 'end', combatantId: null },
  };
  return durations[kind];
}

function listTurnOptions(combat: Combat): { value: string | null; label: string }[] {
  const activeCombatant = findActiveCombatant(combat);
  const others = combat.combatants.filter((row) => row !== activeCombatant);
  const rows = activeCombatant ? [activeCombatant, ...others] : others;
  return [
    { value: null, label: 'Its own' },
    ...rows.map((row) => ({ value: row.id, label: formatCombatantName(row) })),
  ];
}

interface DurationFieldsProps {
  combat: Combat;
  duration: Duration | undefined;
  onChange: (duration: Duration | undefined) => void;
}

export function DurationFields({ combat, duration, onChange }: DurationFieldsProps): ReactNode {
  return (
    <>
      <ChoiceField
        label="How long?"
        options={KIND_OPTIONS}
        value={getKind(duration)}
        onChange={(kind) => onChange(createDuration(kind, combat))}
      />
      {duration && 'boundary' in duration && (
        <ChoiceField
          label="Whose turn?"
          options={listTurnOptions(combat)}
          value={duration.combatantId}
          onChange={(combatantId) => onChange({ ...duration, combatantId })}
        />
      )}
      {duration && 'roundCount' in duration && (
        <ListRow
          title="Rounds"
          subtitle="Counted from this turn"
          actions={
            <CountStepper
              label="rounds"
              count={duration.roundCount}
              min={1}
              max={MAX_ROUND_COUNT}
              onChange={(roundCount) => onChange({ roundCount })}
            />
          }
        />
      )}
    </>
  );
}
