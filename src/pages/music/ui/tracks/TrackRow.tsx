import type { ReactNode } from 'react';
import type { Track } from '../../../../entities/track';
import { playbackLocales, usePlaybackState } from '../../../../features/play-audio';
import { useTranslate, type TranslateFor } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { musicLocales } from '../../locales';
import { LibraryRow } from '../LibraryRow';

interface TrackRowProps {
  track: Track;
  onPress: () => void;
  onOpenMenu: () => void;
}

/** Returns null for a track that is not resumable or has not been started. */
function getRemainingMinutes(
  { isResumable, durationSec }: Track,
  positionSec: number,
): number | null {
  return isResumable && positionSec > 0
    ? Math.max(1, Math.ceil((durationSec - positionSec) / 60))
    : null;
}

function formatTimeLeft(t: TranslateFor<typeof musicLocales>, minutes: number): string {
  if (minutes < 60) return t('minutesLeft', { count: minutes });
  return t('hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function TrackRow({ track, ...rowProps }: TrackRowProps): ReactNode {
  const t = useTranslate(musicLocales);
  const tPlayback = useTranslate(playbackLocales);
  const isCurrent = usePlaybackState(state => state.track?.id === track.id);
  const remainingMinutes = usePlaybackState(state =>
    getRemainingMinutes(track, isCurrent ? state.positionSec : track.positionSec),
  );
  return (
    <LibraryRow
      {...rowProps}
      title={track.title}
      subtitle={track.artist ?? tPlayback('unknownArtist')}
      detail={formatDuration(track.durationSec)}
      status={remainingMinutes === null ? undefined : formatTimeLeft(t, remainingMinutes)}
      icon={track.isResumable ? 'headphone' : 'music'}
      coverPath={track.coverPath}
      isCurrent={isCurrent}
    />
  );
}
