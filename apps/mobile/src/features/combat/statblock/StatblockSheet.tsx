import { createStatblockHandout, type BestiaryMonster } from '@tableside/core/bestiary';
import type { Combatant } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { MonsterStatblock } from '../../bestiary/MonsterStatblock.tsx';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../../session/sharing/ShareHandoutButton.tsx';
import { actionBarStyles } from '../../toolkit/ActionBar.tsx';
import { StatblockActionBar } from './StatblockActionBar.tsx';

const useStyles = createStyleHook(({ borderRadius }) => ({ statblock: { borderRadius } }));

interface StatblockSheetProps {
  /** Supplies the name and the art that players see. */
  combatant?: Combatant;
  monster: Pick<BestiaryMonster, 'name' | 'statblock' | 'art'>;
  onClose: () => void;
}

export function StatblockSheet({ combatant, monster, onClose }: StatblockSheetProps): ReactNode {
  const showHandout = useShowHandout();
  const { name, art } = combatant?.alias ?? combatant ?? monster;

  return (
    <Sheet
      title="Statblock"
      subtitle={combatant?.alias ? `The handout would unmask “${name}”` : undefined}
      actions={
        <ShareHandoutButton size={44} createHandout={() => createStatblockHandout(monster)} />
      }
      footer={
        <StatblockActionBar statblock={monster.statblock} style={commonStyles.fill}>
          <Button
            label="Show art"
            icon={ImageIcon}
            onPress={() => showHandout({ kind: 'art', name, art })}
          />
          <Button
            label="Send as handout"
            icon={Cast}
            style={actionBarStyles.button}
            onPress={() => showHandout(createStatblockHandout(monster))}
          />
        </StatblockActionBar>
      }
      onClose={onClose}
    >
      <MonsterStatblock
        statblock={monster.statblock}
        art={monster.art}
        style={useStyles().statblock}
      />
    </Sheet>
  );
}
