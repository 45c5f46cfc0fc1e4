import { showHandout } from '@tableside/core/handouts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, fillField, pressControl, renderApp } from '../testing/index.ts';

const LEDGER = { kind: 'document', title: 'Ledger', html: '<p>One barrel of rum</p>'.repeat(40) };
const seedData = (core, { id }) =>
  core.runCommand(showHandout, { campaignId: id, handout: LEDGER });

/** Every die shows 3. */
function renderWithFixedDice(options = {}) {
  const random = { getBytes: (byteCount) => new Uint8Array(byteCount).fill(2, -1) };
  return renderApp({ services: { ...createTestServices(), random }, ...options });
}

async function rollExpression(expression) {
  const app = await renderWithFixedDice();
  await pressControl('Dice');
  await fillField('Dice expression', expression);
  await pressControl('Roll');
  return app;
}

test('a typed expression with a negative addend is rolled', async () => {
  await rollExpression('1d4 + -1');

  expect(await screen.findByLabelText('Roll: 2')).toBeOnTheScreen();
});

test.each([
  ['2d', '“2d” needs a number of sides, as in 2d6.'],
  ['999999d6', 'Roll 1000 dice or fewer at a time.'],
])('the expression %s is refused with its cause', async (expression, expected) => {
  await rollExpression(expression);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Advantage drops one d20', async () => {
  await renderWithFixedDice();
  await pressControl('Dice');

  await pressControl('Advantage', 'switch');
  await pressControl('Roll d20');

  expect(await screen.findByLabelText('d20: 3, dropped')).toBeOnTheScreen();
});

test('the history keeps an earlier roll', async () => {
  await rollExpression('2d6 + 1');
  await pressControl('Roll d8');

  await pressControl('History');

  expect(await screen.findByText('2d6 (3, 3) + 1')).toBeOnTheScreen();
});

test('Show players sends the roll to the display', async () => {
  const display = await (await rollExpression('2d6 + 1')).joinTable();

  await pressControl('Show players');

  await waitFor(() => expect(display.getView().roll?.parts[0].total).toBe(7));
});

test('the dice open above a pushed screen', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Licences/);
  await screen.findByText('PIRATE BORG');

  await pressControl('Dice');

  expect(await screen.findByRole('button', { name: 'Roll d100' })).toBeOnTheScreen();
});

test('a statblock’s roll disappears without a tap', async () => {
  const { services } = await renderWithFixedDice({ initialTab: 'Toolkit' });
  await pressControl(/^Bestiary/);
  await pressControl(/^Aboleth/);
  await pressControl('Roll STR +5 (21)');
  await screen.findByLabelText('Str check: 8');

  await act(() => services.clock.advance(7000));

  expect(screen.queryByLabelText('Str check: 8')).toBeNull();
});

test('the display bar names the shown page', async () => {
  await renderApp({ seedData });

  expect(await screen.findByText('1/2 · Ledger')).toBeOnTheScreen();
});

test('Close handout in the preview clears the display', async () => {
  const display = await (await renderApp({ seedData })).joinTable();
  await pressControl(/^What players see/);

  await pressControl('Close handout');

  await waitFor(() => expect(display.getView().handout).toBeNull());
});
