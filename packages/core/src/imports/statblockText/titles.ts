const MINOR_WORDS = 'a|an|and|at|by|for|from|in|into|of|on|or|the|to|with|&';
const MINOR_WORD_PATTERN = new RegExp(`^(?:${MINOR_WORDS})$`);
const CAPITALIZED_WORD = "[A-ZÀ-Þ][A-Za-zÀ-ÿ'’/-]{0,30}";

/** Matches a feature name in title case, such as "Fire Breath (Recharge 5-6)". */
export const TITLE_PATTERN = new RegExp(
  `${CAPITALIZED_WORD}(?:,? (?:(?:${MINOR_WORDS}) ){0,2}${CAPITALIZED_WORD}){0,5}(?: \\([^()]{1,80}\\))?`,
);

/** Converts a name that is printed in capitals to title case, and returns any other unchanged. */
export function normalizeNameCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/[^\s(/-]+/g, (word, offset: number) =>
      offset > 0 && MINOR_WORD_PATTERN.test(word) ? word : capitalizeWord(word),
    );
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}
