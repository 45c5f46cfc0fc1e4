import { zodResolver } from '@hookform/resolvers/zod';
import { clamp } from '@tableside/core/math';
import { formatCount } from '@tableside/core/text';
import {
  formatRowRange,
  formatTableText,
  saveCustomTable,
  tableFormSchema,
  tableTextSchema,
  type ParsedTable,
  type TableEntry,
} from '@tableside/core/toolkit';
import { FormTextField } from '@tableside/ui/forms';
import { useToast } from '@tableside/ui/layout';
import { Column, Notice, Text } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore } from '../../../hooks/index.ts';
import { useToolkitStore } from '../toolkitContext.tsx';

const PREVIEW_ROW_COUNT = 3;
const PLACEHOLDER = '1-3 A lost pilgrim\n4-5 Fresh wolf tracks\n6 The dragon';
const MAX_RESULTS_HEIGHT = 190;
/** The window height that the rest of the sheet needs. */
const RESERVED_HEIGHT = 330;
const MIN_RESULTS_HEIGHT = 60;

function TablePreview({ text }: { text: string }): ReactNode {
  const parsed = useMemo(() => tableTextSchema.safeParse(text).data, [text]);
  if (parsed === undefined) return null;

  const { dice, rows } = parsed.table;
  const headingNote = parsed.heading === '' ? '' : ` “${parsed.heading}” is read as a heading.`;
  return (
    <Column gap={4}>
      <Notice
        level="success"
        icon={Dices}
        message={`A ${dice} table with ${formatCount(rows.length, 'result')}.${headingNote}`}
      />
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <Text key={row.min} variant="caption" color="textMuted" numberOfLines={1}>
          {`On ${formatRowRange(row)}: ${row.text}`}
        </Text>
      ))}
    </Column>
  );
}

interface TableFormSheetProps {
  /** The table to edit. Without it, the form adds one. */
  entry?: TableEntry;
  onSaved?: (tableId: string) => void;
  onClose: () => void;
}

export function TableFormSheet({ entry, onSaved, onClose }: TableFormSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(tableFormSchema),
    defaultValues: {
      name: entry?.name ?? '',
      results: entry ? formatTableText(entry.content) : '',
    },
  });
  const { height: windowHeight } = useWindowDimensions();
  const height = clamp(windowHeight - RESERVED_HEIGHT, MIN_RESULTS_HEIGHT, MAX_RESULTS_HEIGHT);
  const previewText = useDeferredValue(form.watch('results'));

  /** The error is below the field, where the keyboard hides it. */
  function reportResultsError(): void {
    const message = tableTextSchema.safeParse(form.getValues('results')).error?.issues[0]?.message;
    if (message && Keyboard.isVisible()) showToast({ message, isError: true });
  }

  async function saveTable({
    name,
    results,
  }: {
    name: string;
    results: ParsedTable;
  }): Promise<void> {
    const input = { campaignId, tableId: entry?.id, name, content: results.table };
    const tableId = await runCommand(saveCustomTable, input);
    onClose();
    onSaved?.(tableId);
  }

  return (
    <FormSheet
      title={entry ? 'Edit table' : 'New table'}
      form={form}
      submitLabel="Save table"
      onSubmit={saveTable}
      onInvalid={reportResultsError}
      onClose={onClose}
    >
      <FormTextField name="name" label="Name" autoCapitalize="sentences" />
      <FormTextField
        multiline
        name="results"
        label="Results"
        hint="Type or paste one on each line. Numbers, ranges and bullets are optional."
        placeholder={PLACEHOLDER}
        style={{ height, minHeight: height }}
      />
      <TablePreview text={previewText} />
    </FormSheet>
  );
}

/** Mounts the form of `editedTable` outside the detail pane, which a rotation can unmount. */
export function TableEditorHost(): ReactNode {
  const store = useToolkitStore();
  const entry = useStore(store, (state) => state.editedTable);
  return (
    entry && <TableFormSheet entry={entry} onClose={() => store.setState({ editedTable: null })} />
  );
}
