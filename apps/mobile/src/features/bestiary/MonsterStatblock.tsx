import { Statblock, type StatblockProps } from '@tableside/ui/statblock';
import { memo, type ReactNode } from 'react';
import { useRollDice } from '../dice/useRollDice.ts';

type MonsterStatblockProps = Pick<StatblockProps, 'statblock' | 'art' | 'style' | 'children'>;

/** A `Statblock` whose dice roll on tap. */
export const MonsterStatblock = memo(function MonsterStatblock(
  props: MonsterStatblockProps,
): ReactNode {
  return <Statblock {...props} onRoll={useRollDice()} />;
});
