import { normalizeMonsterType, type BestiaryEntry } from '@tableside/core/bestiary';
import { getGameSystem } from '@tableside/core/gameSystems';
import { Portrait } from '@tableside/ui/art';
import { ListRow, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';

interface MonsterRowProps {
  monster: BestiaryEntry;
  isSelected?: boolean;
  onPress: () => void;
}

export function MonsterRow({ monster, ...rowProps }: MonsterRowProps): ReactNode {
  const { name, type, challenge, art, system, isCustom } = monster;
  return (
    <ListRow
      title={name}
      subtitle={[normalizeMonsterType(type), isCustom && 'Custom'].filter(Boolean).join(' · ')}
      leading={<Portrait art={art} size={44} />}
      trailing={
        <Text variant="controlSmall" color="accent">
          {getGameSystem(system).formatChallenge(challenge)}
        </Text>
      }
      {...rowProps}
    />
  );
}
