import type { ListItemBlock, RichTextBlock, Stat, TableRow, TextRun } from './blocks.ts';

/** Makes `text` safe as the content of an element. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Returns one paragraph for each line of plain `text`. */
export function convertTextToHtml(text: string): string {
  const lines = text.split(/\r\n?|\n/).filter((line) => line.trim() !== '');
  return lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
}

function serializeRun({ text, isBold, isItalic }: TextRun): string {
  let html = escapeHtml(text).replaceAll('\n', '<br>');
  if (isItalic) html = `<i>${html}</i>`;
  return isBold ? `<b>${html}</b>` : html;
}

function serializeElement(tagName: string, runs: readonly TextRun[]): string {
  return `<${tagName}>${runs.map(serializeRun).join('')}</${tagName}>`;
}

function serializeRow({ isHeader, cells }: TableRow): string {
  return `<tr>${cells.map((runs) => serializeElement(isHeader ? 'th' : 'td', runs)).join('')}</tr>`;
}

function serializeStats(stats: readonly Stat[]): string {
  const rows = (['label', 'value', 'note'] as const).map((field) => ({
    isHeader: field === 'label',
    cells: stats.map((stat) => [{ text: stat[field] ?? '' }]),
  }));
  return `<table class="stats">${rows.map(serializeRow).join('')}</table>`;
}

/** Closes the items and lists in `openListTags` beyond the first `keptCount`, and removes them. */
function closeLists(openListTags: string[], keptCount: number): string {
  const closedTags = openListTags.splice(keptCount).reverse();
  return closedTags.map((tagName) => `</li></${tagName}>`).join('');
}

/** Leaves the item open, so that a deeper list can be nested in it. */
function serializeListItem({ depth, number, runs }: ListItemBlock, openListTags: string[]): string {
  const tagName = number === null ? 'ul' : 'ol';
  const item = `<li>${runs.map(serializeRun).join('')}`;
  if (openListTags[depth] === tagName && number !== 1) {
    return `${closeLists(openListTags, depth + 1)}</li>${item}`;
  }
  let html = closeLists(openListTags, depth);
  while (openListTags.length <= depth) {
    html += `<${tagName}>${openListTags.length < depth ? '<li>' : item}`;
    openListTags.push(tagName);
  }
  return html;
}

function serializeBlock(block: Exclude<RichTextBlock, ListItemBlock>): string {
  switch (block.kind) {
    case 'heading':
      return serializeElement(`h${block.level}`, block.runs);
    case 'paragraph':
      return serializeElement('p', block.runs);
    case 'quote':
      return serializeElement('blockquote', block.runs);
    case 'table':
      return `<table>${block.rows.map(serializeRow).join('')}</table>`;
    case 'stats':
      return serializeStats(block.stats);
  }
}

export function serializeRichText(blocks: readonly RichTextBlock[]): string {
  const openListTags: string[] = [];
  const parts = blocks.map((block) =>
    block.kind === 'listItem'
      ? serializeListItem(block, openListTags)
      : closeLists(openListTags, 0) + serializeBlock(block),
  );
  return parts.join('') + closeLists(openListTags, 0);
}
