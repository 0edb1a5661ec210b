import { useStore } from 'zustand';
import { useServices } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';
import type { PlaybackState } from '../model/playbackState';
import type { Player } from '../model/player';
import { getPlayer } from '../model/playerRegistry';

export function usePlayer(): Player {
  return getPlayer(useServices(), useAppStorage().mainStore);
}

export function usePlaybackState<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(usePlayer().state, selectValue);
}
