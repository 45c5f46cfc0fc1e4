import { ElementType, parseDocument } from 'htmlparser2';
import { UserFacingError } from '../errors/index.ts';
import {
  joinRuns,
  type HeadingLevel,
  type RichTextBlock,
  type StatsBlock,
  type TableRow,
  type TextBlock,
  type TextRun,
} from './blocks.ts';
import { createTableBlock } from './tableColumns.ts';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

const MAX_NESTING_DEPTH = 100;
const MAX_LIST_DEPTH = 3;
const MAX_STAT_COUNT = 6;

const HEADING_LEVELS = new Map<string, HeadingLevel>(
  Object.entries({ h1: 1, h2: 2, h3: 3, h4: 3, h5: 3, h6: 3 } as const),
);
const PARAGRAPH_TAGS = new Set(['p', 'div', 'pre', 'li', 'dt', 'dd', 'hr', 'tr', 'td', 'th']);
/** Their content is not text for a reader. Any other unknown element is replaced by its content. */
const DROPPED_TAGS = new Set(['script', 'style', 'head', 'title', 'template', 'iframe', 'svg']);

/** What the ancestors of a node make of its text. */
interface Scope {
  style: Omit<TextRun, 'text'>;
  /** The kind of block that the text goes into. Its `runs` are not used. */
  template: TextBlock;
  /** In a list item, heading or table cell, a nested paragraph only starts a new line. */
  isSingleBlock: boolean;
  isInCell: boolean;
  depth: number;
}

function startBlock(blocks: RichTextBlock[], template: TextBlock): TextBlock {
  const block = { ...template, runs: [] };
  blocks.push(block);
  return block;
}

/** Collapses white space as a browser does. `text` contains "\n" only if it is a line break. */
function appendText(blocks: RichTextBlock[], text: string, { style, template }: Scope): void {
  const lastBlock = blocks.at(-1);
  const { runs } = lastBlock && 'runs' in lastBlock ? lastBlock : startBlock(blocks, template);
  const lastRun = runs.at(-1);
  const followsSpace = lastRun === undefined || ' \n'.includes(lastRun.text.slice(-1));
  const addedText = followsSpace ? text.replace(lastRun ? /^ / : /^[ \n]/, '') : text;
  if (addedText === '') return;

  const hasSameStyle = lastRun?.isBold === style.isBold && lastRun?.isItalic === style.isItalic;
  if (lastRun && hasSameStyle) lastRun.text += addedText;
  else runs.push({ text: addedText, ...style });
}

function endParagraph(blocks: RichTextBlock[], scope: Scope): void {
  const lastBlock = blocks.at(-1);
  const lastRun = lastBlock && 'runs' in lastBlock ? lastBlock.runs.at(-1) : undefined;
  if (!scope.isSingleBlock) startBlock(blocks, scope.template);
  else if (!lastRun?.text.endsWith('\n')) appendText(blocks, '\n', scope);
}

function trimRuns(runs: TextRun[]): TextRun[] {
  for (let run = runs.at(-1); run; run = runs.at(-1)) {
    run.text = run.text.trimEnd();
    if (run.text !== '') break;
    runs.pop();
  }
  return runs;
}

function listChildElements({ children }: HtmlElement, tagNames: string[]): HtmlElement[] {
  return children.filter((node) => 'attribs' in node).filter(({ name }) => tagNames.includes(name));
}

function readRow(row: HtmlElement, scope: Scope): TableRow {
  const cellElements = listChildElements(row, ['th', 'td']);
  const cells = cellElements.map((cell) => {
    const paragraph: TextBlock = { kind: 'paragraph', runs: [] };
    readNodes(cell.children, [paragraph], { ...scope, isSingleBlock: true, isInCell: true });
    return trimRuns(paragraph.runs);
  });
  return { isHeader: cellElements.every(({ name }) => name === 'th'), cells };
}

function createStatsBlock(rows: readonly TableRow[]): StatsBlock {
  const [labels = [], values = [], notes = []] = rows.map(({ cells }) => cells.map(joinRuns));
  const stats = labels.map((label, index) => ({
    label,
    value: values[index] ?? '',
    note: notes[index] || undefined,
  }));
  return { kind: 'stats', stats };
}

