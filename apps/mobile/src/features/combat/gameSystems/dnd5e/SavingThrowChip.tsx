import { DND5E_ABILITIES, type Dnd5eAreaSave } from '@tableside/core/gameSystems';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Button, Chip, commonStyles, ListRow } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import { CountStepper } from '../../../../components/CountStepper.tsx';

const DEFAULT_SAVE: Dnd5eAreaSave = { ability: 'dex', dc: 14, success: 'saved' };
const MAX_DC = 30;
const ABILITY_OPTIONS = DND5E_ABILITIES.map((value) => ({ value, label: value.toUpperCase() }));
const SUCCESS_OPTIONS = [
  { value: 'saved', label: 'Half damage' },
  { value: 'evaded', label: 'No damage' },
] as const;

interface SavingThrowChipProps {
  /** The save that has been rolled, if any. */
  save: Dnd5eAreaSave | null;
  onRoll: (save: Dnd5eAreaSave) => void;
}

export function SavingThrowChip({ save, onRoll }: SavingThrowChipProps): ReactNode {
  const [draft, setDraft] = useState<Dnd5eAreaSave | null>(null);

  function rollSaves(nextSave: Dnd5eAreaSave): void {
    onRoll(nextSave);
    setDraft(null);
  }

  return (
    <>
      <Chip
        label={save ? `${save.ability.toUpperCase()} save · ${save.dc}` : 'Saving throw'}
        icon={Dices}
        onPress={() => setDraft(save ?? DEFAULT_SAVE)}
      />
      {draft && (
        <Sheet
          title="Saving throw"
          subtitle="Monsters roll here. Players roll their own, and you tap who saved."
          footer={
            <Button
              label="Roll for the monsters"
              variant="primary"
              icon={Dices}
              style={commonStyles.fill}
              onPress={() => rollSaves(draft)}
            />
          }
          onClose={() => setDraft(null)}
        >
          <ChoiceField
            label="Ability"
            options={ABILITY_OPTIONS}
            value={draft.ability}
            onChange={(ability) => setDraft({ ...draft, ability })}
          />
          <ListRow
            title="DC"
            actions={
              <CountStepper
                label="DC"
                count={draft.dc}
                min={1}
                max={MAX_DC}
                onChange={(dc) => setDraft({ ...draft, dc })}
              />
            }
          />
          <ChoiceField
            label="On a success"
            options={SUCCESS_OPTIONS}
            value={draft.success}
            onChange={(success) => setDraft({ ...draft, success })}
          />
        </Sheet>
      )}
    </>
  );
}
