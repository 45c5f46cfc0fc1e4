export type ReviewOutcome = 'added' | 'updated' | 'skipped';

export interface ReviewProps {
  onFinish: (outcome: ReviewOutcome) => void;
  /** Called if the user leaves without a decision. */
  onCancel: () => void;
}
