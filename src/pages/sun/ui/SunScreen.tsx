import { useMemo, useState, type ReactNode } from 'react';
import {
  getZonedDate,
  savedLocationSetting,
  type SavedLocation,
} from '../../../entities/saved-location';
import { LocationPrompt } from '../../../features/choose-location';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentTime } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { IconButton, Notice, Screen } from '../../../shared/ui';
import { sunLocales } from '../locales';
import { computeSunDay, findNextPrayer, listPrayerTimes } from '../model/sunDay';
import { calculationSetting } from '../model/sunSettings';
import { DaylightArc } from './DaylightArc';
import { DaySelector } from './DaySelector';
import { LocationSummary } from './LocationSummary';
import { PrayerList } from './PrayerList';

const REFRESH_INTERVAL_MS = 10_000;

function TimetableScreen({ location }: { location: SavedLocation }): ReactNode {
  const t = useTranslate(sunLocales);
  const navigation = useAppNavigation();
  const [settings] = useSetting(calculationSetting);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const today = getZonedDate(now, location.timeZone);
  // Null follows the current day across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? today;
  const sunDay = useMemo(() => computeSunDay(location, settings, date), [location, settings, date]);
  const nearbyPrayers = useMemo(
    () => listPrayerTimes(location, settings, today, [-1, 0, 1]),
    [location, settings, today],
  );

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="settings-2"
          label={t('settings')}
          onPress={() => navigation.navigate('SunSettings')}
        />
      }
      subheader={
        <DaySelector
          date={date}
          today={today}
          onChange={newDate => setSelectedDate(newDate === today ? null : newDate)}
        />
      }
    >
      <DaylightArc daylight={sunDay.daylight} now={now} timeZone={location.timeZone} />
      <PrayerList
        sunDay={sunDay}
        isToday={date === today}
        nextPrayer={findNextPrayer(nearbyPrayers, now)}
        now={now}
        timeZone={location.timeZone}
      />
      {sunDay.isEstimate && <Notice message={t('estimateNotice')} />}
      <LocationSummary location={location} methodName={t(`method.${settings.method}`)} />
    </Screen>
  );
}

export default function SunScreen(): ReactNode {
  const t = useTranslate(sunLocales);
  const [location] = useSetting(savedLocationSetting);
  if (location) return <TimetableScreen location={location} />;
  return (
    <Screen title={t('title')} layout="fullBleed">
      <LocationPrompt icon="weather-cloud-sun-fine" message={t('needsLocation')} />
    </Screen>
  );
}
