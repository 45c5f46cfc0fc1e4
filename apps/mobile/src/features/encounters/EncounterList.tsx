import type { Encounter } from '@tableside/core/encounters';
import {
  Button,
  EmptyState,
  LoadingState,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '../../components/ItemList.tsx';
import { useUnlockGuard } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { EncounterCard, useEncounterCardHeight } from './EncounterCard.tsx';
import { EncounterMenuSheet } from './EncounterMenuSheet.tsx';
import { useEncounters } from './useEncounters.ts';

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: 560, alignSelf: 'center', padding: SCREEN_PADDING },
});

interface EncounterListProps {
  columnCount?: number;
  /** Called when an action opens another screen. */
  onLeave?: () => void;
}

export function EncounterList({ columnCount, onLeave }: EncounterListProps): ReactNode {
  const encounters = useEncounters();
  const navigation = useAppNavigation();
  const guardEditor = useUnlockGuard();
  const cardHeight = useEncounterCardHeight();
  const [menu, setMenu] = useState<{ encounter: Encounter; name: string } | null>(null);
  if (encounters === undefined) return <LoadingState />;

  function openBuilder(encounterId?: string): void {
    onLeave?.();
    navigation.navigate('EncounterBuilder', { encounterId });
  }

  const isEmpty = encounters.length === 0;
  const createButton = (
    <Button
      label="New encounter"
      variant={isEmpty ? 'primary' : 'secondary'}
      icon={Plus}
      onPress={() => guardEditor(() => openBuilder())}
    />
  );
  if (isEmpty) {
    return (
      <EmptyState
        figure="dungeon-gate"
        title="No encounters yet"
        message="Assemble a fight ahead of time and see how hard it will be."
      >
        {createButton}
      </EmptyState>
    );
  }

  return (
    <>
      <ItemList
        items={encounters}
        columnCount={columnCount}
        estimatedItemHeight={cardHeight}
        renderItem={(encounter) => (
          <EncounterCard
            encounter={encounter}
            onOpen={() => openBuilder(encounter.id)}
            onOpenMenu={(name) => setMenu({ encounter, name })}
            onRun={onLeave}
          />
        )}
      />
      <View style={styles.footer}>
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{createButton}</MaxFontScaleContext>
      </View>
      {menu && <EncounterMenuSheet {...menu} onClose={() => setMenu(null)} />}
    </>
  );
}
