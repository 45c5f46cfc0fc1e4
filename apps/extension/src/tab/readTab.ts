import { readServiceData } from '@tableside/core/imports';
import { browser } from 'wxt/browser';
import { fetchCharacter, getStatblockHtml } from '../pageScripts/dndBeyond.ts';
import { getJournal, loadSheet, type JournalEntry } from '../pageScripts/roll20.ts';
import { createExportFile, type ExportFile } from './exportFile.ts';
import { identifyPage } from './identifyPage.ts';

const CHARACTER_TIMEOUT_MS = 20_000;
const SHEET_TIMEOUTS_MS = { attributes: 10_000, totals: 3000 };

export type ErrorStatus =
  'wrongPage' | 'signedOut' | 'private' | 'noStatblock' | 'gameNotLoaded' | 'emptyGame' | 'failed';

export interface GameEntry extends JournalEntry {
  loadFile(): Promise<ExportFile>;
}

export type TabContent =
  | { status: 'record'; file: ExportFile }
  | { status: 'game'; entries: GameEntry[] }
  | { status: ErrorStatus };

/** Runs `func` with the page's own globals and origin. It must not return null or undefined. */
async function runInPage<Args extends unknown[], Result>(
  tabId: number,
  func: (...args: Args) => Result,
  ...args: Args
): Promise<Awaited<Result>> {
  const [injection] = await browser.scripting.executeScript<Args, Result>({
    target: { tabId },
    world: 'MAIN',
    func,
    args,
  });
  // Chrome reports an exception in the page as a missing result.
  if (injection?.result === undefined || injection.result === null) {
    throw new Error(`page script ${func.name} failed in tabId ${tabId}`);
  }
  return injection.result;
}

function createRecordContent(data: unknown): TabContent {
  return { status: 'record', file: createExportFile(readServiceData(data), data) };
}

async function loadSheetFile(tabId: number, characterId: string): Promise<ExportFile> {
  const sheet = await runInPage(tabId, loadSheet, characterId, SHEET_TIMEOUTS_MS);
  return createExportFile(readServiceData(sheet), { name: sheet.name, attribs: sheet.attribs });
}

function compareEntries(first: JournalEntry, second: JournalEntry): number {
  return (
    Number(second.isPlayerControlled) - Number(first.isPlayerControlled) ||
    first.name.localeCompare(second.name)
  );
}

async function readGame(tabId: number): Promise<TabContent> {
  const journal = await runInPage(tabId, getJournal);
  if (journal.status !== 'loaded') return journal;
  if (journal.entries.length === 0) return { status: 'emptyGame' };
  const entries = journal.entries
    .toSorted(compareEntries)
    .map((entry) => ({ ...entry, loadFile: () => loadSheetFile(tabId, entry.id) }));
  return { status: 'game', entries };
}

export async function readActiveTab(): Promise<TabContent> {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  if (tab?.id === undefined) return { status: 'wrongPage' };

  const page = identifyPage(tab.url);
  switch (page.type) {
    case 'dndBeyondCharacter': {
      const response = await runInPage(
        tab.id,
        fetchCharacter,
        page.characterId,
        CHARACTER_TIMEOUT_MS,
      );
      return response.status === 'found' ? createRecordContent(response.data) : response;
    }
    case 'dndBeyondMonster': {
      const html = await runInPage(tab.id, getStatblockHtml);
      return html === '' ? { status: 'noStatblock' } : createRecordContent({ html });
    }
    case 'roll20Game':
      return readGame(tab.id);
    case 'signIn':
      return { status: 'signedOut' };
    case 'other':
      return { status: 'wrongPage' };
  }
}
