import type { LogEntry } from '@tableside/core/combat';

type LogItem = LogEntry & { id: string };

function isEvent(entry: LogEntry | undefined): boolean {
  return entry !== undefined && !['start', 'round', 'turn'].includes(entry.kind);
}

/** Lists the latest round first, each in its own order. Turns and rounds without events are omitted. */
export function listLogItems(entries: readonly LogEntry[]): LogItem[] {
  const rounds: LogItem[][] = [[]];
  for (const [index, entry] of entries.entries()) {
    if (entry.kind === 'round') rounds.unshift([]);
    if (entry.kind === 'turn' && !isEvent(entries[index + 1])) continue;
    rounds[0]?.push({ ...entry, id: String(index) });
  }
  return rounds.filter((items) => items.some(isEvent)).flat();
}
