// eslint-disable-next-line no-restricted-imports -- This component is the replacement.
import { Suspense, useEffect, useReducer, type ReactNode } from 'react';

const RETRY_INTERVAL_MS = 30;

function RetryTimer({ onTick }: { onTick: () => void }): ReactNode {
  useEffect(() => {
    const interval = setInterval(onTick, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [onTick]);
  return null;
}

interface LoadingBoundaryProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/**
 * A `Suspense` that retries `children` at normal priority. React's own retry is restarted by every
 * other update, so a render that takes longer than the interval of a running timer would never end.
 */
export function LoadingBoundary({ fallback, children }: LoadingBoundaryProps): ReactNode {
  const [, retryRender] = useReducer((attemptCount: number) => attemptCount + 1, 0);
  return (
    <Suspense
      fallback={
        <>
          {fallback}
          <RetryTimer onTick={retryRender} />
        </>
      }
    >
      {children}
    </Suspense>
  );
}
