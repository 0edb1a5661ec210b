import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Sheet } from '../../../shared/ui';
import { locationLocales } from '../locales';
import { CoordinatesForm } from './CoordinatesForm';
import { GpsButton } from './GpsButton';

export function LocationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslate(locationLocales);
  return (
    <Sheet title={t('location')} onClose={onClose}>
      <GpsButton variant="secondary" onSaved={onClose} />
      <CoordinatesForm onSaved={onClose} />
    </Sheet>
  );
}
