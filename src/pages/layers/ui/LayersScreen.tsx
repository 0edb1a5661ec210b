import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useStoreSession } from '../../../entities/vault';
import { BackgroundCover } from '../../../features/unlock-vault';
import { useServices } from '../../../shared/services';
import { DataStoreContext, useAppStorage } from '../../../shared/storage';
import { openLayer, type LayerStore } from '../model/layerStore';
import { LayerNavigator } from './LayerNavigator';
import { PassphraseScreen } from './PassphraseScreen';

export default function LayersScreen(): ReactNode {
  const services = useServices();
  const storage = useAppStorage();
  const { store: layer, unlockStore, lockStore } = useStoreSession<LayerStore>();
  // The clean-up runs when the user leaves the tool, also for a screen that opens on top of it.
  useFocusEffect(useCallback(() => lockStore, [lockStore]));

  if (layer === null) {
    return (
      <PassphraseScreen
        unlockLayer={passphrase => unlockStore(() => openLayer(services, storage, passphrase))}
      />
    );
  }
  return (
    <BackgroundCover>
      <DataStoreContext value={layer}>
        <LayerNavigator isNewLayer={layer.isNew} />
      </DataStoreContext>
    </BackgroundCover>
  );
}
