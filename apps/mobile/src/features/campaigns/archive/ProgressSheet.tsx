import type { ProgressListener } from '@tableside/core/archive';
import { getUserMessage, UserFacingError } from '@tableside/core/errors';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, Notice, Row, Text } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { useKeepAwake, useServices } from '../../../hooks/index.ts';

const DEFAULT_CAUSE = 'That did not work. Check the free space on this device, then try again.';

function LabelledProgress({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <>
      <Row>
        <Text color="textMuted" style={commonStyles.fill}>
          {label}
        </Text>
        <Text variant="numeral">{`${percent}%`}</Text>
      </Row>
      <ProgressBar label={label} percent={percent} />
    </>
  );
}

interface ProgressSheetProps<Result> {
  title: string;
  subtitle: string;
  progressLabel: string;
  /** Runs once, when the sheet opens. After Cancel, its `onProgress` throws. */
  runTask: (onProgress: ProgressListener) => Promise<Result>;
  onSuccess: (result: Result) => void;
  onClose: () => void;
}

/** Shows the progress of a long task, and its cause if it fails. */
export function ProgressSheet<Result>(props: ProgressSheetProps<Result>): ReactNode {
  const { title, subtitle, progressLabel, runTask, onSuccess, onClose } = props;
  const { errorReporter } = useServices();
  const [percent, setPercent] = useState(0);
  const isCancelledRef = useRef(false);

  function reportProgress(fraction: number): void {
    if (isCancelledRef.current) throw new Error('the task was cancelled');
    setPercent(Math.round(fraction * 100));
  }

  const { mutate, error } = useMutation({
    mutationFn: () => runTask(reportProgress),
    onSuccess: (result) => onSuccess(result),
    onError(taskError) {
      if (isCancelledRef.current) onClose();
      else if (!(taskError instanceof UserFacingError)) errorReporter.report(taskError);
    },
  });
  useEffect(() => mutate(), [mutate]);
  useKeepAwake(error === null);

  function closeOrCancel(): void {
    if (error) onClose();
    else isCancelledRef.current = true;
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button label={error ? 'OK' : 'Cancel'} style={commonStyles.fill} onPress={closeOrCancel} />
      }
      onClose={closeOrCancel}
    >
      {error ? (
        <>
          <Notice level="danger" message={getUserMessage(error, DEFAULT_CAUSE)} />
          <Text color="textMuted">Nothing on this device has changed.</Text>
        </>
      ) : (
        <LabelledProgress label={progressLabel} percent={percent} />
      )}
    </Sheet>
  );
}
