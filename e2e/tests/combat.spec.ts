import { addTestMonsters, createActiveCampaign } from '@tableside/test';
import { expect, getCenter, pressControl, test } from '../support/index.ts';

/** Opens a fight of eight goblins. It has not started, so no row changes its height or position. */
async function openFight(startTable) {
  const table = await startTable({
    viewport: { width: 360, height: 480 },
    seedData: async (core) =>
      addTestMonsters(core, await createActiveCampaign(core), Array(8).fill('dnd5e:goblin')),
  });
  await pressControl(table.gm, 'Combat', 'tab');
  return { ...table, rows: table.gm.getByRole('button', { name: /, initiative/ }) };
}

/** Holds the pointer on `row` until its drag starts, which enlarges it. */
async function startDrag(gm, row) {
  const getWidth = async () => (await row.boundingBox()).width;
  await row.hover();
  const initialWidth = await getWidth();
  await gm.mouse.down();
  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
}

test('a dragged row takes its new position on the display', async ({ startTable }) => {
  const { gm, rows, joinDisplay } = await openFight(startTable);
  const display = await joinDisplay();
  const [draggedName] = (await rows.nth(1).getAttribute('aria-label')).split(',');

  await startDrag(gm, rows.nth(1));
  const end = await getCenter(rows.first());
  await gm.mouse.move(end.x, end.y, { steps: 20 });
  await gm.mouse.up();
  await pressControl(gm, 'Reveal all');

  await expect(display.getByRole('listitem').first()).toContainText(draggedName);
});

test('a row that is held at the bottom edge scrolls to the end of the list', async ({
  startTable,
}) => {
  const { gm, rows } = await openFight(startTable);
  const label = await rows.first().getAttribute('aria-label');

  await startDrag(gm, rows.first());
  await gm.mouse.move(180, 400, { steps: 10 });
  await expect(rows.last()).toBeInViewport({ ratio: 1 });
  await gm.mouse.up();

  await expect(rows.last()).toHaveAttribute('aria-label', label);
});

test('the active row scrolls into view', async ({ startTable }) => {
  const { gm, rows } = await openFight(startTable);
  await pressControl(gm, 'Start fight');

  for (let turn = 1; turn <= 5; turn++) await pressControl(gm, /^Next: /);

  await expect(rows.nth(5)).toBeInViewport({ ratio: 1 });
});
