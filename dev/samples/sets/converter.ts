import { inputSetting } from '../../../src/pages/converter/model/inputText';
import type { Services } from '../../../src/shared/services';
import { writeSetting, type DataStore } from '../../../src/shared/storage';

export default function addConverterSamples(_services: Services, store: DataStore): Promise<void> {
  return writeSetting(store.database, inputSetting, '26.2');
}
