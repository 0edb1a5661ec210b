import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Track } from '../../../../entities/track';
import { playbackLocales, usePlaybackState } from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import type { ScreenProps } from '../../../../shared/navigation';
import { spacing } from '../../../../shared/theme';
import { ClampedText, IconButton, QueryContent, Screen } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useChapters, useUpdateTrack } from '../../model/trackQueries';
import { ChapterButton } from './ChapterButton';
import { CoverPanel } from './CoverPanel';
import { EmptyQueueScreen } from './EmptyQueueScreen';
import { PlaybackOptions } from './PlaybackOptions';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';

const MIN_SPACIOUS_WINDOW_HEIGHT = 760;

function TrackHeading({ track }: { track: Track }): ReactNode {
  const t = useTranslate(musicLocales);
  const tPlayback = useTranslate(playbackLocales);
  const { mutate: updateTrack } = useUpdateTrack();
  return (
    <View style={styles.heading}>
      <View style={styles.labels}>
        <ClampedText variant="subheading" role="heading" numberOfLines={2}>
          {track.title}
        </ClampedText>
        <ClampedText color="secondaryText" numberOfLines={1}>
          {track.artist ?? tPlayback('unknownArtist')}
        </ClampedText>
      </View>
      <IconButton
        icon="heart"
        label={t(track.isFavorite ? 'removeFromFavorites' : 'addToFavorites')}
        isSelected={track.isFavorite}
        onPress={() => updateTrack({ ...track, isFavorite: !track.isFavorite })}
      />
    </View>
  );
}

function PlayerContent({ track }: { track: Track }): ReactNode {
  const gap =
    useWindowDimensions().height < MIN_SPACIOUS_WINDOW_HEIGHT ? spacing.sm : spacing.gutter;
  return (
    <QueryContent query={useChapters(track.id)}>
      {chapters => (
        <View style={[styles.content, { gap }]}>
          <CoverPanel coverPath={track.coverPath} />
          <View>
            <TrackHeading track={track} />
            <ChapterButton chapters={chapters} />
            <SeekBar durationSec={track.durationSec} />
          </View>
          <TransportButtons />
          <PlaybackOptions />
        </View>
      )}
    </QueryContent>
  );
}

export default function PlayerScreen({ navigation }: ScreenProps<'MusicPlayer'>): ReactNode {
  const t = useTranslate(musicLocales);
  const track = usePlaybackState(state => state.track);
  if (!track) return <EmptyQueueScreen title={t('playing')} />;
  return (
    <Screen
      title={t('playing')}
      actions={
        <IconButton
          icon="bulletlist"
          label={t('queue')}
          onPress={() => navigation.navigate('MusicQueue')}
        />
      }
    >
      <PlayerContent track={track} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
