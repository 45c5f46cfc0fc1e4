import {
  addCombatants,
  createMonsterTemplate,
  type Side,
  type Visibility,
} from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, type ChipOption } from '@tableside/ui/primitives';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { useMonster } from '../../bestiary/useMonster.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { RollOptionFields } from './RollOptionFields.tsx';
import { SideField } from './SideField.tsx';

const COUNT_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

const VISIBILITY_OPTIONS: ChipOption<Visibility>[] = [
  { value: 'hidden', label: 'Not yet' },
  { value: 'onTurn', label: 'On its turn' },
  { value: 'revealed', label: 'Now' },
];

interface AddMonsterSheetProps {
  monsterId: string;
  onAdd: () => void;
  onClose: () => void;
}

export function AddMonsterSheet({ monsterId, onAdd, onClose }: AddMonsterSheetProps): ReactNode {
  const gameSystem = useGameSystem();
  const monster = useMonster(monsterId);
  const runAdd = useCombatCommand(addCombatants);
  const [count, setCount] = useState(1);
  const [rollOptions, setRollOptions] = useState({ isGroupInitiative: true, isHpRolled: false });
  const [visibility, setVisibility] = useState<Visibility>('hidden');
  const [side, setSide] = useState<Side>('enemies');
  if (!monster) return null;

  const template = { ...createMonsterTemplate(monster), side };
  const hitDiceText = template.hitDice ? ` (${template.hitDice})` : '';

  function addMonsters(): void {
    const templates = Array.from({ length: count }, () => template);
    runAdd({ templates, visibility, ...rollOptions }, onAdd);
    onClose();
  }

  return (
    <Sheet
      title={monster.name}
      subtitle={`${gameSystem.formatChallenge(monster.challenge)} · ${template.maxHp} HP${hitDiceText}`}
      leading={<Portrait art={monster.art} size={44} />}
      footer={
        <Button
          label="Add to combat"
          variant="primary"
          icon={Swords}
          style={commonStyles.fill}
          onPress={addMonsters}
        />
      }
      onClose={onClose}
    >
      <ChoiceField label="How many?" options={COUNT_OPTIONS} value={count} onChange={setCount} />
      <RollOptionFields
        options={rollOptions}
        hasGroup={count > 1}
        hasHitDice={Boolean(template.hitDice)}
        onChange={(changes) => setRollOptions({ ...rollOptions, ...changes })}
      />
      <ChoiceField
        label="Reveal to players"
        options={VISIBILITY_OPTIONS}
        value={visibility}
        onChange={setVisibility}
      />
      <SideField side={side} onChange={setSide} />
    </Sheet>
  );
}
