import { useMemo } from 'react';
import type { Separators } from '../../../shared/numbers';
import { useServices } from '../../../shared/services';

export function useSeparators(): Separators {
  const { region } = useServices();
  // On a phone, `getSettings` makes several native calls.
  return useMemo(() => region.getSettings(), [region]);
}
