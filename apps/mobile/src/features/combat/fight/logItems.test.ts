import { listLogItems } from './logItems.ts';

/** The first word of each text is its entry's kind. */
function listTexts(texts) {
  const entries = texts.map((text) => ({ kind: text.split(' ')[0], text }));
  return listLogItems(entries).map(({ text }) => text);
}

test('the latest round is listed first', () => {
  const texts = listTexts(['round 1', 'roll A', 'round 2', 'roll B']);

  expect(texts).toEqual(['round 2', 'roll B', 'round 1', 'roll A']);
});

test('a turn without events is omitted', () => {
  const texts = listTexts(['round 1', 'turn A', 'turn B', 'roll B', 'turn C']);

  expect(texts).toEqual(['round 1', 'turn B', 'roll B']);
});

test('a round without events is omitted', () => {
  expect(listTexts(['round 1', 'roll A', 'round 2', 'turn A'])).toEqual(['round 1', 'roll A']);
});
