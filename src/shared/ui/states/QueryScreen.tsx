import type { ComponentProps, ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../i18n';
import { Screen } from '../layout/Screen';
import { MessageState } from './MessageState';
import { QueryContent } from './QueryContent';

interface QueryScreenProps<Data> {
  /** The title while the record is loading, missing or unreadable. */
  title: string;
  query: ComponentProps<typeof QueryContent<Data | null>>['query'];
  /** Renders the whole screen for the loaded record. */
  children: (data: Data) => ReactNode;
}

/** For a screen that shows one record, whose query gives null once that record is deleted. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const t = useTranslate(commonLocales);
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title} layout="fullBleed">
      <QueryContent query={query}>
        {() => <MessageState icon="interface-essential-file-error" message={t('recordMissing')} />}
      </QueryContent>
    </Screen>
  );
}
