import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ICON_BY_KIND,
  listSplits,
  useRoute,
  type Route,
  type RouteKind,
  type Split,
  type Workout,
} from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import {
  ChipGroup,
  MessageState,
  QueryContent,
  SectionTitle,
  Statistic,
  StatisticRow,
  VirtualList,
} from '../../../../shared/ui';
import { RouteMap, useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { usePersonalBests } from '../../model/queries';
import { BestBadge } from './BestBadge';
import { DetailHeader } from './DetailHeader';
import { SplitRow } from './SplitRow';

interface RouteDetailProps {
  workout: Workout<RouteKind>;
}

function RouteBests({ workoutId }: { workoutId: string }): ReactNode {
  const t = useTranslate(workoutLocales);
  const labels = usePersonalBests().data?.flatMap(best =>
    best.workoutId === workoutId && best.kind !== 'strength'
      ? t(`best.${best.type}.${best.kind}`)
      : [],
  );
  if (!labels?.length) return null;
  return (
    <ChipGroup>
      {labels.map(label => (
        <BestBadge key={label} label={label} />
      ))}
    </ChipGroup>
  );
}

function RouteStatistics({ workout }: RouteDetailProps): ReactNode {
  const formatter = useWorkoutFormatter();
  const { id, kind, distanceMeters, durationMs } = workout;
  return (
    <>
      <StatisticRow>
        <Statistic
          value={formatter.formatDistance(distanceMeters)}
          label={formatter.distanceLabel}
        />
        <Statistic value={formatDuration(durationMs / 1000, 2)} label={formatter.timeLabel} />
        <Statistic
          value={formatter.formatRate(kind, workout)}
          label={formatter.getAverageLabel(kind)}
        />
      </StatisticRow>
      <RouteBests workoutId={id} />
    </>
  );
}

function getSpeed({ distanceMeters, durationMs }: Split): number {
  return distanceMeters / Math.max(durationMs, 1);
}

function RecordedDetail({ workout, route }: RouteDetailProps & { route: Route }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { distanceLabel, formatDistance, formatRate, getRateLabel, units } = useWorkoutFormatter();
  const splits = listSplits(route, units.distance);
  const maxSpeed = Math.max(...splits.map(getSpeed));
  const wholeSplitCount = route.marks[units.distance].length;
  const totalDistance = formatDistance(route.lastPoint?.distanceMeters ?? 0);

  const renderSplit = (index: number): ReactNode => (
    <>
      {index === 0 && <SectionTitle>{t('splits')}</SectionTitle>}
      <SplitRow
        distanceText={`${index < wholeSplitCount ? index + 1 : totalDistance} ${distanceLabel}`}
        rateText={`${formatRate(workout.kind, splits[index])} ${getRateLabel(workout.kind)}`}
        speedRatio={getSpeed(splits[index]) / maxSpeed}
      />
    </>
  );

  return (
    <VirtualList
      items={[...splits.keys()]}
      getKey={String}
      renderItem={renderSplit}
      ListHeaderComponent={
        <DetailHeader workout={workout}>
          <RouteStatistics workout={workout} />
          <RouteMap route={route} style={styles.map} />
        </DetailHeader>
      }
    />
  );
}

function TimeOnlyDetail({ workout }: RouteDetailProps): ReactNode {
  const t = useTranslate(workoutLocales);
  return (
    <ScrollView contentContainerStyle={styles.timeOnly}>
      <DetailHeader workout={workout}>
        <RouteStatistics workout={workout} />
      </DetailHeader>
      <MessageState
        icon={ICON_BY_KIND[workout.kind]}
        message={t(workout.distanceMeters > 0 ? 'noRoute' : 'noDistance')}
      />
    </ScrollView>
  );
}

export function RouteDetail({ workout }: RouteDetailProps): ReactNode {
  return (
    <QueryContent query={useRoute(workout.id)}>
      {route =>
        route.lastPoint ? (
          <RecordedDetail workout={workout} route={route} />
        ) : (
          <TimeOnlyDetail workout={workout} />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: 7 / 6 },
  timeOnly: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
