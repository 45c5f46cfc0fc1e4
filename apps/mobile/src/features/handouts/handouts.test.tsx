import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../testing/index.ts';
import {
  findButton,
  openCustomTable,
  renderToolkit,
  searchToolkit,
} from '../toolkit/testing/renderToolkit.ts';

async function waitForHandout(client) {
  await waitFor(() => expect(client.getView().handout).toBeTruthy());
  return client.getView().handout;
}

async function openMonster(name) {
  await searchToolkit(name);
  await pressControl(new RegExp(`^${name}.*CR`));
}

test('one tap sends a pinned panel to the display', async () => {
  const display = await (await renderToolkit()).joinTable();

  await pressControl('Send Cover to display');

  expect((await waitForHandout(display)).title).toBe('Cover');
});

test('a touch outside the handout banner dismisses it', async () => {
  await renderToolkit();
  await pressControl('Send Cover to display');
  await findButton('Close handout');

  // userEvent has no capture phase.
  for (let view = await findButton('Cover'); view; view = view.parent) {
    await act(() => view.props.onStartShouldSetResponderCapture?.({ nativeEvent: {} }));
  }

  expect(screen.queryByRole('button', { name: 'Close handout' })).toBeNull();
});

test('Take back in the preview revokes the shown handout', async () => {
  const player = await (await renderToolkit()).joinTable({ kind: 'player', displayName: 'Mara' });
  await pressControl('Send Cover to display');
  await waitForHandout(player);
  await pressControl(/^What players see/);

  await pressControl('Take back');

  await waitFor(() => expect(player.getView().handout).toBeNull());
});

test('a sent NPC omits its secret', async () => {
  const display = await (await renderToolkit()).joinTable();

  await pressControl('Send a result of NPC generator to display');

  const { html } = await waitForHandout(display);
  expect(html.match(/\w+(?=:<)/g)).toEqual(['Ancestry', 'Role', 'Look', 'Voice']);
});

test('a chosen table row is sent alone, as text', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openCustomTable();
  await pressControl('1–3: <b>Rain</b>');

  await pressControl('Send to display');

  expect((await waitForHandout(display)).html).toBe('<p>&lt;b&gt;Rain&lt;/b&gt;</p>');
});

test('a row that has not been sent is not reported as shown', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('1–3: <b>Rain</b>');
  await pressControl('Send to display');
  await findButton('Close handout');

  await pressControl('4: Sun');

  await waitFor(() => expect(screen.queryByText(/^Shows when a display connects/)).toBeNull());
});

test('one tap sends an open statblock to the display', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openMonster('Goblin');

  await pressControl('Send as handout');

  expect((await waitForHandout(display)).html).toContain('<b>Nimble Escape.</b>');
});

test('Show art sends no statblock', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openMonster('Goblin');

  await pressControl('Show art');

  expect(await waitForHandout(display)).toMatchObject({ kind: 'art', title: 'Goblin', html: '' });
});

test('Show art sends the GM’s picture', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openMonster('Goblin');
  await pressControl('Monster options');
  await pressControl('Choose photo');
  await findButton('Use the original art');
  await pressControl('Close');

  await pressControl('Show art');

  expect((await waitForHandout(display)).art.imagePath).toMatch(/^images\/.*\.jpeg$/);
});

test('Next page turns the display’s page', async () => {
  const display = await (await renderToolkit()).joinTable();
  await openMonster('Lich');
  await pressControl('Send as handout');

  await pressControl('Next page');

  await waitFor(() => expect(display.getView().handout.pageIndex).toBe(1));
});
