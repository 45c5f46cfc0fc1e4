import { describeRecord, ImportFileError } from '@tableside/core/imports';
import type { ExportFile } from '../tab/exportFile.ts';
import type { GameEntry } from '../tab/readTab.ts';
import { createElement } from './elements.ts';

export interface GameRow {
  name: string;
  element: HTMLElement;
  checkbox: HTMLInputElement;
  /** Resolves to null, and shows the cause in the row, if the sheet cannot be read. */
  loadFile(): Promise<ExportFile | null>;
}

export function createGameRow(entry: GameEntry, onSelectionChange: () => void): GameRow {
  const name = entry.name || 'Unnamed';
  const checkbox = createElement('input', { type: 'checkbox', onchange: onSelectionChange });
  const summary = createElement('small', {}, 'Reading the sheet…');
  const tag = createElement('span', { className: 'tag' });
  const text = createElement(
    'span',
    { className: 'row-text' },
    createElement('strong', {}, name),
    summary,
  );
  const element = createElement(
    'li',
    {},
    createElement('label', { className: 'card row' }, checkbox, text, tag),
  );
  let request: Promise<ExportFile | null> | null = null;

  function showFile(file: ExportFile): ExportFile {
    summary.textContent = describeRecord(file.record);
    tag.textContent = file.record.kind === 'character' ? 'PC' : 'NPC';
    return file;
  }

  function showFailure(error: unknown): null {
    if (error instanceof ImportFileError) {
      summary.textContent = error.reason;
      checkbox.checked = false;
      checkbox.disabled = true;
      onSelectionChange();
    } else {
      summary.textContent = 'Roll20 didn’t answer. Saving tries again.';
      request = null;
    }
    return null;
  }

  function loadFile(): Promise<ExportFile | null> {
    request ??= entry.loadFile().then(showFile, showFailure);
    return request;
  }

  // A game can hold hundreds of sheets, so each loads when its row scrolls into view.
  new IntersectionObserver((changes) => {
    if (changes.some(({ isIntersecting }) => isIntersecting)) void loadFile();
  }).observe(element);

  return { name, element, checkbox, loadFile };
}
