import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { RecorderScreen } from '../../../widgets/workout-display';
import { runLocales } from '../locales';

export default function RunScreen(): ReactNode {
  return <RecorderScreen kind="run" title={useTranslate(runLocales)('title')} />;
}
