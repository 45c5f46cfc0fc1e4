import { createLinkSplitter } from '@tableside/core/richText';
import { Statblock, type StatblockProps } from '@tableside/ui/statblock';
import { memo, useMemo, type ReactNode } from 'react';
import { useRollDice } from '../dice/useRollDice.ts';
import { useTextLinks } from '../toolkit/packHooks.ts';
import { useOpenReference } from '../toolkit/toolkitContext.tsx';

type MonsterStatblockProps = Pick<StatblockProps, 'statblock' | 'art' | 'style'>;

/** A `Statblock` whose dice roll on tap, and whose spell and condition names open their entries. */
export const MonsterStatblock = memo(function MonsterStatblock(
  props: MonsterStatblockProps,
): ReactNode {
  const rollDice = useRollDice();
  const openReference = useOpenReference();
  const links = useTextLinks(props.statblock.system);
  const splitLinkRuns = useMemo(() => links && createLinkSplitter(links), [links]);

  return (
    <Statblock
      {...props}
      splitLinkRuns={splitLinkRuns}
      onRoll={rollDice}
      onOpenLink={({ id }) => openReference(id)}
    />
  );
});
