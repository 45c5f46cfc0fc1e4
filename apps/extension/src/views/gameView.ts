import { formatCount } from '@tableside/core/text';
import { Download } from 'lucide';
import type { GameEntry } from '../tab/readTab.ts';
import { createElement, createPrimaryButton } from './elements.ts';
import { createGameRow, type GameRow } from './gameRow.ts';
import { createFailureNotice, createSavedNotice, saveFile } from './saving.ts';

/** Chrome drops the downloads that a page starts beyond ten in one second. */
const DOWNLOAD_INTERVAL_MS = 150;

/** Saves one file for each row. Returns the notices that report the outcome. */
async function saveRows(rows: readonly GameRow[]): Promise<HTMLElement[]> {
  const results = await Promise.all(rows.map((row) => row.loadFile()));
  const files = results.filter((file) => file !== null);
  for (const file of files) {
    saveFile(file);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
  const failedNames = rows.filter((_, index) => results[index] === null).map(({ name }) => name);
  return [
    ...(files.length > 0 ? [createSavedNotice(formatCount(files.length, 'file'))] : []),
    ...(failedNames.length > 0 ? [createFailureNotice(failedNames)] : []),
  ];
}

export function createGameView(entries: readonly GameEntry[]): HTMLElement {
  const rows = entries.map((entry) => createGameRow(entry, updateControls));
  const searchField = createElement('input', {
    type: 'search',
    placeholder: 'Search by name',
    ariaLabel: 'Search by name',
    oninput: filterRows,
  });
  const selectAllButton = createElement('button', {
    className: 'text-button',
    onclick: toggleAllRows,
  });
  const noMatchMessage = createElement(
    'p',
    { className: 'no-match', hidden: true },
    'No one by that name.',
  );
  const notices = createElement('div', { className: 'notices', role: 'status' });
  const saveLabel = new Text();
  const saveButton = createPrimaryButton(Download, saveLabel, () => void saveSelection());
  let isSaving = false;

  function listSelectedRows(): GameRow[] {
    return rows.filter(({ checkbox }) => checkbox.checked);
  }

  function listSelectableRows(): GameRow[] {
    return rows.filter(({ element, checkbox }) => !element.hidden && !checkbox.disabled);
  }

  function isEveryRowSelected(): boolean {
    const selectableRows = listSelectableRows();
    return selectableRows.length > 0 && selectableRows.every(({ checkbox }) => checkbox.checked);
  }

  function updateControls(): void {
    const selectedCount = listSelectedRows().length;
    const idleLabel =
      selectedCount === 0
        ? 'Choose who to save'
        : `Save ${formatCount(selectedCount, 'import file')}`;
    saveLabel.data = isSaving ? 'Saving… keep this open' : idleLabel;
    saveButton.disabled = isSaving || selectedCount === 0;
    selectAllButton.textContent = isEveryRowSelected() ? 'Select none' : 'Select all';
  }

  function filterRows(): void {
    const query = searchField.value.trim().toLowerCase();
    for (const { name, element } of rows) element.hidden = !name.toLowerCase().includes(query);
    noMatchMessage.hidden = rows.some(({ element }) => !element.hidden);
    updateControls();
  }

  function toggleAllRows(): void {
    const isChecked = !isEveryRowSelected();
    for (const { checkbox } of listSelectableRows()) checkbox.checked = isChecked;
    updateControls();
  }

  async function saveSelection(): Promise<void> {
    isSaving = true;
    updateControls();
    notices.replaceChildren(...(await saveRows(listSelectedRows())));
    isSaving = false;
    updateControls();
  }

  updateControls();
  return createElement(
    'section',
    { className: 'game' },
    createElement('h2', {}, `${formatCount(rows.length, 'sheet')} in this game`),
    createElement('div', { className: 'toolbar' }, searchField, selectAllButton),
    createElement('ul', { className: 'list' }, ...rows.map(({ element }) => element)),
    noMatchMessage,
    notices,
    saveButton,
  );
}
