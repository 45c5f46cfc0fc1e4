import type { ReactNode } from 'react';
import { ScanButtons } from '../assistant/scan/ScanButtons.tsx';
import { ImportFileButton } from '../imports/ImportFileButton.tsx';
import { GenerateCharacterButton } from './GenerateCharacterButton.tsx';

/** The ways to add a character without typing it. The parent lays them out in a wrapping row. */
export function CharacterSourceButtons(): ReactNode {
  return (
    <>
      <GenerateCharacterButton />
      <ImportFileButton />
      <ScanButtons subjects={['character']} />
    </>
  );
}
