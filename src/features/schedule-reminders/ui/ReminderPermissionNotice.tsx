import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';
import { schedulerLocales } from '../locales';
import { useOpenReminderSettings, useReminderPermission } from '../model/permissionQueries';

/** Warns if the phone would not deliver reminders on time. Render it while one is switched on. */
export function ReminderPermissionNotice(): ReactNode {
  const t = useTranslate(schedulerLocales);
  const tCommon = useTranslate(commonLocales);
  const permission = useReminderPermission();
  const openSettings = useOpenReminderSettings();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      isError
      message={t(`permission.${permission}`)}
      action={{ label: tCommon('openSettings'), onPress: openSettings }}
    />
  );
}
