import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it.each([true, false])('resolves with the success flag %s', async success => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
  expect(await sharing.shareText('Hello')).toBe(success);
});

it('rejects when the sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));
  await expect(sharing.shareText('Hello')).rejects.toThrow('activityError');
});

it.each([
  [['/cache/50% off.pdf'], { url: 'file:///cache/50%25%20off.pdf' }],
  [['/cache/a.pdf', '/cache/b.pdf'], { urls: ['file:///cache/a.pdf', 'file:///cache/b.pdf'] }],
])('shares %j as %j', async (paths, expected) => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  await sharing.shareFiles(paths);
  expect(Share.open).toHaveBeenLastCalledWith({ ...expected, failOnCancel: false });
});
