/** Matches a line-end hyphen, written as "-\n" between its two word parts, that must be kept. */
const COMPOUND_WORD_PATTERN = /^(?:foot|half|self|two)-|-\n(?:based|foot|handed|level|undead)$/i;
/** A hyphen before a number is not a bullet but the minus of a wrapped "1d4 - 1". */
const BULLET_PATTERN = /^[*•]\s|^-\s(?!\d{1,4}(?:[\s)]|d\d|$))/;

export function normalizeCharacters(text: string): string {
  return (
    text
      // Expands fractions and ligatures. On whole text, normalize() is quadratic in combining marks.
      .replace(/[¼½⅛\ufb00-\ufb06]/g, (character) => character.normalize('NFKC'))
      .replace(/\0/g, '')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
      .replace(/\u00ad\n?|[\u200b\u200e\u200f\u2060\ufeff]/g, '')
      .replace(/-?\u2010+|[\u2012\u2212]|\u2013(?=\s?d?\d)/g, '-')
      .replace(/\u2044/g, '/')
  );
}

function stripMarkdown(line: string): string {
  return line
    .replace(/^[\s>#]+/, '')
    .replace(BULLET_PATTERN, '')
    .replace(/^[\s|:_-]{3,}$|^(?:\{\{|\}\}|```)\S*$/, '')
    .replace(/!?\[([^[\]]{0,100})\]\([^()\s]{1,300}\)/g, '$1')
    .replace(/(d\d{1,3}) ?\* ?(\d)/g, '$1 × $2')
    .replace(/\\?[*_]/g, '')
    .replace(/\||::|<br ?\/?>/g, ' ');
}

function replaceLookalikeDigits(token: string): string {
  return token.replace(/[lI]/g, '1').replace(/O/g, '0');
}

/** Repairs the digits that OCR reads as letters, where only a number can stand. */
function repairDigits(line: string): string {
  return line
    .replace(/\b[\dlIO]{1,4}(?:d[\dlIO]{1,3})?\b|\bd[\dlIO]{1,3}\b/g, (token) =>
      /\d|d/.test(token) ? replaceLookalikeDigits(token) : token,
    )
    .replace(/(?:\bDC |\bAC |\bHP |\+ ?|\(-)[lIO]{1,2}\b/g, replaceLookalikeDigits)
    .replace(/\((\d{1,2}) d(\d)/g, '($1d$2');
}

function joinHyphenatedWords(text: string): string {
  return text
    .replace(/(\d)-\n(?!to\b)(?=[a-z\d])/g, '$1-')
    .replace(/\b[A-Za-z]{1,30}-\n[a-z]{1,30}/g, (word) =>
      word.replace('-\n', COMPOUND_WORD_PATTERN.test(word) ? '-' : ''),
    );
}

/** Returns the non-empty lines of `text`, without the artefacts of PDFs, Markdown and OCR. */
export function normalizeLines(text: string): string[] {
  const lines = normalizeCharacters(text)
    .split('\n')
    .map((line) => repairDigits(stripMarkdown(line).replace(/\s+/g, ' ').trim()))
    .filter((line) => line !== '');
  return joinHyphenatedWords(lines.join('\n')).split('\n');
}
