import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { RecorderScreen } from '../../../widgets/workout-display';
import { cyclingLocales } from '../locales';

export default function CyclingScreen(): ReactNode {
  return <RecorderScreen kind="cycling" title={useTranslate(cyclingLocales)('title')} />;
}
