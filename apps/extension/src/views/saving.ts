import { CircleAlert, CircleCheck } from 'lucide';
import type { ExportFile } from '../tab/exportFile.ts';
import { createElement, createIcon } from './elements.ts';

/** Saves through a link, which needs no downloads permission. Its URL ends with the popup. */
export function saveFile({ fileName, text }: ExportFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  createElement('a', { href, download: fileName }).click();
}

export function createSavedNotice(subject: string): HTMLElement {
  return createElement(
    'p',
    { className: 'notice success' },
    createIcon(CircleCheck),
    `Saved ${subject}. In Tableside, choose Import\u00a0file.`,
  );
}

export function createFailureNotice(names: readonly string[]): HTMLElement {
  return createElement(
    'p',
    { className: 'notice danger' },
    createIcon(CircleAlert),
    `Not saved: ${names.join(', ')}.`,
  );
}
