import { createStatblockHandout, type BestiaryMonster } from '@tableside/core/bestiary';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { MonsterStatblock } from '../../bestiary/MonsterStatblock.tsx';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { ShareHandoutButton } from '../../session/sharing/ShareHandoutButton.tsx';

const useStyles = createStyleHook(({ borderRadius }) => ({ statblock: { borderRadius } }));

export function StatblockSheet({
  monster,
  onClose,
}: {
  monster: BestiaryMonster;
  onClose: () => void;
}): ReactNode {
  const showHandout = useShowHandout();
  const { name, art, statblock } = monster;

  return (
    <Sheet
      title="Statblock"
      actions={
        <ShareHandoutButton size={44} createHandout={() => createStatblockHandout(monster)} />
      }
      footer={
        <>
          <Button
            label="Show art"
            icon={ImageIcon}
            onPress={() => showHandout({ kind: 'art', name, art })}
          />
          <Button
            label="Send as handout"
            icon={Cast}
            style={commonStyles.fill}
            onPress={() => showHandout(createStatblockHandout(monster))}
          />
        </>
      }
      onClose={onClose}
    >
      <MonsterStatblock statblock={statblock} art={art} style={useStyles().statblock} />
    </Sheet>
  );
}
