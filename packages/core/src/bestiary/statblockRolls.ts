import type { Statblock } from '../gameSystems/index.ts';
import { listInlineRolls, type InlineRoll } from '../richText/index.ts';
import { describeStatblock } from './gameSystems/index.ts';

function isRolledWithAttack({ roll }: InlineRoll, allRolls: readonly InlineRoll[]): boolean {
  return allRolls.some(
    ({ roll: attack }) =>
      attack.label === roll.label &&
      attack.damage?.some(({ expression }) => expression === roll.expression),
  );
}

/** Lists the rolls in the text of `statblock`, actions first. An attack includes its damage. */
export function listStatblockRolls(statblock: Statblock): InlineRoll[] {
  const blocks = describeStatblock(statblock);
  const actionsIndex = Math.max(
    0,
    blocks.findIndex(({ kind }) => kind === 'heading'),
  );
  const rolls = listInlineRolls([...blocks.slice(actionsIndex), ...blocks.slice(0, actionsIndex)]);
  return rolls.filter((roll) => !isRolledWithAttack(roll, rolls));
}
