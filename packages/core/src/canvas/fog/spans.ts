/** Disjoint half-open ranges of columns, as ascending boundaries: start, end, start, end, … */
export type Spans = readonly number[];

function combineSpans(
  first: Spans,
  second: Spans,
  isIncluded: (isInFirst: boolean, isInSecond: boolean) => boolean,
): Spans {
  const result: number[] = [];
  let firstIndex = 0;
  let secondIndex = 0;

  while (firstIndex < first.length || secondIndex < second.length) {
    const column = Math.min(first[firstIndex] ?? Infinity, second[secondIndex] ?? Infinity);
    while (first[firstIndex] === column) firstIndex += 1;
    while (second[secondIndex] === column) secondIndex += 1;

    const wasIncluded = result.length % 2 === 1;
    if (isIncluded(firstIndex % 2 === 1, secondIndex % 2 === 1) !== wasIncluded) {
      result.push(column);
    }
  }
  return result;
}

export function uniteSpans(first: Spans, second: Spans): Spans {
  return combineSpans(first, second, (isInFirst, isInSecond) => isInFirst || isInSecond);
}

export function intersectSpans(first: Spans, second: Spans): Spans {
  return combineSpans(first, second, (isInFirst, isInSecond) => isInFirst && isInSecond);
}

export function subtractSpans(first: Spans, second: Spans): Spans {
  return combineSpans(first, second, (isInFirst, isInSecond) => isInFirst && !isInSecond);
}

function createSpan(start: number, end: number): Spans {
  return start < end ? [start, end] : [];
}

/** Removes the first and the last column of each range. */
export function shrinkSpans(spans: Spans): Spans {
  return listRanges(spans).flatMap(([start, end]) => createSpan(start + 1, end - 1));
}

export function listRanges(spans: Spans): [start: number, end: number][] {
  return spans.flatMap((start, index) =>
    index % 2 === 0 ? [[start, spans[index + 1] ?? start]] : [],
  );
}

/** Keeps the whole columns in ranges that have fractional boundaries. */
export function roundSpansInward(spans: Spans): Spans {
  return listRanges(spans).flatMap(([start, end]) => createSpan(Math.ceil(start), Math.floor(end)));
}
