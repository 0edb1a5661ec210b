import { useIsFocused } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReminderPermissionNotice } from '../../../features/schedule-reminders';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { useOpenRoute, useTools } from '../../../shared/navigation';
import { useCurrentTime } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import {
  Button,
  LoadingBoundary,
  MessageState,
  Notice,
  QueryContent,
  Screen,
  Text,
  VirtualList,
} from '../../../shared/ui';
import { agendaLocales } from '../locales';
import {
  selectListedReminders,
  useActivities,
  useSchedule,
  type Schedule,
  type ToolActivity,
} from '../model/agenda';
import { ReminderRow } from './ReminderRow';

const REFRESH_INTERVAL_MS = 15_000;

interface Agenda extends Schedule {
  activities: ToolActivity[];
}

function EmptyAgenda(): ReactNode {
  const t = useTranslate(agendaLocales);
  const openRoute = useOpenRoute();
  return (
    <MessageState icon="interface-essential-calendar-date" message={t('empty')}>
      <Button
        icon="plus"
        label={t('addAlarm')}
        onPress={() => openRoute({ name: 'AlarmEditor' })}
      />
    </MessageState>
  );
}

function AgendaHeader({ agenda }: { agenda: Agenda }): ReactNode {
  const t = useTranslate(agendaLocales);
  return (
    <View style={styles.header}>
      {agenda.isIncomplete && <Notice isError message={t('incomplete')} />}
      {agenda.reminders.length > 0 && <ReminderPermissionNotice />}
      {agenda.activities.map(({ toolId, id, Panel }) => (
        <Panel key={`${toolId}/${id}`} activityId={id} />
      ))}
    </View>
  );
}

function AgendaList({ agenda }: { agenda: Agenda }): ReactNode {
  const t = useTranslate(agendaLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const reminders = selectListedReminders(agenda.reminders, now);
  const isEmpty = reminders.length === 0 && agenda.activities.length === 0;
  if (isEmpty && !agenda.isIncomplete) return <EmptyAgenda />;

  function formatDay(time: number): string {
    const dayOffset = differenceInCalendarDays(time, now);
    if (dayOffset === 0) return tCommon('today');
    return dayOffset === 1 ? t('tomorrow') : formatDate(time, 'weekdayDayMonth');
  }

  const emptyFooter = (
    <Text variant="small" color="secondaryText" align="center" style={styles.footer}>
      {t('nothingUpcoming')}
    </Text>
  );
  return (
    <VirtualList
      items={reminders}
      getKey={reminder => reminder.id}
      getGroupTitle={reminder => formatDay(reminder.time)}
      renderItem={reminder => <ReminderRow reminder={reminder} now={now} />}
      ListHeaderComponent={<AgendaHeader agenda={agenda} />}
      ListFooterComponent={reminders.length === 0 ? emptyFooter : null}
    />
  );
}

export function AgendaScreen(): ReactNode {
  const t = useTranslate(agendaLocales);
  const tools = useTools();
  const isVisible = useIsFocused();
  const scheduleQuery = useSchedule(tools, isVisible);
  const activitiesQuery = useActivities(tools, isVisible);
  return (
    <Screen title={t('title')} backButton="none" layout="fullBleed">
      <LoadingBoundary>
        <QueryContent query={activitiesQuery}>
          {activities => (
            <QueryContent query={scheduleQuery}>
              {schedule => <AgendaList agenda={{ ...schedule, activities }} />}
            </QueryContent>
          )}
        </QueryContent>
      </LoadingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.xl },
});
