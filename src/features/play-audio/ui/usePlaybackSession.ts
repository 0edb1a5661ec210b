import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEntitlement } from '../../../entities/entitlement';
import { TRACKS_RESOURCE } from '../../../entities/track';
import { getErrorMessage, getTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useAppStorage, useSetting } from '../../../shared/storage';
import { useToast } from '../../../shared/ui';
import { playbackLocales } from '../locales';
import type { PlaybackFailure } from '../model/playbackState';
import { sessionSetting } from '../model/playbackStorage';
import { activatePlayer } from '../model/playerRegistry';
import { usePlayer } from './playerHooks';

function getFailureMessage(failure: PlaybackFailure): string {
  if (failure.kind === 'error') return getErrorMessage(failure.error);
  return getTranslate(playbackLocales)('unplayable', { title: failure.title });
}

/** Connects playback to the app's screens. Without a stored queue it runs no query of its own. */
export function usePlaybackSession(): void {
  const services = useServices();
  const storeId = useAppStorage().mainStore.id;
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const player = usePlayer();
  const [{ trackId: storedTrackId }] = useSetting(sessionSetting);
  const { data: entitlement } = useEntitlement();

  useEffect(() => {
    activatePlayer(services, player);
  }, [player, services]);

  useEffect(() => {
    if (entitlement === null) player.releaseAudioPlayer();
    if (entitlement && storedTrackId !== null) player.restoreSession();
  }, [entitlement, player, storedTrackId]);

  useEffect(
    () =>
      player.state.subscribe(({ lastFailure, track, isPlaying }, previousState) => {
        if (lastFailure && lastFailure !== previousState.lastFailure) {
          showToast({ message: getFailureMessage(lastFailure), tone: 'error' });
        }
        // Lists show the time that is left in a resumable track.
        const hasStopped = track !== previousState.track || (previousState.isPlaying && !isPlaying);
        if (hasStopped && previousState.track?.isResumable) {
          queryClient.invalidateQueries({ queryKey: [storeId, TRACKS_RESOURCE] });
        }
      }),
    [player, queryClient, showToast, storeId],
  );
}
