import { expect, test } from 'vitest';
import { createLinkSplitter, listInlineLinks, parseRichText } from './index.ts';

const splitLinkRuns = createLinkSplitter([
  { kind: 'condition', id: 'prone', name: 'Prone' },
  { kind: 'spell', id: 'light', name: 'Light' },
  { kind: 'spell', id: 'shield', name: 'Shield' },
  { kind: 'spell', id: 'shield-of-faith', name: 'Shield of Faith' },
  { kind: 'spell', id: 'hunters-mark', name: 'Hunter’s Mark' },
]);

test.each([
  ['a condition', 'or be knocked prone.', ['prone']],
  ['each spell in a list', '1st level (4 slots): light, shield', ['light', 'shield']],
  ['the longest name', '1/day each: shield of faith', ['shield-of-faith']],
  ['a spell that is cast', 'It casts light on its shield.', ['light']],
  ['a name before "spell"', 'as with the light spell', ['light']],
  ['either apostrophe', "under hunter's mark", ['hunters-mark']],
  ['no ordinary word', 'While in bright light, it drops its shield.', []],
])('splitLinkRuns links %s', (_description, text, expectedIds) => {
  expect(splitLinkRuns({ text }).flatMap((run) => run.link?.id ?? [])).toEqual(expectedIds);
});

test('listInlineLinks lists a repeated link once', () => {
  const blocks = parseRichText('<p>It falls prone.</p><ul><li>Prone, it casts light.</li></ul>');

  expect(listInlineLinks(blocks, splitLinkRuns).map(({ id }) => id)).toEqual(['prone', 'light']);
});
