import type { AppCore } from '@tableside/core/appCore';
import { addCombatants, createCharacterTemplate } from '@tableside/core/combat';
import { addTestCharacter, addTestMonsters } from '@tableside/test';
import { pressControl, renderApp } from '../../../testing/index.ts';

type FightOptions = Parameters<typeof renderApp>[0] & { characterHp?: number };

/** Opens Combat with `monsterIds`. With `characterHp`, Borin is in the fight too, in the last row. */
export function renderFight(monsterIds: string[], { characterHp, ...options }: FightOptions = {}) {
  return renderApp({
    initialTab: 'Combat',
    async seedData(core: AppCore, campaign) {
      await addTestMonsters(core, campaign, monsterIds);
      if (characterHp === undefined) return;
      const template = createCharacterTemplate(await addTestCharacter(core, campaign, 'Borin'));
      const templates = [{ ...template, hp: characterHp, initiative: -9 }];
      await core.runCommand(addCombatants, { campaignId: campaign.id, templates });
    },
    ...options,
  });
}

type Name = string | RegExp;

/** Presses each control in turn. A control is a button's name, or a name with its role. */
export async function pressControls(...controls: (Name | [Name, string])[]) {
  for (const control of controls) {
    await (Array.isArray(control) ? pressControl(...control) : pressControl(control));
  }
}
