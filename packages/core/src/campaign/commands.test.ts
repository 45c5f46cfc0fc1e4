import {
  addTestCharacter,
  addTestMonsters,
  createActiveCampaign,
  createTestScene,
  createTestStroke,
  openTestCore,
} from '@tableside/test';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { deleteCampaign } from './index.ts';

async function createPopulatedCampaign(core) {
  const campaign = await createActiveCampaign(core);
  await addTestCharacter(core, campaign, 'Borin');
  await addTestMonsters(core, campaign, ['dnd5e:goblin']);
  const editor = await createTestScene(core, campaign, { live: true });
  await editor.beginEdit().commit([createTestStroke('wall')]);
  return campaign;
}

test.each(['characters', 'combat_revisions', 'scenes', 'canvas_elements'])(
  'deleteCampaign removes only its own rows from %s',
  async (tableName) => {
    const core = await openTestCore();
    await createPopulatedCampaign(core);
    const campaign = await createPopulatedCampaign(core);

    await core.runCommand(deleteCampaign, campaign.id);

    expect(
      await core.reader.values(sql`SELECT count(*) FROM ${sql.identifier(tableName)}`),
    ).toEqual([[1]]);
  },
);
