import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import range from 'lodash-es/range';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { MAX_PENDING_COUNT } from './planSchedule';
import { reconcileReminders } from './reconcileReminders';

const START_TIME = createTestDevice().clock.getTime();
const PROPERTY_OPTIONS = { seed: 6, numRuns: 25 };

function buildSeries({ kind = 'reminder', count = 1, intervalMs = millisecondsInHour } = {}) {
  return range(1, count + 1).map(index => ({
    id: `${kind}${index}`,
    time: START_TIME + index * intervalMs,
    kind,
    title: 'Title',
    body: 'Body',
    target: { name: 'Time' },
  }));
}

// Shared, because migrating a database for each generated case is slow.
let store;
beforeAll(async () => {
  store = await openTestStore();
});

/** Each element of `reminderLists` is one tool's reminders, or the error that it throws. */
async function createScheduler() {
  const device = createTestDevice();
  const context = { services: device, store };
  await store.database.execute('DELETE FROM scheduled_alarms');
  const reconcile = (...reminderLists) =>
    reconcileReminders(
      context,
      reminderLists.map((list, index) => ({
        id: `tool${index}`,
        listReminders: () => (list instanceof Error ? Promise.reject(list) : Promise.resolve(list)),
      })),
    );
  const listPendingIds = () => [...device.notifications.pending.keys()].sort();
  return { ...device, reconcile, listPendingIds };
}

const seriesArbitrary = fc
  .record({
    kind: fc.constantFrom('alarm', 'timer', 'reminder'),
    count: fc.nat(90),
    intervalMs: fc.constantFrom(5000, 1_500_000, millisecondsInDay, 7 * millisecondsInDay),
  })
  .map(buildSeries);
const toolsArbitrary = fc.array(seriesArbitrary, { minLength: 1, maxLength: 6 });

describe('for any reminders', () => {
  it('fills the limit without exceeding it', async () => {
    const property = fc.asyncProperty(toolsArbitrary, async lists => {
      const { reconcile, listPendingIds } = await createScheduler();
      await reconcile(...lists);
      expect(listPendingIds()).toHaveLength(Math.min(MAX_PENDING_COUNT, lists.flat().length));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('schedules the next three of each tool', async () => {
    const property = fc.asyncProperty(toolsArbitrary, async lists => {
      const { reconcile, listPendingIds } = await createScheduler();
      await reconcile(...lists);
      const expectedIds = lists.flatMap((list, index) =>
        list.slice(0, 3).map(({ id }) => `tool${index}/${id}`),
      );
      expect(listPendingIds()).toEqual(expect.arrayContaining(expectedIds));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reaches the same schedule from any earlier one', async () => {
    const property = fc.asyncProperty(toolsArbitrary, toolsArbitrary, async (lists, otherLists) => {
      const { reconcile, notifications } = await createScheduler();
      await reconcile(...lists);
      const expectedPending = new Map(notifications.pending);
      await reconcile(...otherLists);
      await reconcile(...lists);
      expect(notifications.pending).toEqual(expectedPending);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('changes nothing in a second run', async () => {
    const property = fc.asyncProperty(toolsArbitrary, async lists => {
      const { reconcile, notifications } = await createScheduler();
      await reconcile(...lists);
      const schedule = jest.spyOn(notifications, 'scheduleNotification');
      const cancel = jest.spyOn(notifications, 'cancelPendingNotification');
      await reconcile(...lists);
      expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('delivers each one exactly once if it reconciles after each delivery', async () => {
    const property = fc.asyncProperty(fc.array(seriesArbitrary, { maxLength: 3 }), async lists => {
      const { reconcile, notifications, clock } = await createScheduler();
      const expectedTimes = lists
        .flatMap(list => list.map(({ time }) => time))
        .sort((a, b) => a - b);
      for (const time of new Set(expectedTimes)) {
        await reconcile(...lists);
        clock.advanceTime(time - clock.getTime());
        await notifications.deliverDueNotifications();
      }
      expect(notifications.delivered.map(({ time }) => time)).toEqual(expectedTimes);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5 });
  });
});

it("keeps tomorrow's alarm during a long interval session of the same tool", async () => {
  const { reconcile, listPendingIds } = await createScheduler();
  await reconcile([
    ...buildSeries({ kind: 'timer', count: 198, intervalMs: 5000 }),
    ...buildSeries({ kind: 'alarm', intervalMs: millisecondsInDay }),
  ]);
  expect(listPendingIds()).toContain('tool0/alarm1');
});

it('replaces a notification whose text has changed', async () => {
  const { reconcile, notifications } = await createScheduler();
  const [reminder] = buildSeries();
  await reconcile([reminder]);
  await reconcile([{ ...reminder, title: 'Titel' }]);
  expect(await notifications.listPendingNotifications()).toMatchObject([{ title: 'Titel' }]);
});

it.each([
  [0.5, ['tool0/reminder1']],
  [2, []],
])('after a delivery delay of %d hours leaves %j pending', async (delayHours, expectedIds) => {
  const { reconcile, listPendingIds, clock } = await createScheduler();
  await reconcile(buildSeries());
  clock.advanceTime((1 + delayHours) * millisecondsInHour);
  await reconcile([]);
  expect(listPendingIds()).toEqual(expectedIds);
});

it('isolates the failure of one tool', async () => {
  const { reconcile, listPendingIds } = await createScheduler();
  await reconcile(buildSeries());
  await expect(reconcile(new Error('Invalid row'), buildSeries())).rejects.toThrow('Invalid row');
  expect(listPendingIds()).toEqual(['tool0/reminder1', 'tool1/reminder1']);
});

it('applies overlapping runs in order', async () => {
  const { reconcile, listPendingIds } = await createScheduler();
  await Promise.all([reconcile(buildSeries()), reconcile([])]);
  expect(listPendingIds()).toEqual([]);
});
