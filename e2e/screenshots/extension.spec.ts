import { runCleanups } from '@tableside/test';
import { launchExtensionBrowser } from '../support/extension.ts';
import { fillField, pressControl, test } from '../support/index.ts';
import { serveServicePages, SERVICE_URLS } from '../support/servicePages.ts';

test.afterEach(runCleanups);

async function capturePopup(popup, name: string, expectedText: string) {
  await popup.getByText(expectedText).first().waitFor();
  await popup.locator('body').screenshot({ path: `screenshots/extension/${name}.png` });
}

test('extension', async () => {
  const { context, popup, openPopup } = await launchExtensionBrowser();
  await serveServicePages(context);
  for (const [name, expectedText] of Object.entries({
    character: 'Ysolde Thorn',
    monster: 'Reed Stalker',
    pendingCharacter: 'Reading this page',
    privateCharacter: 'private',
    failingCharacter: 'Couldn’t read',
    unownedMonster: 'No statblock',
    loadingGame: 'still loading',
    emptyGame: 'No characters',
    otherPage: 'Nothing to import',
  })) {
    await openPopup(SERVICE_URLS[name]);
    await capturePopup(popup, name, expectedText);
  }

  await openPopup(SERVICE_URLS.character);
  await pressControl(popup, 'Save import file');
  await capturePopup(popup, 'characterSaved', 'Saved');

  await openPopup(SERVICE_URLS.roll20Game);
  await capturePopup(popup, 'game', 'Rogue 2');
  await pressControl(popup, 'Select all');
  await pressControl(popup, /^Save/);
  await capturePopup(popup, 'gameSaved', 'Saved');
  await fillField(popup, 'Search by name', 'dragon');
  await capturePopup(popup, 'gameNoMatch', 'No one by that name');

  await serveServicePages(context, { isSignedIn: false });
  await openPopup(SERVICE_URLS.character);
  await capturePopup(popup, 'signedOut', 'signed out');
});
