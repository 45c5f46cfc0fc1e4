import { readFileSync } from 'node:fs';
import { createActiveCampaign, runCleanups } from '@tableside/test';
import { downloadFiles, launchExtensionBrowser } from '../support/extension.ts';
import { importFiles } from '../support/importActions.ts';
import { expect, pressControl, test } from '../support/index.ts';
import { serveServicePages, SERVICE_URLS } from '../support/servicePages.ts';

test.afterEach(runCleanups);

test('files that the extension saves from both services import into the app', async ({
  startTable,
}) => {
  const { context, popup, openPopup } = await launchExtensionBrowser();
  await serveServicePages(context);
  const filePaths = [];
  for (const url of [SERVICE_URLS.monster, SERVICE_URLS.character]) {
    await openPopup(url);
    filePaths.push(...(await downloadFiles(popup, 'Save import file')));
  }
  await openPopup(SERVICE_URLS.roll20Game);
  for (const name of [/^Bell Ringer/, /^Pip Quickstep/])
    await popup.getByRole('checkbox', { name }).press('Space');
  filePaths.push(...(await downloadFiles(popup, 'Save 2 import files', 2)));

  const { gm } = await startTable({ seedData: createActiveCampaign });
  await pressControl(gm, 'Party', 'tab');
  await importFiles(gm, filePaths);
  await expect(gm.getByText(/ · HP\s/)).toHaveText([
    'Monstrosity · HP 52 · AC 14 · CR 3',
    'Ranger 5 · HP 44 · AC 13 · Initiative +3',
    'Construct · HP 39 · AC 16 · CR 2',
    'Rogue 2 · HP 17 · AC 14 · Initiative +3',
  ]);
  await pressControl(gm, 'Review 4 files');
  for (const label of ['Save monster', 'Add to party', 'Save monster', 'Add to party'])
    await pressControl(gm, label);

  await expect(gm.getByText('4 of 4 imported')).toBeVisible();
});

test('a saved character holds no account details', async () => {
  const { context, popup, openPopup } = await launchExtensionBrowser();
  await serveServicePages(context);
  await openPopup(SERVICE_URLS.character);

  const [filePath] = await downloadFiles(popup, 'Save import file');

  expect(readFileSync(filePath, 'utf8')).not.toContain('account');
});

test('the popup says why it has nothing to save', async () => {
  const { context, popup, openPopup } = await launchExtensionBrowser();

  for (const [url, isSignedIn, expectedTitle] of [
    [SERVICE_URLS.otherPage, true, 'Nothing to import here'],
    [SERVICE_URLS.privateCharacter, true, 'This character is private'],
    [SERVICE_URLS.failingCharacter, true, 'Couldn’t read this page'],
    [SERVICE_URLS.unownedMonster, true, 'No statblock on this page'],
    [SERVICE_URLS.loadingGame, true, 'The game is still loading'],
    [SERVICE_URLS.emptyGame, true, 'No characters in this game'],
    [SERVICE_URLS.character, false, 'You’re signed out'],
  ]) {
    await serveServicePages(context, { isSignedIn });
    await openPopup(url);

    await expect(popup.getByRole('heading', { level: 2 })).toHaveText(expectedTitle);
  }
});

test('Try again finds the character once the user has signed in', async () => {
  const { context, popup, openPopup } = await launchExtensionBrowser();
  await serveServicePages(context, { isSignedIn: false });
  await openPopup(SERVICE_URLS.character);
  await popup.getByText('You’re signed out').waitFor();

  await serveServicePages(context, { isSignedIn: true });
  await pressControl(popup, 'Try again');

  await expect(popup.getByRole('heading', { level: 2 })).toHaveText('Ysolde Thorn');
});
