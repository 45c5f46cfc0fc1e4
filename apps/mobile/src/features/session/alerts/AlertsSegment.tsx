import { listAlertPresets, type AlertPreset } from '@tableside/core/alerts';
import { createPlayerAlert } from '@tableside/core/sessionHost';
import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { DisplayScaleContext, LiveAlert, PHONE_ALERT_SCALE } from '@tableside/ui/playerView';
import {
  Button,
  Column,
  commonStyles,
  EmptyState,
  LoadingState,
  MaxFontScaleContext,
  Row,
  Section,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTopicQuery, useUnlockGuard, useWorkspace } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { AlertComposerSheet } from './AlertComposerSheet.tsx';
import { DismissAlertButton } from './DismissAlertButton.tsx';
import { EditPresetSheet } from './EditPresetSheet.tsx';
import { PresetCard } from './PresetCard.tsx';

// The footer does not scroll.
const MAX_FOOTER_FONT_SCALE = 1.2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '100%', padding: 4 },
  shortCell: { width: '50%' },
  wideCell: { width: '33.3%' },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
  wideFooter: { width: 434, alignSelf: 'center' },
});

function CurrentAlertSection(): ReactNode {
  const alert = useTableState((state) => state.alert);
  const { system } = useWorkspace();
  if (alert === null) return null;

  return (
    <Section title="Current alert">
      <DisplayScaleContext value={PHONE_ALERT_SCALE}>
        <LiveAlert alert={createPlayerAlert(alert)} system={system} />
      </DisplayScaleContext>
    </Section>
  );
}

export function AlertsSegment(): ReactNode {
  const presets = useTopicQuery(['alerts'], ({ reader }) => listAlertPresets(reader));
  const { isWide, isShort } = useWindowLayout();
  const guardUnlock = useUnlockGuard();
  const [isComposing, setIsComposing] = useState(false);
  const [editedPreset, setEditedPreset] = useState<AlertPreset | null>(null);
  if (!presets) return <LoadingState />;

  return (
    <>
      {presets.length === 0 ? (
        <EmptyState
          figure="ringing-bell"
          title="Give the table a jolt"
          message="An alert slides over whatever the players see. Save the ones you reuse as presets."
        />
      ) : (
        <ScrollArea>
          <Section title="Presets">
            <View style={styles.grid}>
              {presets.map((preset) => (
                <View
                  key={preset.id}
                  style={[styles.cell, isShort && styles.shortCell, isWide && styles.wideCell]}
                >
                  <PresetCard preset={preset} onEdit={() => setEditedPreset(preset)} />
                </View>
              ))}
            </View>
          </Section>
        </ScrollArea>
      )}
      <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
        <Column style={[styles.footer, isWide && styles.wideFooter]}>
          {/* A short window needs the height for the presets. The display bar shows the text. */}
          {!isShort && <CurrentAlertSection />}
          <Row>
            <DismissAlertButton />
            <Button
              label="New alert"
              variant="primary"
              icon={Plus}
              style={commonStyles.fill}
              onPress={() => guardUnlock(() => setIsComposing(true))}
            />
          </Row>
        </Column>
      </MaxFontScaleContext>
      {isComposing && <AlertComposerSheet onClose={() => setIsComposing(false)} />}
      {editedPreset && (
        <EditPresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
      )}
    </>
  );
}
