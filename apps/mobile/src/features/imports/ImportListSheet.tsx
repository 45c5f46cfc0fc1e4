import { formatCount } from '@tableside/core/text';
import { Sheet } from '@tableside/ui/layout';
import { Button, Column, commonStyles, Section } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import type { ImportRequest } from './importRequest.tsx';
import { RecordRow, RefusalRow } from './ImportRows.tsx';
import { RecordReview } from './review/RecordReview.tsx';
import type { ReviewOutcome } from './review/reviewProps.ts';

export function ImportListSheet({
  items,
  bestiary,
  onClose,
}: ImportRequest & { onClose: () => void }): ReactNode {
  const records = items.filter((item) => item.status === 'read').map(({ record }) => record);
  const refusals = items.filter((item) => item.status === 'refused');
  const [outcomes, setOutcomes] = useState<Record<number, ReviewOutcome>>({});
  const [reviewIndex, setReviewIndex] = useState<number>();
  const pendingIndexes = [...records.keys()].filter((index) => !outcomes[index]);
  const savedCount = Object.values(outcomes).filter((outcome) => outcome !== 'skipped').length;
  const reviewedRecord = reviewIndex === undefined ? undefined : records[reviewIndex];

  function finishReview(outcome: ReviewOutcome): void {
    if (reviewIndex === undefined) return;
    setOutcomes({ ...outcomes, [reviewIndex]: outcome });
    setReviewIndex(pendingIndexes.find((index) => index > reviewIndex));
  }

  const mainAction =
    pendingIndexes.length > 0
      ? {
          label: `Review ${formatCount(pendingIndexes.length, 'file')}`,
          onPress: () => setReviewIndex(pendingIndexes[0]),
        }
      : { label: 'Done', onPress: onClose };

  return (
    <>
      <Sheet
        title="Import files"
        subtitle={`${savedCount} of ${items.length} imported`}
        footer={<Button variant="primary" style={commonStyles.fill} {...mainAction} />}
        onClose={onClose}
      >
        <Column gap={6}>
          {records.map((record, index) => (
            <RecordRow
              key={index}
              record={record}
              outcome={outcomes[index]}
              onReview={() => setReviewIndex(index)}
            />
          ))}
        </Column>
        {refusals.length > 0 && (
          <Section title="Can’t be imported">
            {refusals.map((refusal, index) => (
              <RefusalRow key={index} {...refusal} />
            ))}
          </Section>
        )}
      </Sheet>
      {reviewedRecord && (
        <RecordReview
          key={reviewIndex}
          record={reviewedRecord}
          bestiary={{ systemId: bestiary.systemId }}
          onFinish={finishReview}
          onCancel={() => setReviewIndex(undefined)}
        />
      )}
    </>
  );
}
