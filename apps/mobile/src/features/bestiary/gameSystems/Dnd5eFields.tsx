import { parseChallenge } from '@tableside/core/bestiary';
import {
  DND5E_ABILITIES,
  DND5E_FEATURE_SECTIONS,
  DND5E_SIZES,
  getAbilityModifier,
  getChallengeXp,
  MAX_FEATURE_COUNT,
  type Dnd5eFeatureField,
  type Dnd5eStatblock,
} from '@tableside/core/gameSystems';
import { FormChoiceField, FormNumberField, FormTextField } from '@tableside/ui/forms';
import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { EntryListField } from '../form/EntryListField.tsx';
import { FieldGrid } from '../form/FieldGrid.tsx';
import { FormHeading } from '../form/FormHeading.tsx';

const SIZE_OPTIONS = DND5E_SIZES.map((size) => ({ value: size, label: size }));

const DETAIL_FIELDS = [
  { field: 'skills', label: 'Skills', hint: 'For example: Perception +4, Stealth +6' },
  { field: 'vulnerabilities', label: 'Damage vulnerabilities' },
  { field: 'resistances', label: 'Damage resistances' },
  { field: 'immunities', label: 'Damage immunities' },
  { field: 'conditionImmunities', label: 'Condition immunities' },
  { field: 'senses', label: 'Senses' },
  { field: 'languages', label: 'Languages' },
];

const ENTRY_LABELS: Record<Dnd5eFeatureField, string> = {
  traits: 'Trait',
  spellcasting: 'Spellcasting',
  actions: 'Action',
  bonusActions: 'Bonus action',
  reactions: 'Reaction',
  legendaryActions: 'Legendary action',
};

const ATTACK_HINT = 'An attack rolls if it reads: +4 to hit. Hit: 1d6 + 2 slashing damage.';

/** Sets the XP when the challenge is edited, and the initiative when Dexterity is. */
function useDerivedValues(): void {
  const { subscribe, setValue } = useFormContext<{ statblock: Dnd5eStatblock }>();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values: { statblock } }) {
          const options = { shouldValidate: true };
          const challenge = parseChallenge(statblock.challenge);
          if (name === 'statblock.challenge' && challenge !== undefined) {
            setValue('statblock.xp', getChallengeXp(challenge), options);
          }
          if (name === 'statblock.abilities.dex' && Number.isInteger(statblock.abilities.dex)) {
            setValue('statblock.initMod', getAbilityModifier(statblock.abilities.dex), options);
          }
        },
      }),
    [subscribe, setValue],
  );
}

export function Dnd5eFields(): ReactNode {
  useDerivedValues();
  return (
    <>
      <FormTextField name="statblock.name" label="Name" autoCapitalize="words" />
      <FieldGrid>
        <FormNumberField name="statblock.ac" label="AC" />
        <FormNumberField name="statblock.hp" label="HP" />
        <FormTextField name="statblock.challenge" label="Challenge" selectTextOnFocus />
        <FormNumberField isSigned name="statblock.initMod" label="Initiative" />
        <FormTextField name="statblock.hitDice" label="Hit dice" autoCapitalize="none" />
        <FormNumberField name="statblock.xp" label="XP" />
      </FieldGrid>
      <FieldGrid>
        <FormTextField name="statblock.acNote" label="Armor" autoCapitalize="none" />
        <FormTextField name="statblock.speed" label="Speed" autoCapitalize="none" />
      </FieldGrid>
      <FormChoiceField name="statblock.size" label="Size" options={SIZE_OPTIONS} />
      <FieldGrid>
        <FormTextField name="statblock.type" label="Type" />
        <FormTextField name="statblock.subtype" label="Tags" autoCapitalize="none" />
      </FieldGrid>
      <FormTextField name="statblock.alignment" label="Alignment" autoCapitalize="none" />

      <FormHeading title="Ability scores" />
      <FieldGrid>
        {DND5E_ABILITIES.map((ability) => (
          <FormNumberField
            key={ability}
            name={`statblock.abilities.${ability}`}
            label={ability.toUpperCase()}
          />
        ))}
      </FieldGrid>

      <FormHeading title="Traits and actions" />
      {DND5E_FEATURE_SECTIONS.map(({ field }) => (
        <EntryListField
          key={field}
          name={`statblock.${field}`}
          entryLabel={ENTRY_LABELS[field]}
          emptyEntry={{ name: '', text: '' }}
          maxEntryCount={MAX_FEATURE_COUNT}
          renderFields={(path, label) => (
            <FormTextField
              multiline
              name={`${path}.text`}
              label={`${label} text`}
              hint={field === 'actions' ? ATTACK_HINT : undefined}
            />
          )}
        />
      ))}
      <FormNumberField name="statblock.legendaryActionCount" label="Legendary actions a round" />

      <FormHeading title="Proficient saving throws" />
      <FieldGrid>
        {DND5E_ABILITIES.map((ability) => (
          <FormNumberField
            key={ability}
            isSigned
            name={`statblock.saves.${ability}`}
            label={`${ability.toUpperCase()} save`}
          />
        ))}
      </FieldGrid>

      <FormHeading title="Skills, defences and senses" />
      {DETAIL_FIELDS.map(({ field, ...fieldProps }) => (
        <FormTextField key={field} name={`statblock.${field}`} {...fieldProps} />
      ))}
    </>
  );
}
