import type { ReactNode } from 'react';
import { WORKOUT_FILTERS, type WorkoutFilter } from '../../../entities/workout';
import { useTranslate } from '../../../shared/i18n';
import { SegmentedControl } from '../../../shared/ui';
import { workoutLocales } from '../locales';

interface KindFilterProps {
  filter: WorkoutFilter;
  onChange: (filter: WorkoutFilter) => void;
}

export function KindFilter({ filter, onChange }: KindFilterProps): ReactNode {
  const t = useTranslate(workoutLocales);
  return (
    <SegmentedControl
      role="tab"
      label={t('filter')}
      values={WORKOUT_FILTERS}
      selectedValue={filter}
      getLabel={value => t(`filter.${value}`)}
      onChange={onChange}
    />
  );
}
