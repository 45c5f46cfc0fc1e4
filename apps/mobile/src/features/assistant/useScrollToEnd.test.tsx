import { renderHook } from '@testing-library/react-native';
import { useScrollToEnd } from './useScrollToEnd.ts';

const END_OFFSET = 1400;

/** Renders the hook for a ScrollView that has scrolled to each of `offsets` in turn. */
async function renderScrolledView(offsets) {
  const { result, rerender } = await renderHook(useScrollToEnd, { initialProps: 'first' });
  const scrollToEnd = jest.fn();
  result.current.ref.current = { scrollToEnd };
  for (const y of offsets) {
    result.current.onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: END_OFFSET + 600 },
        layoutMeasurement: { height: 600 },
      },
    });
  }
  return { scrollProps: result.current, rerender, scrollToEnd };
}

test('a view at its end stays there when its content grows', async () => {
  const { scrollProps, scrollToEnd } = await renderScrolledView([END_OFFSET]);

  scrollProps.onContentSizeChange();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a view that was scrolled back keeps its offset when its content grows', async () => {
  const { scrollProps, scrollToEnd } = await renderScrolledView([END_OFFSET, 200]);

  scrollProps.onContentSizeChange();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a new contentKey scrolls to the end after the view was scrolled back', async () => {
  const { rerender, scrollToEnd } = await renderScrolledView([END_OFFSET, 200]);

  await rerender('second');

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
