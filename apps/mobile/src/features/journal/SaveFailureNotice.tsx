import { TrialLockedError } from '@tableside/core/commands';
import { UserFacingError } from '@tableside/core/errors';
import {
  Button,
  commonStyles,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Notice,
  Row,
} from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof TrialLockedError) return 'Your trial has ended. Unlock to save this text.';
  return 'Your last changes are not saved yet. Check the free space on this device.';
}

interface SaveFailureNoticeProps {
  error: unknown;
  actionLabel: string;
  onPress: () => void;
}

export function SaveFailureNotice(props: SaveFailureNoticeProps): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <Row>
        <View style={commonStyles.fill}>
          <Notice level="danger" message={describeFailure(props.error)} />
        </View>
        <Button isCompact label={props.actionLabel} onPress={props.onPress} />
      </Row>
    </MaxFontScaleContext>
  );
}
