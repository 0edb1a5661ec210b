import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { Button, Sheet, StepperRow, Text } from '../../../shared/ui';
import { pomodoroLocales } from '../locales';
import { SESSION_FIELDS, SESSION_LIMITS, sessionSetting } from '../model/session';

interface SessionSheetProps {
  isSessionActive: boolean;
  onClose: () => void;
}

export function SessionSheet({ isSessionActive, onClose }: SessionSheetProps): ReactNode {
  const t = useTranslate(pomodoroLocales);
  const tCommon = useTranslate(commonLocales);
  const [session, setSession] = useSetting(sessionSetting);

  function formatField(field: keyof typeof session): string {
    if (field === 'roundCount') return String(session.roundCount);
    return session[field] === 0 ? t('off') : t('minutes', { minutes: session[field] });
  }

  return (
    <Sheet title={t('settings')} onClose={onClose}>
      {SESSION_FIELDS.map(field => (
        <StepperRow
          key={field}
          {...SESSION_LIMITS[field]}
          title={t(field)}
          value={session[field]}
          valueText={formatField(field)}
          onChange={value => setSession({ ...session, [field]: value })}
        />
      ))}
      {isSessionActive && (
        <Text variant="small" color="secondaryText">
          {t('settingsHint')}
        </Text>
      )}
      <Button label={tCommon('done')} onPress={onClose} />
    </Sheet>
  );
}
