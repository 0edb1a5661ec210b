import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../shared/i18n';
import { Button, MessageState, Screen } from '../../shared/ui';
import { appLocales } from '../locales';

interface ErrorScreenProps {
  /** Defaults to the message for a screen that crashed. */
  message?: string;
  onRetry: () => void;
}

export function ErrorScreen({ message, onRetry }: ErrorScreenProps): ReactNode {
  const t = useTranslate(appLocales);
  const tCommon = useTranslate(commonLocales);
  return (
    <Screen
      title={t('errorTitle')}
      backButton="none"
      layout="fullBleed"
      footer={<Button label={tCommon('tryAgain')} onPress={onRetry} />}
    >
      <MessageState
        icon="interface-essential-alert-triangle-1"
        message={message ?? t('crashMessage')}
      />
    </Screen>
  );
}
