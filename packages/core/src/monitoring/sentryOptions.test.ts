import { expect, test } from 'vitest';
import { SENTRY_PRIVACY_OPTIONS } from './sentryOptions.ts';

function scrubFrames(value, frames) {
  const event = { exception: { values: [{ type: 'Error', value, stacktrace: { frames } }] } };
  return SENTRY_PRIVACY_OPTIONS.beforeSend(event).exception.values[0].stacktrace.frames;
}

test('a frame loses its local variables', () => {
  const frame = { filename: 'npcs.ts', function: 'addNpc', lineno: 7, vars: { name: 'Traitor' } };

  expect(scrubFrames('', [frame])).toEqual([
    { filename: 'npcs.ts', function: 'addNpc', lineno: 7 },
  ]);
});

test.each([
  ['params: meet at the docks', { filename: 'the docks' }],
  ['params: meet at pier 9:05:30', { filename: 'app:///pier 9', lineno: 5, colno: 30 }],
])('the frame that Sentry parses from the message "%s" is dropped', (message, frame) => {
  expect(scrubFrames(message, [frame])).toEqual([]);
});

test('an event without an error is dropped', () => {
  expect(SENTRY_PRIVACY_OPTIONS.beforeSend({ message: 'Opened the journal' })).toBeNull();
});
