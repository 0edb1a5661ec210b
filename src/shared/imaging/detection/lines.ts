'worklet';

import type { EdgeMaps } from './edges';
import { computeCrossProduct, type Line } from './geometry';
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
/** sin 8°: lines closer in direction than this count as parallel. */
const MAX_PARALLEL_SINE = 0.14;
/** Applied once per more salient parallel line, so that stripes or text rows cannot fill the list. */
const PARALLEL_DISCOUNT = 0.9;

function selectMostSalient<Item extends { salience: number }>(
  items: Item[],
  count: number,
): Item[] {
  return items
    .slice()
    .sort((first, second) => second.salience - first.salience)
    .slice(0, count);
}

/** The offsets are computed inline because this is the innermost loop of merging. */
function findCollinearGroup(groups: SegmentGroup[], { start, end }: Segment): SegmentGroup | null {
  for (const group of groups) {
    const { origin, direction } = group.line;
    const startOffset = (start.y - origin.y) * direction.x - (start.x - origin.x) * direction.y;
    if (startOffset > MAX_MERGE_OFFSET_PX || startOffset < -MAX_MERGE_OFFSET_PX) continue;
    const endOffset = (end.y - origin.y) * direction.x - (end.x - origin.x) * direction.y;
    if (Math.abs(endOffset) <= MAX_MERGE_OFFSET_PX) return group;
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

/** `groups` must be in descending salience. */
function discountParallelGroups(groups: SegmentGroup[]): SegmentGroup[] {
  return groups.map(({ line, moments, salience }, groupIndex) => {
    let discount = 1;
    for (let otherIndex = 0; otherIndex < groupIndex; otherIndex++) {
      const sine = computeCrossProduct(line.direction, groups[otherIndex].line.direction);
      if (sine < MAX_PARALLEL_SINE && sine > -MAX_PARALLEL_SINE) discount *= PARALLEL_DISCOUNT;
    }
    return { line, moments, salience: salience * discount };
  });
}

/** Returns at most `lineCount` lines that may carry a side of the page. */
export function findLines(edges: EdgeMaps, lineCount: number): Line[] {
  const segments = [edges.luma].concat(edges.chroma).flatMap(findSegments);
  const groups = mergeCollinearSegments(selectMostSalient(segments, lineCount * SEGMENTS_PER_LINE));
  const discountedGroups = discountParallelGroups(selectMostSalient(groups, 2 * lineCount));
  return selectMostSalient(discountedGroups, lineCount).map(group => group.line);
}
