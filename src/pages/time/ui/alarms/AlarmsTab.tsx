import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { formatTimeUntil } from '../../../../entities/reminder';
import { ReminderPermissionNotice } from '../../../../features/schedule-reminders';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import {
  Button,
  EmptyState,
  Icon,
  Notice,
  Panel,
  QueryContent,
  Text,
  useConfirm,
} from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { getNextRingTime, type Alarm } from '../../model/alarm';
import { useAlarms } from '../../model/alarmQueries';
import { TimeTabScreen } from '../TimeTabScreen';
import { AlarmRow } from './AlarmRow';

const REFRESH_INTERVAL_MS = 10_000;

function NextAlarmPanel({ ringTime, now }: { ringTime: number; now: number }): ReactNode {
  const t = useTranslate(timeLocales);
  const { formatDate, formatTime } = useFormatter();
  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.panelText}>
        <Text variant="sectionLabel" color="secondaryText">
          {t('nextAlarm')}
        </Text>
        <Text variant="heading">{formatTimeUntil(ringTime, now)}</Text>
        <Text variant="metadata" color="secondaryText">
          {`${formatDate(ringTime, 'weekday')} · ${formatTime(ringTime)}`}
        </Text>
      </View>
      <Icon name="interface-essential-clock" size={48} />
    </Panel>
  );
}

function IosLimitsNotice(): ReactNode {
  const t = useTranslate(timeLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const details = {
    title: t('iosLimitsTitle'),
    message: t('iosLimits'),
    confirmLabel: tCommon('ok'),
    cancelLabel: null,
  };
  return (
    <Notice
      message={t('iosLimitsSummary')}
      action={{ label: t('learnMore'), onPress: () => confirm(details) }}
    />
  );
}

function AlarmList({ alarms }: { alarms: Alarm[] }): ReactNode {
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const ringTime = getNextRingTime(alarms, now);
  return (
    <>
      {ringTime !== null && (
        <>
          <ReminderPermissionNotice />
          <NextAlarmPanel ringTime={ringTime} now={now} />
        </>
      )}
      <View>
        {alarms.map(alarm => (
          <AlarmRow key={alarm.id} alarm={alarm} now={now} />
        ))}
      </View>
      {Platform.OS === 'ios' && <IosLimitsNotice />}
    </>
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
      layout={hasAlarms ? 'scroll' : 'fullBleed'}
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
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panelText: { flex: 1, gap: 2 },
});