function readTable(table: HtmlElement, blocks: RichTextBlock[], scope: Scope): void {
  for (const caption of listChildElements(table, ['caption'])) {
    readBlock(caption, blocks, scope, { kind: 'heading', level: 3, runs: [] });
  }
  const rows = listChildElements(table, ['tr', 'thead', 'tbody', 'tfoot'])
    .flatMap((child) => (child.name === 'tr' ? child : listChildElements(child, ['tr'])))
    .map((row) => readRow(row, scope))
    .filter(({ cells }) => cells.length > 0);
  if (rows.length === 0) return;

  const isStats =
    table.attribs.class === 'stats' && rows.every(({ cells }) => cells.length <= MAX_STAT_COUNT);
  blocks.push(isStats ? createStatsBlock(rows) : createTableBlock(rows));
}

function readBlock(
  element: HtmlElement,
  blocks: RichTextBlock[],
  scope: Scope,
  template: TextBlock,
): void {
  startBlock(blocks, template);
  const isSingleBlock = template.kind !== 'quote';
  readNodes(element.children, blocks, { ...scope, template, isSingleBlock });
  startBlock(blocks, scope.isSingleBlock ? { kind: 'paragraph', runs: [] } : scope.template);
}

function readList(list: HtmlElement, blocks: RichTextBlock[], scope: Scope): void {
  const { template } = scope;
  const depth = template.kind === 'listItem' ? Math.min(MAX_LIST_DEPTH, template.depth + 1) : 0;
  let itemCount = 0;
  for (const node of list.children) {
    const isItem = 'attribs' in node && node.name === 'li';
    if (isItem) itemCount += 1;
    const number = list.name === 'ol' ? itemCount : null;
    const item: TextBlock = { kind: 'listItem', depth, number, runs: [] };
    // Editors put a nested list directly inside its parent list.
    if (isItem) readBlock(node, blocks, scope, item);
    else readNodes([node], blocks, { ...scope, template: item });
  }
}

function readElement(element: HtmlElement, blocks: RichTextBlock[], scope: Scope): void {
  const { name, children } = element;
  if (DROPPED_TAGS.has(name)) return;
  if (name === 'br') return appendText(blocks, '\n', scope);

  const level = HEADING_LEVELS.get(name);
  if (!scope.isInCell) {
    if (name === 'table') return readTable(element, blocks, scope);
    if (name === 'ul' || name === 'ol') return readList(element, blocks, scope);
    if (name === 'blockquote')
      return readBlock(element, blocks, scope, { kind: 'quote', runs: [] });
    if (level) return readBlock(element, blocks, scope, { kind: 'heading', level, runs: [] });
  }

  const style = { ...scope.style };
  if (name === 'b' || name === 'strong') style.isBold = true;
  if (name === 'i' || name === 'em') style.isItalic = true;
  const isParagraph = PARAGRAPH_TAGS.has(name) || level !== undefined;
  if (isParagraph) endParagraph(blocks, scope);
  readNodes(children, blocks, { ...scope, style });
  if (isParagraph) endParagraph(blocks, scope);
}

function readNodes(nodes: readonly HtmlNode[], blocks: RichTextBlock[], scope: Scope): void {
  if (scope.depth > MAX_NESTING_DEPTH) {
    throw new UserFacingError('This text has too many layers of formatting to be shown.');
  }
  for (const node of nodes) {
    if ('attribs' in node) readElement(node, blocks, { ...scope, depth: scope.depth + 1 });
    if (node.type === ElementType.Text) {
      appendText(blocks, node.data.replace(/[^\S\u00a0]+/g, ' '), scope);
    }
  }
}

/** Reads headings, paragraphs, bold, italic, lists, quotes and tables. All other markup is dropped. */
export function parseRichText(html: string): RichTextBlock[] {
  const blocks: RichTextBlock[] = [];
  readNodes(parseDocument(html).children, blocks, {
    style: {},
    template: { kind: 'paragraph', runs: [] },
    isSingleBlock: false,
    isInCell: false,
    depth: 0,
  });
  return blocks.filter((block) => !('runs' in block) || trimRuns(block.runs).length > 0);
}
