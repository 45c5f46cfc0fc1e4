import { useIsFocused } from '@react-navigation/native';
import { createPlayerAlert } from '@tableside/core/sessionHost';
import { useWindowLayout } from '@tableside/ui/layout';
import { DisplayScaleContext, LiveAlert, PHONE_ALERT_SCALE } from '@tableside/ui/playerView';
import { Column, commonStyles, MaxFontScaleContext, Row, Section } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../../hooks/index.ts';
import { GuardedButton } from '../../campaigns/records/GuardedButton.tsx';
import { DisplayPreview } from '../../displayBar/DisplayPreview.tsx';
import { usePreviewView, useTableState } from '../../displayBar/tableHooks.ts';
import { DismissAlertButton } from './DismissAlertButton.tsx';

// The controls do not scroll.
const MAX_CONTROLS_FONT_SCALE = 1.2;

const useStyles = createStyleHook(({ colors }) => ({
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  pane: { flex: 1, paddingRight: SCREEN_PADDING },
}));

function PreviewSection(): ReactNode {
  return (
    <Section title="What players see">
      <DisplayPreview view={usePreviewView()} />
    </Section>
  );
}

/** The current alert and the buttons: a footer below the presets, or a pane beside them. */
export function AlertControls({ onCompose }: { onCompose: () => void }): ReactNode {
  const styles = useStyles();
  const alert = useTableState((state) => state.alert);
  const { system } = useWorkspace();
  const { isWide, isShort } = useWindowLayout();
  const isFocused = useIsFocused();
  // A short window needs the height for the presets. The display bar shows the text.
  const hasAlertCard = alert !== null && !isWide && !isShort;

  return (
    <MaxFontScaleContext value={MAX_CONTROLS_FONT_SCALE}>
      <Column style={[isWide ? styles.pane : styles.footer, hasAlertCard && styles.divider]}>
        {/* An inactive tab stays mounted, and must not redraw the scene. */}
        {isWide && isFocused && <PreviewSection />}
        {hasAlertCard && (
          <Section title="Current alert">
            <DisplayScaleContext value={PHONE_ALERT_SCALE}>
              <LiveAlert alert={createPlayerAlert(alert)} system={system} />
            </DisplayScaleContext>
          </Section>
        )}
        <Row>
          <DismissAlertButton />
          <GuardedButton
            label="New alert"
            variant="primary"
            icon={Plus}
            style={commonStyles.fill}
            onPress={onCompose}
          />
        </Row>
      </Column>
    </MaxFontScaleContext>
  );
}
