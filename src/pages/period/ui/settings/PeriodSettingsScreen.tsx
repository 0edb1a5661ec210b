import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useSetting } from '../../../../shared/storage';
import {
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
  useConfirm,
  useToast,
} from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { useDeleteAllCycleDays } from '../../model/periodQueries';
import { TRACKERS } from '../../model/cycleDay';
import { periodSetting } from '../../model/periodSettings';
import { ReminderSection } from './ReminderSection';

function TrackerSection(): ReactNode {
  const t = useTranslate(periodLocales);
  const [settings, setSettings] = useSetting(periodSetting);
  return (
    <Section title={t('trackers')}>
      <Text variant="metadata" color="secondaryText">
        {t('trackersHint')}
      </Text>
      {TRACKERS.map(tracker => (
        <SwitchRow
          key={tracker}
          title={t(`tracker.${tracker}`)}
          isOn={settings.enabledTrackers.includes(tracker)}
          onChange={() =>
            setSettings({ ...settings, enabledTrackers: xor(settings.enabledTrackers, [tracker]) })
          }
        />
      ))}
    </Section>
  );
}

function DeleteAllRow(): ReactNode {
  const t = useTranslate(periodLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const { showToast } = useToast();
  const deletion = useDeleteAllCycleDays();

  async function deleteAllDays(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteAllTitle'),
      message: t('deleteAllMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, { onSuccess: () => showToast({ message: t('deletedAll') }) });
  }

  return (
    <ListRow
      icon="trash"
      color="danger"
      title={t('deleteAll')}
      accessory={null}
      onPress={deleteAllDays}
    />
  );
}

export default function PeriodSettingsScreen(): ReactNode {
  const t = useTranslate(periodLocales);
  return (
    <Screen title={t('settings')}>
      <TrackerSection />
      <ReminderSection />
      <DeleteAllRow />
    </Screen>
  );
}
