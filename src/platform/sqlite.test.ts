import { open } from '@op-engineering/op-sqlite';
import { DiskFullError } from '../shared/services';
import { sqlite } from './sqlite';

const mockExecute = jest.fn();
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => ({ execute: mockExecute })) }));

async function executeStatement() {
  const connection = await sqlite.openInMemory();
  return connection.execute('SELECT 1', []);
}

it('passes the directory of a file as its location', async () => {
  await sqlite.openFile('/data/1/main.db');
  expect(open).toHaveBeenLastCalledWith({ location: '/data/1', name: 'main.db' });
});

it('opens an in-memory database without a file', async () => {
  await sqlite.openInMemory();
  expect(open).toHaveBeenLastCalledWith(expect.objectContaining({ location: ':memory:' }));
});

it('turns a synchronous open failure into a rejection', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(sqlite.openFile('/data/main.db')).rejects.toThrow('unable to open');
});

it('returns a BLOB as a Uint8Array', async () => {
  mockExecute.mockResolvedValue({ rows: [{ id: 1, note: null, key: Uint8Array.of(7).buffer }] });
  expect(await executeStatement()).toEqual([{ id: 1, note: null, key: Uint8Array.of(7) }]);
});

it('maps SQLITE_FULL to DiskFullError', async () => {
  mockExecute.mockRejectedValue(Object.assign(new Error('database or disk is full'), { code: 13 }));
  await expect(executeStatement()).rejects.toBeInstanceOf(DiskFullError);
});

it('rethrows any other SQLite error', async () => {
  const error = Object.assign(new Error('constraint failed'), { code: 19 });
  mockExecute.mockRejectedValue(error);
  await expect(executeStatement()).rejects.toBe(error);
});
