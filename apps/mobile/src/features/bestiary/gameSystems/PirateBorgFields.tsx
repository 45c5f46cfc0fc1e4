import { DEFAULT_PIRATE_BORG_SHIP } from '@tableside/core/bestiary';
import {
  ARMOR_TIERS,
  formatArmorTier,
  MAX_ENTRY_COUNT,
  PIRATE_BORG_THREAT_BANDS,
} from '@tableside/core/gameSystems';
import { FormChoiceField, FormNumberField, FormTextField, SwitchRow } from '@tableside/ui/forms';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { EntryListField } from '../form/EntryListField.tsx';
import { FieldGrid } from '../form/FieldGrid.tsx';
import { FormHeading } from '../form/FormHeading.tsx';

const THREAT_OPTIONS = PIRATE_BORG_THREAT_BANDS.map((band) => ({ value: band, label: band }));
const ARMOR_OPTIONS = ARMOR_TIERS.map((tier) => ({ value: tier, label: formatArmorTier(tier) }));
const BATTERIES = [
  { field: 'broadsides', title: 'Broadsides' },
  { field: 'smallArms', title: 'Small arms' },
] as const;

interface OptionalGroupProps {
  name: string;
  title: string;
  /** The value that switching it on sets. Switching it off sets null. */
  initialValue: unknown;
  children: ReactNode;
}

function OptionalGroup({ name, title, initialValue, children }: OptionalGroupProps): ReactNode {
  const { setValue } = useFormContext();
  const isOn = useWatch({ name }) !== null;
  return (
    <>
      <SwitchRow
        title={title}
        isOn={isOn}
        onChange={() => setValue(name, isOn ? null : initialValue, { shouldDirty: true })}
      />
      {isOn && children}
    </>
  );
}

function ShipFields(): ReactNode {
  return (
    <OptionalGroup
      name="statblock.ship"
      title="It is a ship"
      initialValue={DEFAULT_PIRATE_BORG_SHIP}
    >
      <FieldGrid>
        <FormNumberField isSigned name="statblock.ship.agility" label="Agility" />
        <FormNumberField name="statblock.ship.speed" label="Speed" />
        <FormNumberField isSigned name="statblock.ship.crewSkill" label="Crew skill" />
        <FormNumberField name="statblock.ship.minCrew" label="Min crew" />
        <FormNumberField name="statblock.ship.maxCrew" label="Max crew" />
        <FormNumberField name="statblock.ship.cargo" label="Cargo" />
      </FieldGrid>
      <FormTextField name="statblock.ship.ram" label="Ram damage" autoCapitalize="none" />
      {BATTERIES.map(({ field, title }) => (
        <OptionalGroup
          key={field}
          name={`statblock.ship.${field}`}
          title={title}
          initialValue={DEFAULT_PIRATE_BORG_SHIP[field]}
        >
          <FieldGrid>
            <FormNumberField name={`statblock.ship.${field}.count`} label={`${title} attacks`} />
            <FormTextField
              name={`statblock.ship.${field}.damage`}
              label={`${title} damage`}
              autoCapitalize="none"
            />
          </FieldGrid>
        </OptionalGroup>
      ))}
    </OptionalGroup>
  );
}

export function PirateBorgFields(): ReactNode {
  const armorLabel = useWatch({ name: 'statblock.ship' }) === null ? 'Armor' : 'Hull';
  return (
    <>
      <FormTextField name="statblock.name" label="Name" autoCapitalize="words" />
      <FieldGrid>
        <FormNumberField name="statblock.hp" label="HP" />
        <FormNumberField name="statblock.morale" label="Morale" placeholder="None" />
        <FormNumberField name="statblock.defenceDr" label="Defence DR" placeholder="12" />
      </FieldGrid>
      <FormChoiceField name="statblock.armorTier" label={armorLabel} options={ARMOR_OPTIONS} />
      <FieldGrid>
        <FormTextField name="statblock.armorLabel" label={`${armorLabel} is made of`} />
        <FormTextField name="statblock.type" label="Type" />
      </FieldGrid>
      <FormChoiceField name="statblock.challenge" label="Threat" options={THREAT_OPTIONS} />
      <ShipFields />

      <FormHeading title="Attacks and rules" />
      <EntryListField
        name="statblock.actions"
        entryLabel="Attack"
        emptyEntry={{ name: '', damage: 'd6', note: '' }}
        maxEntryCount={MAX_ENTRY_COUNT}
        renderFields={(path, label) => (
          <FieldGrid>
            <FormTextField
              name={`${path}.damage`}
              label={`${label} damage`}
              autoCapitalize="none"
            />
            <FormTextField name={`${path}.note`} label={`${label} note`} />
          </FieldGrid>
        )}
      />
      <EntryListField
        name="statblock.specialRules"
        entryLabel="Special rule"
        emptyEntry={{ name: '', text: '' }}
        maxEntryCount={MAX_ENTRY_COUNT}
        renderFields={(path, label) => (
          <FormTextField multiline name={`${path}.text`} label={`${label} text`} />
        )}
      />
      <FormTextField multiline name="statblock.description" label="Description" />
    </>
  );
}
