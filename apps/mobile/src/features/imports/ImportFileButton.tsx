import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactNode } from 'react';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { useFileImport } from './useFileImport.ts';

export function ImportFileButton(): ReactNode {
  const { isReading, importFiles } = useFileImport();
  return (
    <GuardedButton label="Import file" icon={FileInput} isBusy={isReading} onPress={importFiles} />
  );
}
