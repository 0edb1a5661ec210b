import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { lastBackupSetting } from '../../../entities/settings';
import { useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentTime } from '../../../shared/services';
import { useSetting } from '../../../shared/storage';
import { ListRow, Section } from '../../../shared/ui';
import { settingsLocales } from '../locales';

const REFRESH_INTERVAL_MS = 60_000;

function useLastBackupStatus(): string {
  const t = useTranslate(settingsLocales);
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const [lastBackup] = useSetting(lastBackupSetting);
  if (!lastBackup) return t('noBackup');

  const ageDays = differenceInCalendarDays(currentTime, lastBackup.createdAt);
  const status = ageDays > 0 ? t('lastBackupAge', { count: ageDays }) : t('lastBackupToday');
  return lastBackup.includesProtectedData ? status : t('lastBackupPartial', { status });
}

export function BackupSection(): ReactNode {
  const t = useTranslate(settingsLocales);
  const { navigate } = useAppNavigation();
  const status = useLastBackupStatus();
  return (
    <Section title={t('backup')}>
      <ListRow
        icon="save"
        title={t('backUp')}
        subtitle={status}
        onPress={() => navigate('Backup')}
      />
      <ListRow icon="download" title={t('restore')} onPress={() => navigate('Restore')} />
    </Section>
  );
}
