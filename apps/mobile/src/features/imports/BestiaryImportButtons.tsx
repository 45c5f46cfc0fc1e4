import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { ImportFileButton } from './ImportFileButton.tsx';
import type { BestiaryTarget } from './importRequest.tsx';
import { PasteStatblockSheet } from './PasteStatblockSheet.tsx';

export function BestiaryImportButtons(bestiary: BestiaryTarget): ReactNode {
  const [isPasting, setIsPasting] = useState(false);

  return (
    <>
      <ImportFileButton bestiary={bestiary} />
      <GuardedButton
        label="Paste a statblock"
        icon={ClipboardPaste}
        onPress={() => setIsPasting(true)}
      />
      {isPasting && <PasteStatblockSheet bestiary={bestiary} onClose={() => setIsPasting(false)} />}
    </>
  );
}
