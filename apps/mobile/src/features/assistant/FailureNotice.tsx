import { BackendError, hasErrorCode } from '@tableside/core/backendApi';
import { Button, Column, Notice, Row, Text, commonStyles } from '@tableside/ui/primitives';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { getFailureMessage } from '../account/backendErrors.ts';
import { useAiAccess } from './useAiAccess.tsx';
import type { AiFailure } from './useAiRequest.ts';

interface FailureNoticeProps {
  failure: AiFailure;
  /** Offered in place of a retry if the request needs other input. */
  onEdit?: () => void;
}

export function FailureNotice({
  failure: { request, error, retryRequest },
  onEdit,
}: FailureNoticeProps): ReactNode {
  const access = useAiAccess(request.mode);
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

  // The retry of a charged request is free, so it needs no balance.
  const handleRetry = isRefunded ? (): void => access.guardAction(retryRequest) : retryRequest;

  return (
    <Column>
      <Notice level="danger" message={getFailureMessage(error)} />
      <Row wraps>
        <Text variant="caption" color="textMuted" style={[commonStyles.grow, commonStyles.shrink]}>
          {isRefunded ? 'No tokens were spent.' : 'Trying again never charges twice.'}
        </Text>
        {!needsOtherInput && (
          <Button
            isCompact
            label="Try again"
            icon={RotateCw}
            disabled={access.isDisabled}
            onPress={handleRetry}
          />
        )}
        {needsOtherInput && onEdit && (
          <Button isCompact label="Edit message" icon={Pencil} onPress={onEdit} />
        )}
      </Row>
      {access.prompt}
    </Column>
  );
}
