import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntitlement } from '../../../entities/entitlement';
import type { Track } from '../../../entities/track';
import { playbackLocales, usePlaybackState, usePlayer } from '../../../features/play-audio';
import { useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { createStyleHook, radii, sizes, spacing } from '../../../shared/theme';
import { Icon, IconButton, MediaImage, Text, Touchable } from '../../../shared/ui';

const COVER_SIZE = 32;

function ProgressLine({ durationSec }: Pick<Track, 'durationSec'>): ReactNode {
  const styles = useStyles();
  const percent = usePlaybackState(state => Math.round((100 * state.positionSec) / durationSec));
  return <View aria-hidden style={[styles.progress, { width: `${percent}%` }]} />;
}

function PlayerBar({ track }: { track: Track }): ReactNode {
  const t = useTranslate(playbackLocales);
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const player = usePlayer();
  const playAction = usePlaybackState(state => (state.isPlaying ? 'pause' : 'play'));
  return (
    <View style={styles.root}>
      <Touchable
        label={t('openPlayer', { title: track.title })}
        onPress={() => openRoute({ name: 'MusicPlayer' })}
        style={styles.summary}
      >
        {track.coverPath === null ? (
          <Icon name="music-vinyl-record" size={COVER_SIZE} />
        ) : (
          <MediaImage path={track.coverPath} style={styles.cover} />
        )}
        <View style={styles.labels}>
          <Text variant="chip" numberOfLines={1}>
            {track.title}
          </Text>
          <Text variant="metadata" color="secondaryText" numberOfLines={1}>
            {track.artist ?? t('unknownArtist')}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={playAction} label={t(playAction)} onPress={player.togglePlayback} />
      <IconButton icon="next" label={t('next')} onPress={player.skipToNext} />
      <ProgressLine durationSec={track.durationSec} />
    </View>
  );
}

/** Renders nothing while the queue is empty or Music is locked. */
export function MiniPlayer(): ReactNode {
  const track = usePlaybackState(state => state.track);
  const { data: entitlement } = useEntitlement();
  return track && entitlement ? <PlayerBar track={track} /> : null;
}

const useStyles = createStyleHook(colors => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.strongFill,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.thumbnail },
  labels: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: sizes.border,
    backgroundColor: colors.text,
  },
}));
