import type { RollDie } from '../random/index.ts';

export interface Denomination {
  /** The unit as it is printed, such as "gp". */
  unit: string;
  /** The lowercase spellings that are accepted for it. */
  aliases: readonly string[];
  /** Its value in the smallest denomination. */
  amount: number;
  /** Totals and shares are stated in the common denominations. */
  isCommon: boolean;
}

export interface Currency {
  /** In descending order of `amount`. */
  denominations: readonly Denomination[];
  /** The unit of a value that is only a number. */
  defaultUnit: string;
}

export interface OverviewStat {
  label: string;
  value: string;
}

export interface CharacterOverview {
  keyStats: OverviewStat[];
  modifierTitle: string;
  modifiers: OverviewStat[];
}

export interface RestingCharacter<Sheet> {
  sheet: Sheet;
  hp: number;
  conditions: readonly string[];
}

export interface RestResult<Sheet> {
  healingAmount: number;
  sheet: Sheet;
  /** Tells the GM how the result came about. */
  explanation: string;
}

export interface Rest<Sheet> {
  name: string;
  duration: 'short' | 'long';
  description: string;
  getResult(character: RestingCharacter<Sheet>, rollDie: RollDie): RestResult<Sheet>;
}

/** What the Party and Loot segments need from a game system. */
export interface PartyRules<Sheet> {
  currency: Currency;
  rests: readonly Rest<Sheet>[];
  getOverview(sheet: Sheet): CharacterOverview;
}
