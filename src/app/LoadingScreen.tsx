import type { ReactNode } from 'react';
import { LoadingState, Screen } from '../shared/ui';

export function LoadingScreen(): ReactNode {
  return (
    <Screen layout="fullBleed">
      <LoadingState />
    </Screen>
  );
}
