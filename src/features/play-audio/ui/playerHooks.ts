import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import type { PlaybackState } from '../model/playbackState';
import type { Player } from '../model/player';
import { getPlayer } from '../model/playerRegistry';
import type { Queue } from '../model/queue';

export function usePlayer(): Player {
  return getPlayer(useServices(), useAppStorage().mainStore);
}

export function usePlaybackState<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(usePlayer().state, selectValue);
}

/** Until the stored queue has been read, the result holds only the current track. */
export function usePlaybackQueue(): Queue {
  const player = usePlayer();
  useEffect(() => {
    player.restoreQueue();
  }, [player]);
  return useStore(player.state, state => state.queue);
}
