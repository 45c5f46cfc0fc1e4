import { dequal } from 'dequal/lite';
import { defineCommand, type Command } from '../../commands/index.ts';
import type { RandomSource } from '../../services/index.ts';
import type { Combat } from '../combat.ts';
import { updatePlayerTurn } from '../playerCombat.ts';
import { describeAction } from './log.ts';
import { listPartyChanges, writePartyChanges } from './partyChanges.ts';
import {
  canUndoRevision,
  deleteUndoneRevisions,
  getCombatRevision,
  insertCombatRevision,
  setRevisionUndone,
} from './storage.ts';

type CombatRule<Input> = (combat: Combat, input: Input, random: RandomSource) => Combat;

/**
 * Stores the result of `applyRule` as one revision, and writes each character that it removes back
 * to the party. By default the command runs after the trial, so that a fight can be finished.
 */
export function defineCombatCommand<Input = object>(
  applyRule: CombatRule<Input>,
  options: Partial<Pick<Command, 'topics' | 'isAllowedWhenLocked'>> = {},
): Command<Input & { campaignId: string }> {
  return defineCommand({
    topics: ['combat'],
    isAllowedWhenLocked: true,
    ...options,
    async execute({ transaction, random, written, previouslyWritten }, input): Promise<void> {
      const { campaignId } = input;
      const fight = written.fight ?? previouslyWritten.fight;
      const current =
        fight?.campaignId === campaignId
          ? { ...fight, canRedo: false }
          : await getCombatRevision(transaction, campaignId);
      const previousCombat = { ...current.combat, rolls: [] };
      const combat = updatePlayerTurn(applyRule(previousCombat, input, random));
      if (dequal(combat, previousCombat)) return;

      const partyChanges = await listPartyChanges(transaction, campaignId, previousCombat, combat);
      await writePartyChanges(transaction, campaignId, partyChanges, 'after');
      if (current.canRedo) await deleteUndoneRevisions(transaction, campaignId);
      const revision = current.revision + 1;
      await insertCombatRevision(transaction, {
        campaignId,
        revision,
        isUndone: false,
        log: describeAction(previousCombat, combat),
        partyChanges,
        combat,
      });
      written.fight = { campaignId, revision, combat };
    },
  });
}

export const undoCombatAction = defineCommand({
  topics: ['combat', 'party'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { campaignId }: { campaignId: string }): Promise<void> {
    const { revision } = await getCombatRevision(transaction, campaignId);
    if (!(await canUndoRevision(transaction, campaignId, revision))) return;
    const partyChanges = await setRevisionUndone(transaction, campaignId, revision, true);
    await writePartyChanges(transaction, campaignId, partyChanges, 'before');
  },
});

export const redoCombatAction = defineCommand({
  topics: ['combat', 'party'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { campaignId }: { campaignId: string }): Promise<void> {
    const { revision, canRedo } = await getCombatRevision(transaction, campaignId);
    if (!canRedo) return;
    const partyChanges = await setRevisionUndone(transaction, campaignId, revision + 1, false);
    await writePartyChanges(transaction, campaignId, partyChanges, 'after');
  },
});
