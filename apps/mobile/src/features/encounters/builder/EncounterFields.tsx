import { isCharacterAlive } from '@tableside/core/combat';
import {
  changeMonsterCount,
  DEFAULT_ENCOUNTER_NAME,
  formatEncounterName,
  MAX_ENTRY_MONSTER_COUNT,
  type EncounterDraft,
} from '@tableside/core/encounters';
import { formatCount } from '@tableside/core/text';
import { MAX_NAME_LENGTH } from '@tableside/core/validation';
import { Portrait } from '@tableside/ui/art';
import { SwitchRow } from '@tableside/ui/forms';
import { ListRow, MaxFontScaleContext, Notice, Section, TextField } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { CountStepper } from '../../../components/CountStepper.tsx';
import { useGameSystem } from '../../../hooks/index.ts';
import { RollOptionFields } from '../../combat/adding/RollOptionFields.tsx';
import { useParty } from '../../party/useParty.ts';
import type { LoadedRoster } from '../useRoster.ts';
import type { ChangeDraft } from './useEncounterDraft.ts';

// Beside the stepper, a larger name would break inside a word.
const MAX_MONSTER_FONT_SCALE = 1.4;

interface EncounterFieldsProps {
  draft: EncounterDraft;
  roster: LoadedRoster;
  /** Follows the monsters, and says how to add one. */
  addControl: ReactNode;
  onChange: ChangeDraft;
}

export function EncounterFields({
  draft,
  roster,
  addControl,
  onChange,
}: EncounterFieldsProps): ReactNode {
  const gameSystem = useGameSystem();
  const party = useParty()?.filter(isCharacterAlive) ?? [];

  function setPresence(characterId: string, isPresent: boolean): void {
    const otherIds = draft.absentCharacterIds.filter((id) => id !== characterId);
    onChange({ absentCharacterIds: isPresent ? otherIds : [...otherIds, characterId] });
  }

  return (
    <>
      <Section title="Monsters">
        <MaxFontScaleContext value={MAX_MONSTER_FONT_SCALE}>
          {roster.groups.map(({ id, statblock, art, count }) => (
            <ListRow
              key={id}
              title={statblock.name}
              subtitle={`${gameSystem.formatChallenge(statblock.challenge)} · ${statblock.hp} HP`}
              leading={<Portrait art={art} size={44} />}
              actions={
                <CountStepper
                  label={statblock.name}
                  count={count}
                  max={MAX_ENTRY_MONSTER_COUNT}
                  onChange={(nextCount) =>
                    onChange({ entries: changeMonsterCount(draft.entries, id, nextCount - count) })
                  }
                />
              }
            />
          ))}
        </MaxFontScaleContext>
        {roster.deletedMonsterCount > 0 && (
          <Notice
            level="warning"
            message={`Left out: ${formatCount(roster.deletedMonsterCount, 'monster')} that you deleted from the Bestiary.`}
          />
        )}
        {addControl}
      </Section>
      <TextField
        label="Name"
        placeholder={formatEncounterName(DEFAULT_ENCOUNTER_NAME, roster)}
        maxLength={MAX_NAME_LENGTH}
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
      />
      {party.length > 0 && (
        <Section title="Who is at the table">
          {party.map(({ id, sheet, art }) => {
            const isPresent = !draft.absentCharacterIds.includes(id);
            return (
              <SwitchRow
                key={id}
                title={sheet.name}
                subtitle={isPresent ? gameSystem.describeCharacter(sheet) : 'Absent'}
                leading={<Portrait art={art} size={44} isDimmed={!isPresent} />}
                isOn={isPresent}
                onChange={(isOn) => setPresence(id, isOn)}
              />
            );
          })}
        </Section>
      )}
      <RollOptionFields
        options={draft}
        hasGroup={roster.groups.some(({ count }) => count > 1)}
        hasHitDice={roster.groups.some(({ statblock }) => gameSystem.combat.getHitDice(statblock))}
        onChange={onChange}
      />
    </>
  );
}
