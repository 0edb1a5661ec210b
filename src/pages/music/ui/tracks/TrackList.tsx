import type { ReactNode } from 'react';
import type { Track, TrackFilter, TrackSortOrder } from '../../../../entities/track';
import { usePlaybackState } from '../../../../features/play-audio';
import { useTranslate } from '../../../../shared/i18n';
import { useOpenRoute } from '../../../../shared/navigation';
import { useSetting, type SettingDefinition } from '../../../../shared/storage';
import { Chip, LoadingState, NoResultsState, PagedList } from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { usePlayTracks, useTrackCount, useTracks } from '../../model/trackQueries';
import { ListHeader } from '../ListHeader';
import { TrackRow } from './TrackRow';
import { useTrackMenu } from './useTrackMenu';

interface TrackListProps {
  filter: TrackFilter;
  sortSetting: SettingDefinition<TrackSortOrder>;
  /** Shown if the list is empty without a search. */
  emptyState: ReactNode;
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
  const { data: count, isPending: isCounting } = useTrackCount(filter);
  const { mutate: playTracks } = usePlayTracks(filter, sortOrder);
  const playingId = usePlaybackState(state => (state.isPlaying ? state.track?.id : undefined));
  const { openMenu, menuSheets } = useTrackMenu(filter.folderId);

  function openTrack({ id }: Track): void {
    if (id === playingId) openRoute({ name: 'MusicPlayer' });
    else playTracks({ startId: id });
  }

  // A count that arrived later could wrap the header, and move its chips.
  if (isCounting) return <LoadingState />;

  const header = (
    <ListHeader
      countText={count === undefined ? '' : t('songCount', { count })}
      onShowAll={onShowAll}
    >
      <Chip
        icon="play"
        label={t('playAll')}
        accessibilityLabel={t('playAllLabel')}
        onPress={() => playTracks({ isShuffled: false })}
      />
      <Chip icon="shuffle" label={t('shuffle')} onPress={() => playTracks({ isShuffled: true })} />
    </ListHeader>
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
