import { BackendError, hasErrorCode } from '@tableside/core/backendApi';
import { Button, Column, Notice, Row, Text, commonStyles } from '@tableside/ui/primitives';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { getFailureMessage } from '../account/backendQueries.ts';
import type { AiFailure } from './useAiRequest.ts';

interface FailureNoticeProps {
  failure: AiFailure;
  /** Offered in place of a retry if the request needs other input. */
  onEdit?: () => void;
}

export function FailureNotice({
  failure: { error, retryRequest },
  onEdit,
}: FailureNoticeProps): ReactNode {
  // After a lost response or a database failure, the request may have been answered and charged.
  const isRefunded =
    error instanceof BackendError && !hasErrorCode(error, 'unreachable', 'serverError');
  const needsOtherInput = hasErrorCode(
    error,
    'unreadableImage',
    'wrongSystem',
    'noMatchingRules',
    'noFittingEncounter',
  );

  return (
    <Column>
      <Notice level="danger" message={getFailureMessage(error)} />
      <Row wraps>
        <Text variant="caption" color="textMuted" style={[commonStyles.grow, commonStyles.shrink]}>
          {isRefunded ? 'No tokens were spent.' : 'Trying again never charges twice.'}
        </Text>
        {!needsOtherInput && (
          <Button isCompact label="Try again" icon={RotateCw} onPress={retryRequest} />
        )}
        {needsOtherInput && onEdit && (
          <Button isCompact label="Edit message" icon={Pencil} onPress={onEdit} />
        )}
      </Row>
    </Column>
  );
}
