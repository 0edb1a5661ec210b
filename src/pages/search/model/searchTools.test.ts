import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { createFormatter } from '../../../shared/i18n';
import { CancellationError } from '../../../shared/lib';
import { notesTool } from '../../notes';
import { findRecords } from './searchTools';

it('searches no further tool after its signal aborts', async () => {
  const device = createTestDevice();
  const { database } = await openTestStore(device);
  const controller = new AbortController();
  const searchRecords = jest.fn(async () => {
    controller.abort();
    return [];
  });
  const tool = { ...notesTool, searchRecords };

  const result = findRecords(database, [tool, tool], {
    searchText: 'a',
    getLimit: () => 4,
    formatter: createFormatter('en', device.region.getSettings(), device.clock),
    signal: controller.signal,
  });

  await expect(result).rejects.toThrow(CancellationError);
  expect(searchRecords).toHaveBeenCalledTimes(1);
});
