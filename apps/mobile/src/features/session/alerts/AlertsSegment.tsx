import { listAlertPresets, type AlertPreset } from '@tableside/core/alerts';
import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, EmptyState, LoadingState, Section } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTopicQuery } from '../../../hooks/index.ts';
import { AlertComposerSheet } from './AlertComposerSheet.tsx';
import { AlertControls } from './AlertControls.tsx';
import { EditPresetSheet } from './EditPresetSheet.tsx';
import { PresetCard } from './PresetCard.tsx';

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '100%', padding: 4 },
  shortCell: { width: '50%' },
});

export function AlertsSegment(): ReactNode {
  const presets = useTopicQuery(['alerts'], ({ reader }) => listAlertPresets(reader));
  const { isWide, isShort } = useWindowLayout();
  const [isComposing, setIsComposing] = useState(false);
  const [editedPreset, setEditedPreset] = useState<AlertPreset | null>(null);
  if (!presets) return <LoadingState />;

  return (
    <View style={[commonStyles.fill, isWide && styles.panes]}>
      <View style={commonStyles.fill}>
        {presets.length === 0 ? (
          <EmptyState
            figure="ringing-bell"
            title="Give the table a jolt"
            message="An alert slides over whatever the players see."
          />
        ) : (
          <ScrollArea>
            <Section title="Presets">
              <View style={styles.grid}>
                {presets.map((preset) => (
                  <View key={preset.id} style={[styles.cell, isShort && styles.shortCell]}>
                    <PresetCard preset={preset} onEdit={() => setEditedPreset(preset)} />
                  </View>
                ))}
              </View>
            </Section>
          </ScrollArea>
        )}
      </View>
      <AlertControls onCompose={() => setIsComposing(true)} />
      {isComposing && <AlertComposerSheet onClose={() => setIsComposing(false)} />}
      {editedPreset && (
        <EditPresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
      )}
    </View>
  );
}
