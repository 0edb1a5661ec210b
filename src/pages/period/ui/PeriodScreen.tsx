import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useToday } from '../../../shared/services';
import { IconButton, QueryContent, Screen, SegmentedControl } from '../../../shared/ui';
import { periodLocales } from '../locales';
import { useCycleHistory } from '../model/periodQueries';
import { CalendarTab } from './calendar/CalendarTab';
import { PatternTab } from './pattern/PatternTab';
import { TodayTab } from './today/TodayTab';

const TABS = ['today', 'calendar', 'pattern'] as const;

export default function PeriodScreen({ navigation }: ScreenProps<'Period'>): ReactNode {
  const t = useTranslate(periodLocales);
  const today = useToday();
  const historyQuery = useCycleHistory(today);
  const [tab, setTab] = useState<(typeof TABS)[number]>('today');
  return (
    <Screen
      title={t('title')}
      layout="fullBleed"
      actions={
        <IconButton
          icon="settings-2"
          label={t('settings')}
          onPress={() => navigation.navigate('PeriodSettings')}
        />
      }
      subheader={
        <SegmentedControl
          role="tab"
          label={t('title')}
          values={TABS}
          selectedValue={tab}
          getLabel={value => t(`tab.${value}`)}
          onChange={setTab}
        />
      }
    >
      <QueryContent query={historyQuery}>
        {history => (
          <>
            {tab === 'today' && (
              <TodayTab history={history} onOpenCalendar={() => setTab('calendar')} />
            )}
            {tab === 'calendar' && <CalendarTab history={history} />}
            {tab === 'pattern' && <PatternTab today={today} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
