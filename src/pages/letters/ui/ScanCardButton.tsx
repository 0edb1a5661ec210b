import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { Button } from '../../../shared/ui';
import { lettersLocales } from '../locales';

export function ScanCardButton({ variant }: { variant?: 'secondary' }): ReactNode {
  const t = useTranslate(lettersLocales);
  const openRoute = useOpenRoute();
  return (
    <Button
      variant={variant}
      icon="qr-code"
      label={t('scanCard')}
      onPress={() => openRoute({ name: 'LetterScan' })}
    />
  );
}
