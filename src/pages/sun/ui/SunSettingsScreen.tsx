import type { ReactNode } from 'react';
import { savedLocationSetting } from '../../../entities/saved-location';
import { LocationRows } from '../../../features/choose-location';
import { ReminderPermissionNotice } from '../../../features/schedule-reminders';
import { useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { Notice, Screen, Section, StepperRow, SwitchRow } from '../../../shared/ui';
import { sunLocales } from '../locales';
import {
  ASR_SCHOOLS,
  calculationSetting,
  HIGH_LATITUDE_RULES,
  MAX_OFFSET_MINUTES,
  METHODS,
  PRAYERS,
} from '../model/sunSettings';
import { OptionRow } from './OptionRow';
import { usePrayerReminders } from './usePrayerReminders';

function CalculationSection(): ReactNode {
  const t = useTranslate(sunLocales);
  const [settings, setSettings] = useSetting(calculationSetting);
  return (
    <Section title={t('calculation')}>
      <OptionRow
        title={t('method')}
        values={METHODS}
        selectedValue={settings.method}
        getLabel={method => t(`method.${method}`)}
        onChange={method => setSettings({ ...settings, method })}
      />
      <OptionRow
        title={t('asrSchool')}
        values={ASR_SCHOOLS}
        selectedValue={settings.asrSchool}
        getLabel={asrSchool => t(`asrSchool.${asrSchool}`)}
        onChange={asrSchool => setSettings({ ...settings, asrSchool })}
      />
      {/* The Moonsighting Committee has a seasonal rule of its own. */}
      {settings.method !== 'MoonsightingCommittee' && (
        <OptionRow
          title={t('highLatitudeRule')}
          values={HIGH_LATITUDE_RULES}
          selectedValue={settings.highLatitudeRule}
          getLabel={rule => t(`highLatitudeRule.${rule}`)}
          onChange={highLatitudeRule => setSettings({ ...settings, highLatitudeRule })}
        />
      )}
      {settings.method === 'UmmAlQura' && <Notice message={t('ramadanHint')} />}
    </Section>
  );
}

function OffsetSection(): ReactNode {
  const t = useTranslate(sunLocales);
  const [settings, setSettings] = useSetting(calculationSetting);
  return (
    <Section title={t('offsets')}>
      {PRAYERS.map(prayer => {
        const minutes = settings.offsetMinutes[prayer];
        return (
          <StepperRow
            key={prayer}
            title={t(`prayer.${prayer}`)}
            value={minutes}
            valueText={t('offsetMinutes', { minutes: minutes > 0 ? `+${minutes}` : minutes })}
            minimum={-MAX_OFFSET_MINUTES}
            maximum={MAX_OFFSET_MINUTES}
            onChange={value =>
              setSettings({
                ...settings,
                offsetMinutes: { ...settings.offsetMinutes, [prayer]: value },
              })
            }
          />
        );
      })}
    </Section>
  );
}

function ReminderSection(): ReactNode {
  const t = useTranslate(sunLocales);
  const [remindedPrayers, toggleReminder] = usePrayerReminders();
  return (
    <Section title={t('reminders')}>
      {remindedPrayers.length > 0 && <ReminderPermissionNotice />}
      {PRAYERS.map(prayer => (
        <SwitchRow
          key={prayer}
          title={t(`prayer.${prayer}`)}
          isOn={remindedPrayers.includes(prayer)}
          onChange={() => toggleReminder(prayer)}
        />
      ))}
    </Section>
  );
}

export default function SunSettingsScreen(): ReactNode {
  const t = useTranslate(sunLocales);
  const [location] = useSetting(savedLocationSetting);
  return (
    <Screen title={t('settings')}>
      {location && <LocationRows location={location} />}
      <CalculationSection />
      <OffsetSection />
      <ReminderSection />
    </Screen>
  );
}
