import { createActiveCampaign, openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import {
  AUTOSAVE_DELAY_MS,
  findJournalEntry,
  formatEditorHtml,
  listJournalExcerpts,
  MAX_JOURNAL_BODY_LENGTH,
  normalizeEditorHtml,
  saveJournalEntry,
} from './index.ts';

async function openJournal() {
  const core = await openTestCore();
  const campaignId = (await createActiveCampaign(core)).id;
  const { editEntry, saveDrafts, store } = core.journalAutosave;
  return {
    core,
    saveDrafts,
    editBody: (body) => editEntry({ id: 'entry', campaignId, title: 'Session 1', body }),
    readText: async () => (await findJournalEntry(core.reader, 'entry'))?.plainText,
    getUnsavedDraft: () => store.getState().get('entry'),
  };
}

test('continuous typing does not postpone the save', async () => {
  const { core, editBody, readText } = await openJournal();
  editBody('<p>A</p>');
  core.services.clock.advance(AUTOSAVE_DELAY_MS - 1);
  editBody('<p>A <b>door</b></p>');

  core.services.clock.advance(1);

  await expect.poll(readText).toBe('A door');
});

test('an edit made during a save stays pending', async () => {
  const { core, editBody, saveDrafts, getUnsavedDraft } = await openJournal();
  core.changeBus.subscribe(async () => editBody('<p>Second</p>'));
  editBody('<p>First</p>');

  await saveDrafts();

  expect(getUnsavedDraft().draft.body).toBe('<p>Second</p>');
});

test('a draft whose save failed is stored by the next save', async () => {
  const { core, editBody, saveDrafts, readText } = await openJournal();
  core.services.sqlite.isDiskFull = true;
  editBody('<p>Kept</p>');
  await saveDrafts();
  core.services.sqlite.isDiskFull = false;

  await saveDrafts();

  expect(await readText()).toBe('Kept');
});

test('closing the core stores a pending draft', async () => {
  const { core, editBody } = await openJournal();
  editBody('<p>Pending text</p>');

  await core.close();

  const { reader } = await openTestCore(core.services);
  expect((await findJournalEntry(reader, 'entry')).plainText).toBe('Pending text');
});

test('a body over the limit fails with its cause', async () => {
  const { editBody, saveDrafts, getUnsavedDraft } = await openJournal();
  editBody('x'.repeat(MAX_JOURNAL_BODY_LENGTH + 1));

  await saveDrafts();

  expect(getUnsavedDraft().error.message).toContain('too long to save');
});

test('normalizeEditorHtml keeps blank lines', () => {
  expect(normalizeEditorHtml('<html>\n<p>A</p><br><p>B</p>\n</html>')).toBe('<p>A</p><br><p>B</p>');
});

test('normalizeEditorHtml removes a pasted image', () => {
  expect(normalizeEditorHtml('<p>A<img src="https://example.test/a.png"/>B</p>')).toBe(
    '<p>A B</p>',
  );
});

test('normalizeEditorHtml removes a pasted colour', () => {
  expect(normalizeEditorHtml('<p><span style="color:#fff">Pale</span></p>')).toBe('<p>Pale</p>');
});

test('normalizeEditorHtml decodes only the references of non-ASCII characters', () => {
  expect(normalizeEditorHtml('<p>&#1071;&#60;&#9999999;</p>')).toBe('<p>Я&#60;&#9999999;</p>');
});

test('formatEditorHtml writes only references that the iOS editor decodes', () => {
  expect(formatEditorHtml('<p>&quot;A&nbsp;&amp;nbsp;</p>')).toBe(
    '<html>\n<p>&#34;A&#160;&amp;nbsp;</p>\n</html>',
  );
});

test('listJournalExcerpts returns only the most recently edited entries', async () => {
  const core = await openTestCore();
  const campaignId = (await createActiveCampaign(core)).id;
  for (const id of ['first', 'second', 'third']) {
    core.services.clock.advance(1);
    await core.runCommand(saveJournalEntry, { id, campaignId, title: '', body: '' });
  }

  const excerpts = await listJournalExcerpts(core.reader, campaignId, 2);

  expect(excerpts.map(({ id }) => id)).toEqual(['third', 'second']);
});
