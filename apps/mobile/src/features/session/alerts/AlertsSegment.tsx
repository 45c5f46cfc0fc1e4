import { listAlertPresets, type AlertPreset } from '@tableside/core/alerts';
import { createPlayerAlert } from '@tableside/core/sessionHost';
import { capitalizeText } from '@tableside/core/text';
import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import { DisplayScaleContext, LiveAlert, PHONE_ALERT_SCALE } from '@tableside/ui/playerView';
import {
  Button,
  Card,
  Column,
  commonStyles,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  Section,
  Text,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useErrorHandler,
  useTopicQuery,
  useUnlockGuard,
  useWorkspace,
} from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { AlertComposerSheet } from './AlertComposerSheet.tsx';
import { AlertPreview, formatAlertTimer } from './AlertPreview.tsx';
import { DismissAlertButton } from './DismissAlertButton.tsx';
import { EditPresetSheet } from './EditPresetSheet.tsx';
import { usePushAlert } from './usePushAlert.ts';

const WIDE_CARD_WIDTH = 410;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  wideCard: { width: WIDE_CARD_WIDTH },
  card: { padding: 8, gap: 8 },
  details: { flex: 1, paddingLeft: 6 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
  wideFooter: { width: WIDE_CARD_WIDTH + 2 * SCREEN_PADDING, alignSelf: 'flex-end' },
});

function PresetCard({ preset, onEdit }: { preset: AlertPreset; onEdit: () => void }): ReactNode {
  const { pushLabel, pushContent } = usePushAlert();
  const handleError = useErrorHandler();
  return (
    <Card style={styles.card}>
      <AlertPreview alert={preset} />
      <Row>
        <Text variant="caption" color="textMuted" style={styles.details}>
          {capitalizeText(preset.level)} · {formatAlertTimer(preset.dismissSeconds)}
        </Text>
        <IconButton
          label={`Edit: ${preset.text}`}
          icon={Pencil}
          variant="secondary"
          onPress={onEdit}
        />
        <Button
          isCompact
          label={pushLabel}
          aria-label={`${pushLabel}: ${preset.text}`}
          icon={Cast}
          style={commonStyles.shrink}
          onPress={() => void pushContent(preset).catch(handleError)}
        />
      </Row>
    </Card>
  );
}

export function AlertsSegment(): ReactNode {
  const presets = useTopicQuery(['alerts'], ({ reader }) => listAlertPresets(reader));
  const activeAlert = useTableState((state) => state.alert);
  const { system } = useWorkspace();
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
            <Column style={isWide && styles.grid}>
              {presets.map((preset) => (
                <View key={preset.id} style={isWide && styles.wideCard}>
                  <PresetCard preset={preset} onEdit={() => setEditedPreset(preset)} />
                </View>
              ))}
            </Column>
          </Section>
        </ScrollArea>
      )}
      <Column style={[styles.footer, isWide && styles.wideFooter]}>
        {/* A short window needs the height for the presets. The display bar shows the text. */}
        {activeAlert && !isShort && (
          <Section title="Current alert">
            <DisplayScaleContext value={PHONE_ALERT_SCALE}>
              <LiveAlert alert={createPlayerAlert(activeAlert)} system={system} />
            </DisplayScaleContext>
          </Section>
        )}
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
      {isComposing && <AlertComposerSheet onClose={() => setIsComposing(false)} />}
      {editedPreset && (
        <EditPresetSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
      )}
    </>
  );
}
