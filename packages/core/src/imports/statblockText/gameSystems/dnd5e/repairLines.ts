import { DND5E_FEATURE_SECTIONS } from '../../../../gameSystems/index.ts';

/** Matches the lines that a PDF or a web page prints around or inside a statblock. */
const PAGE_TEXT_PATTERN =
  /^(?:\d{1,3} )?System Reference Document\b|^Not for resale\b|^Legacy(?:$| This doesn)|^(?:Monster Tags|Habitat|Environment|Source):|, pg\. \d{1,3}$/;
/** A PDF can separate the first letter of a word in small capitals from the rest. */
const SPLIT_ABILITY_PATTERN = /\b(?:S tr|D ex|C on|I nt|W is|C ha)(?= ?\d)/gi;

export function isPageText(line: string): boolean {
  return PAGE_TEXT_PATTERN.test(line);
}

/** Finds the heading that `line` spells with spaced letters or in the singular. */
function findHeading(line: string): string | undefined {
  if (!/^[A-Z]/.test(line)) return undefined;
  const getKey = (text: string): string => text.toLowerCase().replace(/ |s$/g, '');
  const key = getKey(line);
  return DND5E_FEATURE_SECTIONS.find(({ title }) => getKey(title) === key)?.title;
}

export function repairLine(line: string): string {
  return (
    findHeading(line) ??
    line
      .replace(SPLIT_ABILITY_PATTERN, (ability) => ability.replace(' ', ''))
      // D&D Beyond prints some names as "Bite. (Bat Form Only)."
      .replace(/^([^.]{1,60})\. (\([^()]{1,80}\)\.)/, '$1 $2')
  );
}
