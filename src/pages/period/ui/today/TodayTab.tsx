import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { countDaysBetween, parseLocalDate } from '../../../../shared/lib';
import { sizes, spacing } from '../../../../shared/theme';
import { Text, TextButton } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { predictNextStart } from '../../model/cycles';
import type { CycleHistory } from '../../model/phases';
import { DayLog } from '../log/DayLog';
import { TabScrollView } from '../TabScrollView';
import { CycleRing } from './CycleRing';

function usePredictionText({ cycles, today }: CycleHistory): { title: string; detail: string } {
  const t = useTranslate(periodLocales);
  const { formatDate } = useFormatter();
  if (cycles.length === 0) return { title: t('noHistory'), detail: t('noHistoryHint') };
  const nextStart = predictNextStart(cycles);
  if (nextStart === null) return { title: t('paused'), detail: t('pausedHint') };

  const count = countDaysBetween(today, nextStart);
  const date = formatDate(parseLocalDate(nextStart), 'weekdayDayMonth');
  if (count === 0) return { title: t('dueToday'), detail: date };
  if (count < 0) return { title: t('late', { count: -count }), detail: t('wasExpected', { date }) };
  return { title: t('nextPeriod', { count }), detail: t('around', { date }) };
}

interface TodayTabProps {
  history: CycleHistory;
  onOpenCalendar: () => void;
}

export function TodayTab({ history, onOpenCalendar }: TodayTabProps): ReactNode {
  const t = useTranslate(periodLocales);
  const { title, detail } = usePredictionText(history);
  return (
    <TabScrollView>
      <CycleRing history={history} />
      <View>
        <Text variant="button" align="center" aria-live="polite">
          {title}
        </Text>
        <Text variant="metadata" color="secondaryText" align="center">
          {detail}
        </Text>
        <View style={styles.footnote}>
          {history.cycles.length === 0 ? (
            <TextButton label={t('logEarlier')} onPress={onOpenCalendar} />
          ) : (
            <Text variant="metadata" color="secondaryText" align="center">
              {t('disclaimer')}
            </Text>
          )}
        </View>
      </View>
      <DayLog date={history.today} isToday />
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  // One height for the button and the disclaimer, so that the first logged flow moves no control.
  footnote: { minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.sm },
});
