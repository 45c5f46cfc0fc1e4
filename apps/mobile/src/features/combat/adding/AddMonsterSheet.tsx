import { addCombatants, createMonsterTemplate } from '@tableside/core/combat';
import { Portrait } from '@tableside/ui/art';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { useActiveCampaign, useCommand, useGameSystem } from '../../../hooks/index.ts';
import { useMonster } from '../../bestiary/useMonster.ts';

const COUNT_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface AddMonsterSheetProps {
  monsterId: string;
  onAdd: () => void;
  onClose: () => void;
}

export function AddMonsterSheet({ monsterId, onAdd, onClose }: AddMonsterSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const gameSystem = useGameSystem();
  const monster = useMonster(monsterId);
  const runAdd = useCommand(addCombatants);
  const [count, setCount] = useState(1);
  if (!monster) return null;

  const template = createMonsterTemplate(monster);

  function addMonsters(): void {
    runAdd({ campaignId, templates: Array.from({ length: count }, () => template) }, onAdd);
    onClose();
  }

  return (
    <Sheet
      title={monster.name}
      subtitle={`${gameSystem.formatChallenge(monster.challenge)} · ${template.maxHp} HP`}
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
      <ChoiceField
        label="How many?"
        hint="They join hidden, with initiative rolled."
        options={COUNT_OPTIONS}
        value={count}
        onChange={setCount}
      />
    </Sheet>
  );
}
