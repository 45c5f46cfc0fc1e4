import type { AlertContent } from '@tableside/core/alerts';
import {
  AlertCard,
  DisplayScaleContext,
  MAX_ALERT_FONT_SCALE,
  PHONE_ALERT_SCALE,
} from '@tableside/ui/playerView';
import { MaxFontScaleContext } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../../hooks/index.ts';

export function formatAlertTimer(dismissSeconds: number): string {
  return dismissSeconds === 0 ? 'Until dismissed' : `${dismissSeconds} s`;
}

export function AlertPreview({
  alert,
}: {
  alert: Omit<AlertContent, 'dismissSeconds'>;
}): ReactNode {
  const { system } = useWorkspace();
  return (
    <DisplayScaleContext value={PHONE_ALERT_SCALE}>
      <MaxFontScaleContext value={MAX_ALERT_FONT_SCALE}>
        <AlertCard alert={alert} system={system} />
      </MaxFontScaleContext>
    </DisplayScaleContext>
  );
}
