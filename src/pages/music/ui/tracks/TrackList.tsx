import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Track, TrackFilter, TrackSortOrder } from '../../../../entities/track';
import { usePlaybackState } from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import { useOpenRoute } from '../../../../shared/navigation';
import { useSetting, type SettingDefinition } from '../../../../shared/storage';
import { spacing } from '../../../../shared/theme';
import {
  Chip,
  ChipGroup,
  NoResultsState,
  PagedList,
  Text,
  TextButton,
} from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { usePlayTracks, useTrackCount, useTracks } from '../../model/trackQueries';
import { TrackRow } from './TrackRow';
import { useTrackMenu } from './useTrackMenu';

interface TrackListProps {
  filter: TrackFilter;
  sortSetting: SettingDefinition<TrackSortOrder>;
  /** Shown if the list is empty without a search. */
  emptyState: ReactNode;
  /** Given while the list is limited to the songs that a toast or a search result opened. */
  onShowAll?: () => void;
}

export function TrackList({
  filter,
  sortSetting,
  emptyState,
  onShowAll,
}: TrackListProps): ReactNode {
  const t = useTranslate(musicLocales);
  const openRoute = useOpenRoute();
  const [sortOrder] = useSetting(sortSetting);
  const tracks = useTracks(filter, sortOrder);
  const { data: count } = useTrackCount(filter);
  const { mutate: playTracks } = usePlayTracks(filter, sortOrder);
  const playingId = usePlaybackState(state => (state.isPlaying ? state.track?.id : undefined));
  const { openMenu, menuSheets } = useTrackMenu(filter.folderId);

  function openTrack({ id }: Track): void {
    if (id === playingId) openRoute({ name: 'MusicPlayer' });
    else playTracks({ startId: id });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.caption}>
        <Text variant="metadata" color="secondaryText">
          {count !== undefined && t('songCount', { count })}
        </Text>
        {onShowAll && <TextButton label={t('showAll')} onPress={onShowAll} />}
      </View>
      <ChipGroup>
        <Chip
          icon="play"
          label={t('playAll')}
          accessibilityLabel={t('playAllLabel')}
          onPress={() => playTracks({ isShuffled: false })}
        />
        <Chip
          icon="shuffle"
          label={t('shuffle')}
          onPress={() => playTracks({ isShuffled: true })}
        />
      </ChipGroup>
    </View>
  );

  return (
    <>
      <PagedList
        query={tracks}
        getKey={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={track => (
          <TrackRow
            track={track}
            onPress={() => openTrack(track)}
            onOpenMenu={() => openMenu(track)}
          />
        )}
        emptyState={
          filter.searchText ? (
            <NoResultsState query={filter.searchText} />
          ) : (
            !tracks.isPlaceholderData && emptyState
          )
        }
      />
      {menuSheets}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
