import type { Database } from '../../../shared/database';
import { useServices, type Services } from '../../../shared/services';
import { useAppStorage } from '../../../shared/storage';

/** What every operation that uses the card's keys needs. */
export interface LettersContext {
  services: Pick<Services, 'clock' | 'fileSystem' | 'publicKeyBox' | 'secureStorage' | 'sharing'>;
  database: Database;
  generation: string;
}

export function useLettersContext(): LettersContext {
  const { generation, mainStore } = useAppStorage();
  return { services: useServices(), database: mainStore.database, generation };
}
