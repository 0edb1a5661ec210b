import { importFiles } from './importFiles';

function createFiles(...names) {
  return names.map(name => ({ name, release: jest.fn() }));
}

function importUntilFirstFile(files) {
  const controller = new AbortController();
  const importThenCancel = async file => {
    controller.abort();
    return file.name;
  };
  return importFiles(files, importThenCancel, {
    signal: controller.signal,
    reportProgress: jest.fn(),
  });
}

it('continues after a file that fails', async () => {
  const error = new Error('file is unreadable');
  const report = await importFiles(
    createFiles('first', 'bad', 'last'),
    file => (file.name === 'bad' ? Promise.reject(error) : Promise.resolve(file.name)),
    { signal: new AbortController().signal, reportProgress: jest.fn() },
  );
  expect(report).toEqual({ items: ['first', 'last'], failures: [{ fileName: 'bad', error }] });
});

it('keeps the files imported before a cancellation', async () => {
  const report = await importUntilFirstFile(createFiles('first', 'second'));
  expect(report.items).toEqual(['first']);
});

it('releases the files that a cancellation skipped', async () => {
  const files = createFiles('first', 'second');
  await importUntilFirstFile(files);
  expect(files[1].release).toHaveBeenCalled();
});
