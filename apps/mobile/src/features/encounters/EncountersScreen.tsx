import { Screen } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { EncounterList } from './EncounterList.tsx';

const MIN_CARD_WIDTH = 380;

export function EncountersScreen({ navigation }: RootScreenProps<'Encounters'>): ReactNode {
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  return (
    <Screen title="Encounters" onBack={navigation.goBack}>
      <EncounterList columnCount={columnCount} />
    </Screen>
  );
}
