import type { ImportRecord } from '@tableside/core/imports';
import { useToast } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import type { BestiaryTarget } from '../importRequest.tsx';
import { CharacterReview } from './CharacterReview.tsx';
import { MonsterReview } from './MonsterReview.tsx';
import type { ReviewOutcome, ReviewProps } from './reviewProps.ts';

interface RecordReviewProps extends ReviewProps {
  record: ImportRecord;
  bestiary: BestiaryTarget;
}

export function RecordReview({ record, bestiary, ...props }: RecordReviewProps): ReactNode {
  return record.kind === 'character' ? (
    <CharacterReview draft={record.character} {...props} />
  ) : (
    <MonsterReview draft={record.monster} bestiary={bestiary} {...props} />
  );
}

/** A review that no list accompanies. It reports its outcome in a toast. */
export function SingleRecordReview({ onFinish, ...props }: RecordReviewProps): ReactNode {
  const showToast = useToast();

  function finishReview(outcome: ReviewOutcome, name: string): void {
    showToast({ message: `${name} was ${outcome}` });
    onFinish(outcome, name);
  }

  return <RecordReview onFinish={finishReview} {...props} />;
}
