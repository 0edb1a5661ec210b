import { useMemo, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../../../shared/i18n';
import { getFirstWeekday, parseLocalDate } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { IconButton, Text, useIsLargeText, WeekdayHeader } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { createPhaseLookup, type CycleHistory } from '../../model/phases';
import { CalendarMonth } from './CalendarMonth';
import { CURRENT_MONTH_INDEX, listMonthLayouts } from './monthLayouts';
import { PhaseLegend } from './PhaseLegend';

// From this window height, last month fits above the current one.
const TWO_MONTH_WINDOW_HEIGHT = 840;
// After this day of the month, today could then lie below the visible rows.
const LAST_TWO_MONTH_DAY = 21;

export function CalendarTab({ history }: { history: CycleHistory }): ReactNode {
  const t = useTranslate(periodLocales);
  const { region } = useServices();
  const { today } = history;
  const listRef = useRef<FlatList>(null);
  const getPhase = useMemo(() => createPhaseLookup(history), [history]);
  const layouts = useMemo(
    () => listMonthLayouts(today, getFirstWeekday(region.getSettings().countryCode)),
    [region, today],
  );
  const isLargeText = useIsLargeText();
  const fitsTwoMonths =
    useWindowDimensions().height >= TWO_MONTH_WINDOW_HEIGHT &&
    !isLargeText &&
    parseLocalDate(today).getDate() <= LAST_TWO_MONTH_DAY;
  const initialIndex = fitsTwoMonths ? CURRENT_MONTH_INDEX - 1 : CURRENT_MONTH_INDEX;

  return (
    <>
      <View style={styles.header}>
        <WeekdayHeader />
      </View>
      {/* Unlike `VirtualList`, it takes exact offsets, so scrolling upwards never jumps. */}
      <FlatList
        ref={listRef}
        data={layouts}
        keyExtractor={({ index }) => String(index)}
        getItemLayout={(_layouts, index) => layouts[index]}
        initialScrollIndex={initialIndex}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => (
          <CalendarMonth month={item.month} today={today} getPhase={getPhase} />
        )}
      />
      <View style={styles.footer}>
        {history.cycles.length === 0 ? (
          <Text variant="small" style={styles.hint}>
            {t('calendarHint')}
          </Text>
        ) : (
          <PhaseLegend />
        )}
        <IconButton
          variant="filled"
          icon="calendar"
          label={t('goToToday')}
          onPress={() => listRef.current?.scrollToIndex({ index: initialIndex })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  hint: { flex: 1 },
});
