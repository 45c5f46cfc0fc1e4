import { DND5E_DAMAGE_TYPES, type Dnd5eDamageType } from '@tableside/core/gameSystems';
import { capitalizeText } from '@tableside/core/text';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Chip, type ChipOption, type IconComponent } from '@tableside/ui/primitives';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Axe from 'lucide-react-native/icons/axe';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hammer from 'lucide-react-native/icons/hammer';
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

interface DamageTypeChipProps {
  type: Dnd5eDamageType | null;
  onChange: (type: Dnd5eDamageType | null) => void;
}

export function DamageTypeChip({ type, onChange }: DamageTypeChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectType(nextType: Dnd5eDamageType | null): void {
    onChange(nextType);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        aria-label={`Damage type: ${type ?? 'none'}`}
        label={capitalizeText(type ?? 'type')}
        icon={type ? TYPE_ICONS[type] : Sword}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Damage type" onClose={() => setIsOpen(false)}>
          <ChoiceField
            label="Resistances, immunities and vulnerabilities apply to it"
            options={TYPE_OPTIONS}
            value={type}
            onChange={selectType}
          />
        </Sheet>
      )}
    </>
  );
}
