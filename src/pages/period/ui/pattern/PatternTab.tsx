import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useSetting } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import {
  BlockMeter,
  MessageState,
  Notice,
  QueryContent,
  Section,
  Statistic,
  StatisticRow,
  Text,
} from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import { computeMeanLengths } from '../../model/cycles';
import { MIN_PATTERN_CYCLE_COUNT, type Pattern } from '../../model/pattern';
import { usePattern } from '../../model/periodQueries';
import { periodSetting } from '../../model/periodSettings';
import { TabScrollView } from '../TabScrollView';
import { CycleBars } from './CycleBars';
import { HeatMap } from './HeatMap';

function LockedPattern({ cycleCount }: { cycleCount: number }): ReactNode {
  const t = useTranslate(periodLocales);
  return (
    <MessageState icon="interface-essential-key-lock" message={t('patternLocked')}>
      <BlockMeter
        fraction={cycleCount / MIN_PATTERN_CYCLE_COUNT}
        blockCount={MIN_PATTERN_CYCLE_COUNT}
        blockHeight={16}
      />
      <Text variant="small" color="secondaryText" align="center">
        {t('patternProgress', { completed: cycleCount })}
      </Text>
    </MessageState>
  );
}

function PatternContent({ pattern: { cycles, symptoms } }: { pattern: Pattern }): ReactNode {
  const t = useTranslate(periodLocales);
  const [{ enabledTrackers }] = useSetting(periodSetting);
  const tracksSymptoms = enabledTrackers.includes('symptoms');
  const { lengthDays, periodDays } = computeMeanLengths(cycles);
  return (
    <TabScrollView>
      <StatisticRow>
        <Statistic value={t('dayCount', { count: lengthDays })} label={t('averageCycle')} />
        <Statistic value={t('dayCount', { count: periodDays })} label={t('averagePeriod')} />
        <Statistic value={String(cycles.length)} label={t('cycles', { count: cycles.length })} />
      </StatisticRow>
      <Section title={t('heatMap')} gap={spacing.md}>
        {tracksSymptoms && symptoms.length > 0 ? (
          <HeatMap symptoms={symptoms} />
        ) : (
          <Notice message={t(tracksSymptoms ? 'noSymptoms' : 'symptomsOff')} />
        )}
      </Section>
      <Section title={t('recentCycles')} gap={spacing.md}>
        <CycleBars cycles={cycles} />
      </Section>
    </TabScrollView>
  );
}

export function PatternTab({ today }: { today: string }): ReactNode {
  const patternQuery = usePattern(today);
  return (
    <QueryContent query={patternQuery}>
      {pattern =>
        pattern.cycles.length < MIN_PATTERN_CYCLE_COUNT ? (
          <LockedPattern cycleCount={pattern.cycles.length} />
        ) : (
          <PatternContent pattern={pattern} />
        )
      }
    </QueryContent>
  );
}
