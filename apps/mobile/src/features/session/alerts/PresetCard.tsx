import type { AlertPreset } from '@tableside/core/alerts';
import { capitalizeText } from '@tableside/core/text';
import { MAX_ALERT_FONT_SCALE } from '@tableside/ui/playerView';
import {
  Button,
  Card,
  commonStyles,
  IconButton,
  MaxFontScaleContext,
  Row,
  Text,
} from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorHandler } from '../../../hooks/index.ts';
import { useAccessStatus } from '../../unlock/accessStatus.ts';
import { AlertPreview, formatAlertTimer } from './AlertPreview.tsx';
import { usePushAlert } from './usePushAlert.ts';

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', padding: 8, gap: 8 },
  controls: { justifyContent: 'flex-end' },
  details: { flexGrow: 1, paddingLeft: 6 },
});

export function PresetCard({
  preset,
  onEdit,
}: {
  preset: AlertPreset;
  onEdit: () => void;
}): ReactNode {
  const { pushLabel, pushContent } = usePushAlert();
  const handleError = useErrorHandler();
  const isLocked = useAccessStatus().kind === 'expired';
  return (
    <Card style={styles.card}>
      <AlertPreview alert={preset} />
      <MaxFontScaleContext value={MAX_ALERT_FONT_SCALE}>
        <Row wraps style={styles.controls}>
          <Text variant="caption" color="textMuted" style={styles.details}>
            {capitalizeText(preset.level)} · {formatAlertTimer(preset.dismissSeconds)}
          </Text>
          <Row style={commonStyles.shrink}>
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
              icon={isLocked ? Lock : Cast}
              style={commonStyles.shrink}
              onPress={() => void pushContent(preset).catch(handleError)}
            />
          </Row>
        </Row>
      </MaxFontScaleContext>
    </Card>
  );
}
