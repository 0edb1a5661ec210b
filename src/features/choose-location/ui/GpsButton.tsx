import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useServices, type LocationResult } from '../../../shared/services';
import { Button, Notice } from '../../../shared/ui';
import { locationLocales } from '../locales';
import { useSaveLocation } from './useSaveLocation';

interface GpsButtonProps {
  variant?: 'primary' | 'secondary';
  onSaved?: () => void;
}

/** Saves the phone's position, and shows the progress or the failure under the button. */
export function GpsButton({ variant, onSaved }: GpsButtonProps): ReactNode {
  const t = useTranslate(locationLocales);
  const tCommon = useTranslate(commonLocales);
  const { location, permissions } = useServices();
  const saveLocation = useSaveLocation('gps');
  const request = useMutation({
    async mutationFn(): Promise<LocationResult> {
      const permission = await permissions.requestPermission('location');
      if (permission === 'granted') return location.getCurrentPosition();
      return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
    },
  });

  function requestPosition(): void {
    // This callback is dropped on unmount, so a late fix never replaces typed coordinates.
    request.mutate(undefined, {
      onSuccess(result) {
        if (result.status !== 'located') return;
        saveLocation(result.fix);
        onSaved?.();
      },
    });
  }

  const status = request.data?.status;
  const settingsAction = {
    label: tCommon('openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    <>
      <Button
        icon="gps"
        variant={variant}
        label={t('useGps')}
        isDisabled={request.isPending}
        onPress={requestPosition}
      />
      {request.isPending && <Notice message={t('locating')} />}
      {status !== undefined && status !== 'located' && (
        <Notice
          isError
          message={t(`failure.${status}`)}
          action={status === 'denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
