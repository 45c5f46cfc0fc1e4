import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScanButtons } from '../assistant/scan/ScanButtons.tsx';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { ImportFileButton } from '../imports/ImportFileButton.tsx';
import { AddCharacterSheet } from './AddCharacterSheet.tsx';
import { GenerateCharacterButton } from './GenerateCharacterButton.tsx';

/** One button for each way to add a character. The parent lays them out in a wrapping row. */
export function AddCharacterButtons(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <GuardedButton
        label="Add character"
        variant="primary"
        icon={Plus}
        onPress={() => setIsAdding(true)}
      />
      <GenerateCharacterButton />
      <ImportFileButton />
      <ScanButtons subjects={['character']} />
      {isAdding && <AddCharacterSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
