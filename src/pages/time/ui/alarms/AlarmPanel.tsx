import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { ActivityPanel, ActivityPlaceholder } from '../../../../widgets/timer-display';
import { timeLocales } from '../../locales';
import { getAlarmTitle, type Alarm } from '../../model/alarm';
import { useAlarm, useSilenceAlarm } from '../../model/alarmQueries';
import { useAlarmTimeText } from './alarmHooks';

function LoadedPanel({ alarm }: { alarm: Alarm }): ReactNode {
  const t = useTranslate(timeLocales);
  const { mutate: silenceAlarm } = useSilenceAlarm(alarm.id);
  return (
    <ActivityPanel
      label={getAlarmTitle(alarm)}
      value={useAlarmTimeText(alarm)}
      target={{ name: 'AlarmRinging', params: { alarmId: alarm.id } }}
      action={{ icon: 'bell-off', label: t('dismiss'), onPress: () => silenceAlarm('dismiss') }}
    />
  );
}

/** A ringing alarm in the Agenda. `activityId` is the alarm's id. */
export default function AlarmPanel({ activityId }: { activityId: string }): ReactNode {
  const { data: alarm, isPending } = useAlarm(activityId);
  if (isPending) return <ActivityPlaceholder />;
  return alarm && <LoadedPanel alarm={alarm} />;
}
