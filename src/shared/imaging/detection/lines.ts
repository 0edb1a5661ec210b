'worklet';

import type { EdgeMaps } from './edges';
import { computeCrossProduct, type Line } from '../geometry';
import { addMoments, fitLine, type Moments } from './moments';
import { findSegments, type Segment } from './segments';

interface SegmentGroup {
  line: Line;
  moments: Moments;
  salience: number;
}

/** Bounds the quadratic cost of merging on a textured background. */
const SEGMENTS_PER_LINE = 6;
/** Absorbs a slight curl, and keeps the edges of two stacked sheets apart. */
const MAX_MERGE_OFFSET_PX = 1.8;
/** sin 9°: a short segment that merely crosses a line would tilt its fit. */
const MAX_MERGE_SINE = 0.16;
/** Lines in the same or an adjacent bin count as parallel. */
const DIRECTION_BIN_COUNT = 20;
/** The share of a selection that one direction fills before its salience is discounted to 1 / e. */
const PARALLEL_SHARE = 0.33;

/**
 * Returns the `count` most salient items. Each is discounted by the number of more salient parallel
 * ones, so that stripes or rows of text cannot fill the selection.
 */
function selectSalient<Item extends SegmentGroup>(items: Item[], count: number): Item[] {
  const parallelCounts = new Uint16Array(DIRECTION_BIN_COUNT);
  const sortedItems = items.slice().sort((first, second) => second.salience - first.salience);
  const priorities = sortedItems.map(({ line: { direction }, salience }) => {
    const bin = Math.floor(
      (Math.atan2(direction.y, direction.x) / Math.PI + 2) * DIRECTION_BIN_COUNT,
    );
    const parallelCount = parallelCounts[bin % DIRECTION_BIN_COUNT];
    for (let shift = -1; shift <= 1; shift++) parallelCounts[(bin + shift) % DIRECTION_BIN_COUNT]++;
    return Math.log(salience) - (parallelCount / (PARALLEL_SHARE * count)) ** 2;
  });
  const minPriority = new Float64Array(priorities).sort()[Math.max(items.length - count, 0)];
  return sortedItems.filter((_, index) => priorities[index] >= minPriority).slice(0, count);
}

/** The offsets are computed inline because this is the innermost loop of merging. */
function findCollinearGroup(
  groups: SegmentGroup[],
  { line, start, end }: Segment,
): SegmentGroup | null {
  for (const group of groups) {
    const { origin, direction } = group.line;
    const startOffset = (start.y - origin.y) * direction.x - (start.x - origin.x) * direction.y;
    if (startOffset > MAX_MERGE_OFFSET_PX || startOffset < -MAX_MERGE_OFFSET_PX) continue;
    const endOffset = (end.y - origin.y) * direction.x - (end.x - origin.x) * direction.y;
    if (Math.abs(endOffset) > MAX_MERGE_OFFSET_PX) continue;
    if (Math.abs(computeCrossProduct(direction, line.direction)) <= MAX_MERGE_SINE) return group;
  }
  return null;
}

/** `segments` must be in descending salience, so that the reliable ones set each direction. */
function mergeCollinearSegments(segments: Segment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  for (const segment of segments) {
    const group = findCollinearGroup(groups, segment);
    if (group) {
      group.moments = addMoments(group.moments, segment.moments);
      group.line = fitLine(group.moments);
      group.salience += segment.salience;
    } else {
      groups.push({ line: segment.line, moments: segment.moments, salience: segment.salience });
    }
  }
  return groups;
}

/** Returns at most `lineCount` lines that may carry a side of the page, most salient first. */
export function findLines(edges: EdgeMaps, lineCount: number): Line[] {
  const segments = [edges.luma].concat(edges.chroma).flatMap(findSegments);
  const groups = mergeCollinearSegments(selectSalient(segments, lineCount * SEGMENTS_PER_LINE));
  return selectSalient(groups, lineCount).map(group => group.line);
}
