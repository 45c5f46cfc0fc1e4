import { getRecordName, summarizeRecord } from '@tableside/core/imports';
import { Download, Skull, UserRound } from 'lucide';
import type { ExportFile } from '../tab/exportFile.ts';
import { createElement, createEmblem, createPrimaryButton } from './elements.ts';
import { createSavedNotice, saveFile } from './saving.ts';

export function createRecordView(file: ExportFile): HTMLElement {
  const { record } = file;
  const { description, statistics } = summarizeRecord(record);
  const name = getRecordName(record);
  const notices = createElement('div', { className: 'notices', role: 'status' });

  function handleSave(): void {
    saveFile(file);
    notices.replaceChildren(createSavedNotice(file.fileName));
  }

  const tiles = statistics.map(({ label, value }) =>
    createElement(
      'div',
      { className: 'card' },
      createElement('dt', {}, label),
      createElement('dd', {}, value),
    ),
  );
  return createElement(
    'section',
    { className: 'status' },
    createEmblem(record.kind === 'character' ? UserRound : Skull),
    createElement('h2', {}, name),
    createElement('p', {}, description),
    createElement('dl', { className: 'statistics' }, ...tiles),
    notices,
    createPrimaryButton(Download, 'Save import file', handleSave),
  );
}
