import { createRequiredContext } from '../../hooks/index.ts';

/** Runs while the database is closed, and resolves to the message that the user sees afterwards. */
export type ReopenTask = () => Promise<string>;

export interface ReopenOutcome {
  message: string;
  isError: boolean;
}

interface ReopenControl {
  /** Closes every screen and the `AppCore`, runs `task`, and opens them again. */
  reopenApp: (task?: ReopenTask) => void;
  /** The outcome of the task that ran before the app was last opened. */
  outcome: ReopenOutcome | null;
}

export const [ReopenContext, useReopenControl] =
  createRequiredContext<ReopenControl>('ReopenContext');
