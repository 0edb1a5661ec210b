import type { Clock } from '../shared/services';

export const clock: Clock = { getTime: () => Date.now() };
