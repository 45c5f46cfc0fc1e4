import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { addTestMonsters, createActiveCampaign } from '@tableside/test';
import { expect, getCenter, pressControl, test } from '../support/index.ts';

async function liftRow(gm, { x, y }) {
  await gm.mouse.move(x, y);
  await gm.mouse.down();
  // A row lifts after a long press.
  await gm.waitForTimeout(800);
}

test('a dragged row takes its new position on the display', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, 'dnd5e') });
  const { gm } = table;
  const display = await table.joinDisplay();
  await pressControl(gm, 'Combat', 'tab');
  const start = await getCenter(gm.getByRole('button', { name: /^Borin, initiative/ }));
  const end = await getCenter(gm.getByRole('button', { name: /^Mara Vell, initiative/ }));

  await liftRow(gm, start);
  await gm.mouse.move(end.x, end.y - 20, { steps: 20 });
  await gm.mouse.up();

  await expect(display.getByRole('listitem').first()).toHaveText('BorinBloodied');
  await expect(gm.getByRole('dialog')).toBeHidden();
});

async function openLongFight(startTable) {
  const { gm } = await startTable({
    viewport: { width: 360, height: 480 },
    seedData: async (core) =>
      addTestMonsters(core, await createActiveCampaign(core), Array(8).fill('dnd5e:goblin')),
  });
  await pressControl(gm, 'Combat', 'tab');
  return gm;
}

test('a row that is held at the bottom edge scrolls to the end of the list', async ({
  startTable,
}) => {
  const gm = await openLongFight(startTable);
  const rows = gm.getByRole('button', { name: /, initiative/ });
  const label = await rows.first().getAttribute('aria-label');
  const start = await getCenter(rows.first());

  await liftRow(gm, start);
  await gm.mouse.move(start.x, 400, { steps: 10 });
  await expect(gm.getByRole('button', { name: 'Reveal all' })).toBeInViewport();
  await gm.mouse.up();

  await expect(rows.last()).toHaveAttribute('aria-label', label);
});

test('the active row scrolls into view', async ({ startTable }) => {
  const gm = await openLongFight(startTable);
  await pressControl(gm, 'Start fight');

  for (let turn = 1; turn <= 5; turn++) await pressControl(gm, /^Next: /);

  await expect(gm.getByRole('button', { name: /initiative/ }).nth(5)).toBeInViewport({ ratio: 1 });
});
