import type { Transaction } from '../database/index.ts';
import type { RandomSource } from '../services/index.ts';
import type { ChangeTopic, WrittenRecords } from './changeBus.ts';

export interface CommandContext {
  transaction: Transaction;
  now: number;
  random: RandomSource;
  /** What the command sets here is published with its topics. */
  written: WrittenRecords;
  /** What the command directly before this one has committed, and is therefore still current. */
  previouslyWritten: WrittenRecords;
}

/** A write to the user's database. It runs in one transaction. */
export interface Command<Input = void, Result = void> {
  topics: readonly ChangeTopic[];
  /** By default a command is refused after the trial has expired. */
  isAllowedWhenLocked?: boolean;
  execute(context: CommandContext, input: Input): Promise<Result>;
}

export function defineCommand<Input = void, Result = void>(
  command: Command<Input, Result>,
): Command<Input, Result> {
  return command;
}
