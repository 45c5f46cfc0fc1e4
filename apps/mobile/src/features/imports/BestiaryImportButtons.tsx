import { useState, type ReactNode } from 'react';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import type { BestiaryTarget } from './importRequest.tsx';
import { PasteStatblockSheet } from './PasteStatblockSheet.tsx';
import { useFileImport } from './useFileImport.ts';

/** The labels are short, so that both share a row with "New" at a width of 360 pt. */
export function BestiaryImportButtons(bestiary: BestiaryTarget): ReactNode {
  const { isReading, importFiles } = useFileImport(bestiary);
  const [isPasting, setIsPasting] = useState(false);

  return (
    <>
      <GuardedButton
        label="Import"
        aria-label="Import file"
        isBusy={isReading}
        onPress={importFiles}
      />
      <GuardedButton
        label="Paste"
        aria-label="Paste a statblock"
        onPress={() => setIsPasting(true)}
      />
      {isPasting && <PasteStatblockSheet bestiary={bestiary} onClose={() => setIsPasting(false)} />}
    </>
  );
}
