import {
  combineDamageParts,
  DND5E_DAMAGE_TYPES,
  getLastDamagePart,
  listDamageParts,
  type Dnd5eDamageType,
  type TypedDamage,
} from '@tableside/core/gameSystems';
import { capitalizeText } from '@tableside/core/text';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Chip, IconButton, type ChipOption, type IconComponent } from '@tableside/ui/primitives';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Axe from 'lucide-react-native/icons/axe';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import Skull from 'lucide-react-native/icons/skull';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sword from 'lucide-react-native/icons/sword';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';

const TYPE_ICONS: Record<Dnd5eDamageType, IconComponent> = {
  acid: Droplet,
  bludgeoning: Hammer,
  cold: Snowflake,
  fire: Flame,
  force: Sparkles,
  lightning: Zap,
  necrotic: Skull,
  piercing: BowArrow,
  poison: FlaskConical,
  psychic: Brain,
  radiant: Sun,
  slashing: Axe,
  thunder: AudioLines,
};

const TYPE_OPTIONS: ChipOption<Dnd5eDamageType | null>[] = [
  { value: null, label: 'No type' },
  ...DND5E_DAMAGE_TYPES.map((value) => ({
    value,
    label: capitalizeText(value),
    icon: TYPE_ICONS[value],
  })),
];

interface DamageTypeSheetProps {
  title: string;
  type: Dnd5eDamageType | null;
  onSelect: (type: Dnd5eDamageType | null) => void;
  onClose: () => void;
}

function DamageTypeSheet({ title, type, onSelect, onClose }: DamageTypeSheetProps): ReactNode {
  function selectType(nextType: Dnd5eDamageType | null): void {
    onSelect(nextType);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceField
        label="Each target’s defences apply to this type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={selectType}
      />
    </Sheet>
  );
}

interface DamageControlProps {
  damage: TypedDamage;
  onChange: (damage: TypedDamage) => void;
}

/** Sets the type of the part that the keypad edits. */
export function DamageTypeChip({ damage, onChange }: DamageControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { type } = damage;

  return (
    <>
      <Chip
        aria-label={`Damage type: ${type ?? 'none'}`}
        label={capitalizeText(type ?? 'type')}
        icon={type ? TYPE_ICONS[type] : Sword}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DamageTypeSheet
          title="Damage type"
          type={type}
          onSelect={(nextType) => onChange({ ...damage, type: nextType })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Starts another part of the same hit, with a type of its own. */
export function AddDamagePartButton({ damage, onChange }: DamageControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function addPart(type: Dnd5eDamageType | null): void {
    onChange(combineDamageParts([...listDamageParts(damage), { amount: 0, type }]));
  }

  return (
    <>
      <IconButton
        label="Add another damage type"
        icon={Plus}
        variant="secondary"
        disabled={getLastDamagePart(damage).amount === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DamageTypeSheet
          title="Plus which type?"
          type={null}
          onSelect={addPart}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
