import { rollDice } from '../../../dice/index.ts';
import { clamp } from '../../../math/index.ts';
import type { RollDie } from '../../../random/index.ts';
import type { Roll } from '../../combatRules.ts';
import { createRollPart } from '../../rollParts.ts';
import { deriveQuickRolls } from '../quickRolls.ts';
import { DND5E_FEATURE_SECTIONS, type Dnd5eFeature, type Dnd5eStatblock } from '../statblock.ts';
import type { Dnd5eAction, Dnd5eResource, Dnd5eStats } from './types.ts';

export const LEGENDARY_ACTIONS = 'Legendary actions';

/** Returns "Fire Breath" for "Fire Breath (Recharge 5–6)". */
export function getFeatureLabel({ name }: Dnd5eFeature): string {
  return name.split('(')[0]?.trim() || name;
}

function createFeatureResource(feature: Dnd5eFeature): Dnd5eResource[] {
  const { recharge, usesPerDay } = deriveQuickRolls(feature);
  if (recharge === null && usesPerDay === null) return [];
  const maxCount = usesPerDay ?? 1;
  return [
    {
      name: getFeatureLabel(feature),
      maxCount,
      remainingCount: maxCount,
      recharge: recharge === 'rest' ? null : recharge,
    },
  ];
}

export function createResources(statblock: Dnd5eStatblock): Dnd5eResource[] {
  const features = DND5E_FEATURE_SECTIONS.flatMap(({ field }) => statblock[field]);
  const resources = features.flatMap(createFeatureResource);
  const maxCount = statblock.legendaryActionCount;
  if (maxCount === 0) return resources;
  return [
    { name: LEGENDARY_ACTIONS, maxCount, remainingCount: maxCount, recharge: 'turn' },
    ...resources,
  ];
}

export function findLegendaryResistance({ resources }: Dnd5eStats): Dnd5eResource | undefined {
  return resources.find(({ name }) => /^legendary resistance/i.test(name));
}

/** Clamps the result of `getCount` to the resource's range. */
export function updateResource(
  stats: Dnd5eStats,
  name: string,
  getCount: (remainingCount: number) => number,
): Dnd5eStats {
  const resources = stats.resources.map((resource) => {
    if (resource.name !== name) return resource;
    const count = getCount(resource.remainingCount);
    return { ...resource, remainingCount: clamp(count, 0, resource.maxCount) };
  });
  return { ...stats, resources };
}

/** Refills the legendary actions, and rolls a d6 for each spent feature that recharges. */
export function rechargeResources(
  stats: Dnd5eStats,
  rollDie: RollDie,
): { resources: Dnd5eResource[]; rolls: Roll<Dnd5eAction>[] } {
  const rolls: Roll<Dnd5eAction>[] = [];
  const resources = stats.resources.map((resource) => {
    const { name, recharge, maxCount, remainingCount } = resource;
    if (recharge === null || remainingCount === maxCount) return resource;
    if (recharge === 'turn') return { ...resource, remainingCount: maxCount };

    const roll = rollDice('d6', rollDie);
    const isRecharged = roll.total >= recharge;
    const part = createRollPart(roll, isRecharged ? 'recharged' : 'still spent');
    rolls.push({ title: `${name} recharge`, parts: [part] });
    return isRecharged ? { ...resource, remainingCount: maxCount } : resource;
  });
  return { resources, rolls };
}
