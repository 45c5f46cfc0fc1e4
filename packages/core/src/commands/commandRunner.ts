import type { Database } from '../database/index.ts';
import type { Clock, RandomSource } from '../services/index.ts';
import type { ChangeBus, WrittenRecords } from './changeBus.ts';
import type { Command } from './command.ts';

export class TrialLockedError extends Error {
  override readonly name = 'TrialLockedError';

  constructor() {
    super('the trial has expired and the command does not set isAllowedWhenLocked');
  }
}

export type RunCommand = <Input, Result>(
  command: Command<Input, Result>,
  input: NoInfer<Input>,
) => Promise<Result>;

interface CommandRunnerOptions {
  database: Database;
  changeBus: ChangeBus;
  clock: Clock;
  random: RandomSource;
  isLocked: () => boolean;
}

interface CommandRun {
  written: WrittenRecords;
  isCommitted: boolean;
}

export function createCommandRunner(options: CommandRunnerOptions): RunCommand {
  const { database, changeBus, clock, random, isLocked } = options;
  let lastRun: CommandRun = { written: {}, isCommitted: false };

  return async (command, input) => {
    if (!command.isAllowedWhenLocked && isLocked()) throw new TrialLockedError();

    const written: WrittenRecords = {};
    const run: CommandRun = { written, isCommitted: false };
    const result = await database.runTransaction((transaction) => {
      const previouslyWritten = lastRun.isCommitted ? lastRun.written : {};
      lastRun = run;
      const context = { transaction, now: clock.now(), random, written, previouslyWritten };
      return command.execute(context, input);
    });
    run.isCommitted = true;
    await changeBus.publish(command.topics, written);
    return result;
  };
}
