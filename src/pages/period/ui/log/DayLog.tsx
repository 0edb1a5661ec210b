import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useSetting } from '../../../../shared/storage';
import { Chip, ChipGroup, QueryContent, Section, SegmentedControl } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { FLOWS, SYMPTOMS, type CycleDay } from '../../model/cycleDay';
import { useCycleDay, useUpdateCycleDay } from '../../model/periodQueries';
import { periodSetting } from '../../model/periodSettings';
import { TrackerChips } from './TrackerChips';

function FlowSelector({ day }: { day: CycleDay }): ReactNode {
  const t = useTranslate(periodLocales);
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  return (
    <SegmentedControl
      label={t('flow')}
      values={FLOWS}
      selectedValue={day.flow}
      getLabel={flow => t(`flow.${flow}`)}
      onChange={flow => updateDay({ flow })}
    />
  );
}

function SymptomChips({ day }: { day: CycleDay }): ReactNode {
  const t = useTranslate(periodLocales);
  const { mutate: updateDay } = useUpdateCycleDay(day.date);
  return (
    <ChipGroup>
      {SYMPTOMS.map(symptom => (
        <Chip
          key={symptom}
          role="checkbox"
          label={t(`symptom.${symptom}`)}
          isSelected={day.symptoms.includes(symptom)}
          onPress={() => updateDay(({ symptoms }) => ({ symptoms: xor(symptoms, [symptom]) }))}
        />
      ))}
    </ChipGroup>
  );
}

/** The flow and the enabled trackers of one day. Each change is saved at once. */
export function DayLog({ date, isToday }: { date: string; isToday: boolean }): ReactNode {
  const t = useTranslate(periodLocales);
  const [{ enabledTrackers }] = useSetting(periodSetting);
  const dayQuery = useCycleDay(date);
  return (
    <QueryContent query={dayQuery}>
      {day => (
        <>
          <Section title={t('flow')}>
            <FlowSelector day={day} />
          </Section>
          {enabledTrackers.includes('symptoms') && (
            <Section title={t('tracker.symptoms')}>
              <SymptomChips day={day} />
            </Section>
          )}
          {enabledTrackers.some(tracker => tracker !== 'symptoms') && (
            <Section title={t(isToday ? 'alsoToday' : 'alsoThatDay')}>
              <TrackerChips key={day.date} day={day} />
            </Section>
          )}
        </>
      )}
    </QueryContent>
  );
}
