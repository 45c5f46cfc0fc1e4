import { BackendError, type AiResult, type ModeRequest } from '@tableside/core/backendApi';
import { getGameSystem } from '@tableside/core/gameSystems';
import { findDenomination, formatMoney, PURSE_NAME, sumLootAmounts } from '@tableside/core/loot';
import { sumValues } from '@tableside/core/math';
import type { RollDie } from '@tableside/core/random';
import { generateTreasure } from '@tableside/core/toolkit';
import { z } from 'zod';
import type { GameContent } from '../gameContent.ts';
import { createAnswerFormat } from '../modelClient.ts';
import { sentencesSchema, shortNameSchema, type AskModel } from './common.ts';

/** The share of the treasure's value that its items hold. The rest is coins. */
const ITEM_VALUE_SHARE = 0.75;

const ANSWER_FORMAT = createAnswerFormat(
  z.object({
    items: z
      .array(
        z.object({
          name: shortNameSchema,
          notes: sentencesSchema.describe('Its look or story in one sentence, without a price'),
          qty: z.int().min(1).max(6),
          relativeValue: z
            .int()
            .min(1)
            .max(10)
            .describe('The value of one unit relative to the others'),
        }),
      )
      .min(2)
      .max(5),
  }),
);

/** The model invents the items. A roll on the system's treasure table sets their total value. */
export async function generateLoot(
  { system, prompt, tierIndex }: ModeRequest<'loot'>,
  { treasureGenerator }: GameContent,
  askModel: AskModel,
  rollDie: RollDie,
): Promise<AiResult> {
  const tierName = treasureGenerator.variants?.names[tierIndex];
  if (tierName === undefined) throw new BackendError('invalidRequest');

  const gameSystem = getGameSystem(system);
  const answer = await askModel({
    format: ANSWER_FORMAT,
    instructions:
      `You invent treasure for a ${gameSystem.name} game (${gameSystem.tagline}), in the tier` +
      ` "${tierName}". List distinctive objects that suit the scene, and no coins.`,
    prompt: prompt || 'Any treasure.',
  });

  const { currency } = gameSystem.party;
  const rolledItems = generateTreasure(treasureGenerator, tierIndex, rollDie);
  const totalAmount = sumLootAmounts(
    currency,
    rolledItems.map(({ name, quantity, value }) => ({ name, qty: quantity, value: value ?? '' })),
  );
  const coinAmount = findDenomination(currency, currency.defaultUnit)?.amount ?? 1;
  const totalRelativeValue = sumValues(
    answer.items.map(({ qty, relativeValue }) => qty * relativeValue),
  );
  const coinsPerUnit = (totalAmount * ITEM_VALUE_SHARE) / totalRelativeValue / coinAmount;

  const items = answer.items.map(({ relativeValue, ...item }) => ({
    ...item,
    value: formatMoney(
      currency,
      Math.max(1, Math.floor(relativeValue * coinsPerUnit)) * coinAmount,
    ),
  }));
  const remainingAmount = totalAmount - sumLootAmounts(currency, items);
  if (remainingAmount > 0) {
    items.push({
      name: PURSE_NAME,
      notes: '',
      qty: 1,
      value: formatMoney(currency, remainingAmount),
    });
  }
  return { kind: 'loot', items };
}
