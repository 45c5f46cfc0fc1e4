import { UserFacingError } from '@tableside/core/errors';
import { parseStatblockText, type ImportRecord } from '@tableside/core/imports';
import { FormTextField } from '@tableside/ui/forms';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { FormSheet } from '../../components/FormSheet.tsx';
import type { BestiaryTarget } from './importRequest.tsx';
import { RecordRow } from './ImportRows.tsx';
import { SingleRecordReview } from './review/RecordReview.tsx';

/** Leaves room for the error below the input, also on a phone in landscape. */
const INPUT_HEIGHT_FRACTION = 0.2;

interface PasteValues {
  text: string;
}

function parseRecord(text: string): ImportRecord | UserFacingError {
  if (text.trim() === '') return new UserFacingError('Paste a statblock here first.');
  try {
    return { kind: 'monster', monster: parseStatblockText(text) };
  } catch (error) {
    if (error instanceof UserFacingError) return error;
    throw error;
  }
}

function StatblockPreview(): ReactNode {
  const text = useDeferredValue(useWatch<PasteValues, 'text'>({ name: 'text' }));
  const result = useMemo(() => parseRecord(text), [text]);
  return result instanceof UserFacingError ? null : <RecordRow record={result} />;
}

interface PasteStatblockSheetProps {
  bestiary: BestiaryTarget;
  onClose: () => void;
}

/** It stays open beneath the review, so that cancelling the review keeps the text. */
export function PasteStatblockSheet({ bestiary, onClose }: PasteStatblockSheetProps): ReactNode {
  const form = useForm<PasteValues>({ defaultValues: { text: '' } });
  const [record, setRecord] = useState<ImportRecord | null>(null);
  const inputHeight = useWindowDimensions().height * INPUT_HEIGHT_FRACTION;

  function startReview({ text }: PasteValues): void {
    const result = parseRecord(text);
    if (result instanceof UserFacingError) form.setError('text', { message: result.message });
    else setRecord(result);
  }

  return (
    <>
      <FormSheet
        form={form}
        title="Paste a statblock"
        subtitle="Free, and works offline"
        submitLabel="Review"
        onSubmit={startReview}
        onClose={onClose}
      >
        <FormTextField
          name="text"
          label="Statblock text"
          hint="D&D 2014, D&D 2024 or Pirate Borg"
          placeholder="Copy a monster from a PDF or a web page, from its name to its last action."
          multiline
          autoFocus
          autoCorrect={false}
          style={{ height: inputHeight }}
        />
        <StatblockPreview />
      </FormSheet>
      {record && (
        <SingleRecordReview
          record={record}
          bestiary={bestiary}
          onFinish={onClose}
          onCancel={() => setRecord(null)}
        />
      )}
    </>
  );
}
