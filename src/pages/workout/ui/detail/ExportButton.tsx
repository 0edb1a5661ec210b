import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { buildGpx, listRoutePoints, useRoute, type Workout } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { buildFileName, encodeUtf8 } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { createTemporaryDirectory, useDataStore } from '../../../../shared/storage';
import { Button } from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';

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
