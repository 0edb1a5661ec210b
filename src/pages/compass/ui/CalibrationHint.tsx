import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTranslate } from '../../../shared/i18n';
import { Notice, Text } from '../../../shared/ui';
import { compassLocales } from '../locales';
import type { CompassStore } from '../model/compassState';

/** Android gives no accuracy, so a hint is always shown. A poor accuracy turns it into a warning. */
export function CalibrationHint({ store }: { store: CompassStore }): ReactNode {
  const t = useTranslate(compassLocales);
  const needsCalibration = useStore(store, state => state.needsCalibration);
  if (needsCalibration) return <Notice isError message={t('needsCalibration')} />;
  return (
    <Text variant="metadata" color="secondaryText" align="center">
      {t('calibrationHint')}
    </Text>
  );
}
