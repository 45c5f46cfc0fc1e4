export type ReviewOutcome = 'added' | 'updated' | 'skipped';

export interface ReviewProps {
  /** `name` is the record's name after the user's edits. */
  onFinish: (outcome: ReviewOutcome, name: string) => void;
  /** Called if the user leaves without a decision. */
  onCancel: () => void;
}
