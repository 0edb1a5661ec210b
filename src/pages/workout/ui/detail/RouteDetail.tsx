import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  buildGpx,
  ICON_BY_KIND,
  listRoutePoints,
  useRoute,
  type RouteKind,
  type Workout,
} from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { buildFileName, encodeUtf8, formatDuration } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { createTemporaryDirectory, useDataStore } from '../../../../shared/storage';
import {
  Button,
  ChipGroup,
  MessageState,
  QueryContent,
  Statistic,
  StatisticRow,
} from '../../../../shared/ui';
import { RouteMap, useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { usePersonalBests } from '../../model/queries';
import { BestBadge } from './BestBadge';
import { SplitTable } from './SplitTable';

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

export function RouteDetail({ workout }: { workout: Workout<RouteKind> }): ReactNode {
  const t = useTranslate(workoutLocales);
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
      <QueryContent query={useRoute(id)}>
        {route =>
          route.lastPoint ? (
            <>
              <RouteMap route={route} style={styles.map} />
              <SplitTable route={route} kind={kind} />
            </>
          ) : (
            <MessageState
              icon={ICON_BY_KIND[kind]}
              message={t(distanceMeters > 0 ? 'noRoute' : 'noDistance')}
            />
          )
        }
      </QueryContent>
    </>
  );
}

export function ExportButton({ workout }: { workout: Workout }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { fileSystem, sharing } = useServices();
  const { database } = useDataStore();
  const name = useWorkoutFormatter().getName(workout);
  const { data: route } = useRoute(workout.id);

  const { mutate: exportGpx, isPending } = useMutation({
    async mutationFn() {
      const gpxText = buildGpx(name, workout.kind, await listRoutePoints(database, workout.id));
      const fileName = buildFileName(`${name} ${workout.date}`, '.gpx');
      const path = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
      await fileSystem.writeFile(path, encodeUtf8(gpxText));
      await sharing.shareFiles([path]);
    },
  });

  if (!route?.lastPoint) return null;
  return (
    <Button
      variant="secondary"
      icon="share"
      label={t('exportGpx')}
      isDisabled={isPending}
      onPress={() => exportGpx()}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 300 } });
