import { generateId } from '../../../shared/lib';
import type { RouteTarget } from '../../../shared/navigation';
import type { Letter } from './letter';

export function getLetterRoute({ id, state }: Letter): RouteTarget {
  return { name: state === 'draft' ? 'LetterCompose' : 'LetterReader', params: { letterId: id } };
}

export function buildNewLetterRoute(correspondentId?: string): RouteTarget {
  return { name: 'LetterCompose', params: { letterId: generateId(), correspondentId } };
}
