import type { Services } from '../../../shared/services';
import { getStorage, type DataStore } from '../../../shared/storage';
import { Player } from './player';

const playerByStore = new WeakMap<DataStore, Player>();
const activePlayerByServices = new WeakMap<Services, Player>();

export function getPlayer(services: Services, mainStore: DataStore): Player {
  const player = playerByStore.get(mainStore) ?? new Player(services, mainStore);
  playerByStore.set(mainStore, player);
  return player;
}

/** Gives the audio player to `player`, and stops the player of a store that a restore replaced. */
export async function activatePlayer(services: Services, player: Player): Promise<void> {
  const previousPlayer = activePlayerByServices.get(services);
  activePlayerByServices.set(services, player);
  if (previousPlayer !== player) await previousPlayer?.releaseAudioPlayer();
}

/** An entry point calls it, since playback continues while no screen is mounted. */
export function registerPlaybackHandler(services: Services): void {
  services.audioPlayer.subscribeToEvents(async event => {
    const player = getPlayer(services, (await getStorage(services)).mainStore);
    await activatePlayer(services, player);
    await player.handleEvent(event);
  });
}
