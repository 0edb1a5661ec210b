import shuffle from 'lodash-es/shuffle';

/** A track is in the queue at most once. */
export interface Queue {
  /** In playing order. */
  trackIds: string[];
  /** The order to return to when shuffle is turned off. Null while it is off. */
  unshuffledIds: string[] | null;
}

export const EMPTY_QUEUE: Queue = { trackIds: [], unshuffledIds: null };

function mapOrders(
  { trackIds, unshuffledIds }: Queue,
  transform: (ids: string[]) => string[],
): Queue {
  return {
    trackIds: transform(trackIds),
    unshuffledIds: unshuffledIds && transform(unshuffledIds),
  };
}

/** `firstId` goes to the front, so that every other track plays after it. */
export function shuffleQueue({ trackIds, unshuffledIds }: Queue, firstId?: string): Queue {
  return {
    trackIds: [
      ...trackIds.filter(id => id === firstId),
      ...shuffle(trackIds.filter(id => id !== firstId)),
    ],
    unshuffledIds: unshuffledIds ?? trackIds,
  };
}

export function unshuffleQueue({ trackIds, unshuffledIds }: Queue): Queue {
  return { trackIds: unshuffledIds ?? trackIds, unshuffledIds: null };
}

export function removeFromQueue(queue: Queue, trackId: string): Queue {
  return mapOrders(queue, ids => ids.filter(id => id !== trackId));
}

/** Puts `trackId` after `previousId`, or at the end. A track that is already queued moves. */
export function insertIntoQueue(queue: Queue, trackId: string, previousId?: string): Queue {
  if (trackId === previousId) return queue;
  return mapOrders(removeFromQueue(queue, trackId), ids => {
    const index = previousId === undefined ? ids.length : ids.indexOf(previousId) + 1;
    return [...ids.slice(0, index), trackId, ...ids.slice(index)];
  });
}

export function moveInQueue(queue: Queue, trackId: string, offset: -1 | 1): Queue {
  const otherId = getAdjacentId(queue, trackId, offset);
  if (otherId === undefined) return queue;
  const swappedIds = new Map([
    [trackId, otherId],
    [otherId, trackId],
  ]);
  return { ...queue, trackIds: queue.trackIds.map(id => swappedIds.get(id) ?? id) };
}

/** Returns undefined beyond either end of the queue. */
export function getAdjacentId(
  { trackIds }: Queue,
  trackId: string,
  offset: -1 | 1,
): string | undefined {
  const index = trackIds.indexOf(trackId);
  return index === -1 ? undefined : trackIds[index + offset];
}
