import type { Reader } from '@tableside/core/database';
import { createLinkSplitter, type TextLink } from '@tableside/core/richText';
import { listPackEntries } from '@tableside/core/toolkit';
import { Statblock, type StatblockProps } from '@tableside/ui/statblock';
import { memo, useMemo, type ReactNode } from 'react';
import { useTopicQuery } from '../../hooks/index.ts';
import { useRollDice } from '../dice/useRollDice.ts';
import { useOpenReference } from '../toolkit/referenceSheet.tsx';

type MonsterStatblockProps = Pick<StatblockProps, 'statblock' | 'art' | 'style' | 'children'>;

async function listTextLinks(pack: Reader): Promise<TextLink[]> {
  const entries = await listPackEntries(pack);
  return entries.flatMap(({ id, kind, name }) =>
    kind === 'spell' || kind === 'condition' ? { id, kind, name } : [],
  );
}

/** A `Statblock` whose dice roll on tap, and whose spell and condition names open their entries. */
export const MonsterStatblock = memo(function MonsterStatblock(
  props: MonsterStatblockProps,
): ReactNode {
  const { system } = props.statblock;
  const rollDice = useRollDice();
  const openReference = useOpenReference();
  const links = useTopicQuery(['contentPack', system, 'textLinks'], ({ contentPacks }) =>
    listTextLinks(contentPacks[system]),
  );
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
