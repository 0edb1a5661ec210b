import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { Button } from '../controls/Button';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';

export function LoadErrorState({ onRetry }: { onRetry?: () => void }): ReactNode {
  const t = useTranslate(commonLocales);
  return (
    <MessageState icon="interface-essential-alert-triangle-1" message={t('loadFailed')}>
      {onRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
    </MessageState>
  );
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its loading or failed state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}
