const XP_BY_CHALLENGE: ReadonlyMap<string, number> = new Map([
  ['0', 10],
  ['1/8', 25],
  ['1/4', 50],
  ['1/2', 100],
  ['1', 200],
  ['2', 450],
  ['3', 700],
  ['4', 1100],
  ['5', 1800],
  ['6', 2300],
  ['7', 2900],
  ['8', 3900],
  ['9', 5000],
  ['10', 5900],
  ['11', 7200],
  ['12', 8400],
  ['13', 10_000],
  ['14', 11_500],
  ['15', 13_000],
  ['16', 15_000],
  ['17', 18_000],
  ['18', 20_000],
  ['19', 22_000],
  ['20', 25_000],
  ['21', 33_000],
  ['22', 41_000],
  ['23', 50_000],
  ['24', 62_000],
  ['25', 75_000],
  ['26', 90_000],
  ['27', 105_000],
  ['28', 120_000],
  ['29', 135_000],
  ['30', 155_000],
]);

/** Every challenge rating, in ascending order. */
export const DND5E_CHALLENGES: readonly string[] = [...XP_BY_CHALLENGE.keys()];

export function getChallengeXp(challenge: string): number {
  const xp = XP_BY_CHALLENGE.get(challenge);
  if (xp === undefined) throw new RangeError(`challenge "${challenge}" is not in DND5E_CHALLENGES`);
  return xp;
}

/** Returns the numeric value of `challenge`: 0.25 for "1/4". */
export function getChallengeValue(challenge: string): number {
  const [numerator, denominator = '1'] = challenge.split('/');
  return Number(numerator) / Number(denominator);
}

/** Returns the challenge rating whose numeric value is `value`, or undefined if there is none. */
export function findChallengeByValue(value: number): string | undefined {
  return DND5E_CHALLENGES.find((challenge) => getChallengeValue(challenge) === value);
}
