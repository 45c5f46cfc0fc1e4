import { runInNewContext } from 'node:vm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyListPatch, diffList } from './listPatch.ts';

const list = fc.uniqueArray(fc.record({ id: fc.constantFrom(...'abcdef'), isRead: fc.boolean() }), {
  selector: ({ id }) => id,
});

test('applyListPatch turns any list into the target of diffList', () => {
  fc.assert(
    fc.property(list, list, (sent, target) => {
      const patch = diffList(structuredClone(sent), structuredClone(target));

      expect(patch ? applyListPatch(sent, patch) : sent).toEqual(target);
    }),
  );
});

test('diffList sends only the new item of a window that has moved', () => {
  const patch = diffList([{ id: 'a' }, { id: 'b' }], [{ id: 'b' }, { id: 'c' }]);

  expect(patch).toEqual({ dropCount: 1, keepCount: 1, items: [{ id: 'c' }] });
});

test('diffList returns null for equal items in an array from another realm', () => {
  const item = { id: 'a' };

  expect(diffList([item], runInNewContext('[item]', { item }))).toBeNull();
});
