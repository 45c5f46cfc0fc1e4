import { memoizeByReference } from '../memoize/index.ts';
import type { DrawnElement, Stroke, StrokePoint } from './elements.ts';
import { getSegmentLength, getVertexDistance } from './geometry.ts';

// These lengths are relative to a stroke's width.
const MIN_SEGMENT_LENGTH = 0.2;
const MAX_SEGMENT_LENGTH = 4;
const MAX_DEVIATION = 0.1;
const PRESSURE_SMOOTHING_LENGTH = 2;

/** Drops the samples of a resting pointer, and filters the jitter out of the pressure. */
function filterSamples({ points, width }: Stroke): StrokePoint[] {
  const samples: StrokePoint[] = [];
  for (const point of points) {
    const previous = samples[samples.length - 1] ?? point;
    const length = getSegmentLength(previous, point) / width;
    if (samples.length > 0 && length < MIN_SEGMENT_LENGTH) continue;

    const weight = Math.min(1, length / PRESSURE_SMOOTHING_LENGTH);
    const pressure = previous[2] + (point[2] - previous[2]) * weight;
    samples.push([point[0], point[1], Math.round(pressure * 100) / 100]);
  }
  return samples;
}

/** Returns whether the segment from `start` to `end` can replace the samples between them. */
function canSkipSamples(
  start: StrokePoint,
  skippedSamples: readonly StrokePoint[],
  end: StrokePoint,
  width: number,
): boolean {
  const segment = [start, end] as const;
  let pathLength = 0;
  let previous = start;
  for (const sample of skippedSamples) {
    if (getVertexDistance(sample, segment) > MAX_DEVIATION * width) return false;
    pathLength += getSegmentLength(previous, sample);
    previous = sample;
  }
  return pathLength + getSegmentLength(previous, end) <= MAX_SEGMENT_LENGTH * width;
}

/**
 * Returns the stroke as it is drawn and transmitted, with only the points that determine its shape.
 * It works in one pass, so a growing stroke changes only at its end.
 */
const simplifyStroke = memoizeByReference((stroke: Stroke): Stroke => {
  const { id, tool, color, width } = stroke;
  const samples = filterSamples(stroke);
  const points: StrokePoint[] = [];
  let skippedSamples: StrokePoint[] = [];

  samples.forEach((sample, index) => {
    const start = points[points.length - 1];
    const next = samples[index + 1];
    skippedSamples.push(sample);
    if (start && next && canSkipSamples(start, skippedSamples, next, width)) return;
    points.push(sample);
    skippedSamples = [];
  });
  return { type: 'stroke', id, tool, color, width, points };
});

export function simplifyElement(element: DrawnElement): DrawnElement {
  return element.type === 'stroke' ? simplifyStroke(element) : element;
}
