import { escapeHtml } from '@tableside/core/richText';

function formatInlineMarkup(text: string): string {
  return escapeHtml(text.trim())
    .replace(/\*\*(.+?)\*\*/g, '<b>$1</b>')
    .replace(/_(.+?)_/g, '<i>$1</i>');
}

function formatElement(tagName: string, text: string): string {
  return `<${tagName}>${formatInlineMarkup(text)}</${tagName}>`;
}

function formatTableRow(line: string, rowIndex: number): string {
  const cells = line.split('|').slice(1, -1);
  return `<tr>${cells.map((cell) => formatElement(rowIndex === 0 ? 'th' : 'td', cell)).join('')}</tr>`;
}

function formatBlock(block: string): string {
  const lines = block.trim().split('\n');
  if (block.startsWith('|')) return `<table>${lines.map(formatTableRow).join('')}</table>`;
  if (block.startsWith('- ')) {
    return `<ul>${lines.map((line) => formatElement('li', line.slice(2))).join('')}</ul>`;
  }
  return block.startsWith('## ') ? formatElement('h3', block.slice(3)) : formatElement('p', block);
}

/** Matches consecutive table rows, consecutive list items, or one other line. */
const BLOCK_PATTERN = /(?:^\|.*\n?)+|(?:^- .*\n?)+|^.+/gm;

/**
 * Converts a subset of Markdown to HTML: "## " headings, "- " lists, tables whose first row is the
 * header, **bold** and _italic_. Every other line is a paragraph, and indentation is ignored.
 */
export function convertMarkupToHtml(markup: string): string {
  const blocks = markup.replace(/^ +/gm, '').match(BLOCK_PATTERN) ?? [];
  return blocks.map(formatBlock).join('');
}
