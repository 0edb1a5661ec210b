import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ReminderPermissionNotice } from '../../../../features/schedule-reminders';
import { useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { Button, EmptyState, QueryContent, VirtualList } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import type { Alarm } from '../../model/alarm';
import { useAlarms } from '../../model/alarmQueries';
import { TimeTabScreen } from '../TimeTabScreen';
import { AlarmRow } from './AlarmRow';
import { IosLimitsNotice } from './IosLimitsNotice';
import { NextAlarmPanel } from './NextAlarmPanel';

const REFRESH_INTERVAL_MS = 10_000;

function AlarmList({ alarms }: { alarms: Alarm[] }): ReactNode {
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  return (
    <VirtualList
      items={alarms}
      getKey={({ id }) => id}
      renderItem={alarm => <AlarmRow alarm={alarm} now={now} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReminderPermissionNotice />
          <NextAlarmPanel alarms={alarms} now={now} />
        </View>
      }
      ListFooterComponent={Platform.OS === 'ios' ? <IosLimitsNotice /> : null}
    />
  );
}

export function AlarmsTab(): ReactNode {
  const t = useTranslate(timeLocales);
  const navigation = useAppNavigation();
  const query = useAlarms();
  const hasAlarms = query.data !== undefined && query.data.length > 0;
  const addAlarm = (): void => navigation.navigate('AlarmEditor');
  return (
    <TimeTabScreen
      tab="alarms"
      layout="fullBleed"
      footer={hasAlarms && <Button icon="plus" label={t('newAlarm')} onPress={addAlarm} />}
    >
      <QueryContent query={query}>
        {alarms =>
          hasAlarms ? (
            <AlarmList alarms={alarms} />
          ) : (
            <EmptyState icon="interface-essential-clock" message={t('noAlarms')} onAdd={addAlarm} />
          )
        }
      </QueryContent>
    </TimeTabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
