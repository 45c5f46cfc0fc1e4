import type {
  ConditionRules,
  DocumentEntry,
  EntryIcon,
  GeneratorEntry,
  TableEntry,
} from '@tableside/core/toolkit';
import { convertMarkupToHtml } from './markup.ts';

/** The id is derived from `kind` and `key`, which defaults to the name. */
type Source<Entry> = Omit<Entry, 'id'> & { key?: string };

export type EntrySource = Source<DocumentEntry> | Source<TableEntry> | Source<GeneratorEntry>;

export type ConditionSource = Omit<ConditionRules, 'id'>;

export interface ToolkitSource {
  entries: readonly EntrySource[];
  conditions: readonly ConditionSource[];
  defaultPinNames: readonly string[];
}

export interface PanelSource {
  name: string;
  summary: string;
  icon: EntryIcon;
  /** Search terms besides the headings, bold terms and row names of `markup`. */
  keywords?: string;
  markup: string;
}

/** Matches a heading, a bold term, or the first cell of a table row. */
const TERM_PATTERN = /^ *## .+|\*\*.+?\*\*|^ *\|[^|]+/gm;

function collectKeywords({ keywords = '', markup }: PanelSource): string {
  const terms = [keywords, ...(markup.match(TERM_PATTERN) ?? [])].join(' ');
  return [...new Set(terms.toLowerCase().match(/[a-z’]{2,}/g))].join(' ');
}

export function definePanels(topic: string, panels: readonly PanelSource[]): EntrySource[] {
  return panels.map((panel) => ({
    kind: 'panel',
    name: panel.name,
    summary: panel.summary,
    icon: panel.icon,
    facets: { Topic: [topic] },
    keywords: collectKeywords(panel),
    content: convertMarkupToHtml(panel.markup),
  }));
}

/** Returns an overview panel, then one entry for each condition. */
export function createConditionEntries(conditions: readonly ConditionSource[]): EntrySource[] {
  const rows = conditions.map(({ name, summary }) => `| ${name} | ${summary} |`);
  const overview: PanelSource = {
    name: 'Conditions',
    summary: `${conditions.length} conditions`,
    icon: 'activity',
    markup: ['| Condition | In short |', ...rows].join('\n'),
  };
  const entries = conditions.map<EntrySource>(({ name, summary, rules }) => ({
    kind: 'condition',
    name,
    summary,
    icon: 'activity',
    facets: { Topic: ['Conditions'] },
    keywords: '',
    content: convertMarkupToHtml(rules.map((rule) => `- ${rule}`).join('\n')),
  }));
  return [...definePanels('Conditions', [overview]), ...entries];
}
