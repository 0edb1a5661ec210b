import { useState, type ReactNode } from 'react';
import type { Track } from '../../../../entities/track';
import { usePlaybackQueue, usePlaybackState, usePlayer } from '../../../../features/play-audio';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import {
  ActionSheet,
  IconButton,
  Notice,
  Screen,
  Text,
  useConfirm,
  VirtualList,
  type SheetAction,
} from '../../../../shared/ui';
import { musicLocales } from '../../locales';
import { useTrack } from '../../model/trackQueries';
import { LibraryRowPlaceholder } from '../LibraryRow';
import { TrackRow } from '../tracks/TrackRow';
import { EmptyQueueScreen } from './EmptyQueueScreen';

interface QueueRowProps {
  trackId: string;
  onOpenMenu: (track: Track) => void;
}

/** Each row loads its own track, so the list opens at any index of a long queue. */
function QueueRow({ trackId, onOpenMenu }: QueueRowProps): ReactNode {
  const tCommon = useTranslate(commonLocales);
  const player = usePlayer();
  const { data: track, isError } = useTrack(trackId);
  if (isError) return <Notice isError message={tCommon('loadFailed')} />;
  if (!track) return <LibraryRowPlaceholder />;
  return (
    <TrackRow
      track={track}
      onPress={() => player.selectTrack(trackId, true)}
      onOpenMenu={() => onOpenMenu(track)}
    />
  );
}

function QueueMenu({
  track: { id, title },
  onClose,
}: {
  track: Track;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate(musicLocales);
  const player = usePlayer();
  const { trackIds } = usePlaybackQueue();
  const isCurrent = usePlaybackState(state => state.track?.id === id);

  const actions: SheetAction[] = [];
  if (!isCurrent)
    actions.push({
      icon: 'next',
      label: t('playNext'),
      onPress: () => player.enqueueTrack(id, 'next'),
    });
  if (id !== trackIds[0])
    actions.push({
      icon: 'chevron-up',
      label: t('moveUp'),
      onPress: () => player.moveTrack(id, -1),
    });
  if (id !== trackIds.at(-1))
    actions.push({
      icon: 'chevron-down',
      label: t('moveDown'),
      onPress: () => player.moveTrack(id, 1),
    });
  actions.push({
    icon: 'minus',
    label: t('removeFromQueue'),
    onPress: () => player.dequeueTrack(id),
  });
  return <ActionSheet title={title} isUserTitle actions={actions} onClose={onClose} />;
}

export default function QueueScreen(): ReactNode {
  const t = useTranslate(musicLocales);
  const confirm = useConfirm();
  const player = usePlayer();
  const { trackIds } = usePlaybackQueue();
  const currentId = usePlaybackState(state => state.track?.id);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      trackIds.findIndex(id => id === currentId),
    ),
  );
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  if (trackIds.length === 0) return <EmptyQueueScreen title={t('queue')} />;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clearQueueTitle'),
      message: t('clearQueueMessage'),
      confirmLabel: t('clear'),
    });
    if (isConfirmed) await player.clearQueue();
  }

  return (
    <Screen
      title={t('queue')}
      layout="fullBleed"
      actions={<IconButton icon="trash" label={t('clearQueue')} onPress={confirmClearing} />}
      subheader={
        <Text variant="metadata" color="secondaryText">
          {t('songCount', { count: trackIds.length })}
        </Text>
      }
    >
      <VirtualList
        items={trackIds}
        getKey={id => id}
        initialScrollIndex={initialIndex}
        renderItem={id => <QueueRow trackId={id} onOpenMenu={setMenuTrack} />}
      />
      {menuTrack && <QueueMenu track={menuTrack} onClose={() => setMenuTrack(null)} />}
    </Screen>
  );
}
