import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { addCalendarDays, parseLocalDate } from '../../../../shared/lib';
import type { ScreenProps } from '../../../../shared/navigation';
import { useToday } from '../../../../shared/services';
import { Button, DateNavigator, IconButton, Screen, Text, useConfirm } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { createEmptyDay, isDayEmpty } from '../../model/cycleDay';
import { getCycleDayNumber, MAX_CYCLE_DAYS } from '../../model/cycles';
import { useCycleDay, useCycleHistory, useUpdateCycleDay } from '../../model/periodQueries';
import { createPhaseLookup } from '../../model/phases';
import { DayLog } from './DayLog';

function ClearDayButton({ date }: { date: string }): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const { data: day } = useCycleDay(date);
  const { mutate: updateDay } = useUpdateCycleDay(date);

  async function clearDay(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clearDayTitle'),
      message: t('clearDayMessage', { date: formatDate(parseLocalDate(date), 'dayMonth') }),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) updateDay(createEmptyDay(date));
  }

  return (
    <IconButton
      icon="trash"
      label={t('clearDay')}
      isDisabled={!day || isDayEmpty(day)}
      onPress={clearDay}
    />
  );
}

function DayCaption({ date, today }: { date: string; today: string }): ReactNode {
  const t = useTranslate(periodLocales);
  const { data: history } = useCycleHistory(today);
  if (!history) return null;
  const dayNumber = getCycleDayNumber(history.cycles, date);
  const isInCycle = dayNumber !== null && dayNumber <= MAX_CYCLE_DAYS;
  const dayText = isInCycle ? t('dayNumber', { count: dayNumber }) : t('outsideCycle');
  const phase = createPhaseLookup(history)(date);
  return (
    <Text variant="small" color="secondaryText" align="center">
      {phase === null ? dayText : `${dayText} · ${t(`phase.${phase}`)}`}
    </Text>
  );
}

export default function DayScreen({ navigation, route }: ScreenProps<'PeriodDay'>): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const today = useToday();
  const { date } = route.params;
  const day = parseLocalDate(date);
  const dateStyle = isSameYear(day, parseLocalDate(today)) ? 'weekdayDayMonth' : 'dayMonthYear';
  return (
    <Screen
      title={t('dayTitle')}
      actions={<ClearDayButton date={date} />}
      subheader={
        <DateNavigator
          unit="day"
          title={formatDate(day, dateStyle)}
          isNextDisabled={date >= today}
          onStep={offset => navigation.setParams({ date: addCalendarDays(date, offset) })}
        />
      }
      footer={<Button label={tCommon('done')} onPress={() => navigation.goBack()} />}
    >
      <DayCaption date={date} today={today} />
      <DayLog date={date} isToday={date === today} />
    </Screen>
  );
}
