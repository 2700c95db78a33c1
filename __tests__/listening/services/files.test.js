import BlobUtil from 'react-native-blob-util';
import createFiles from '../../../src/services/files';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  ios: {excludeFromBackupKey: jest.fn()},
  fs: {dirs: {DocumentDir: '/documents', CacheDir: '/cache'}},
}));

const {fs} = BlobUtil;
const files = createFiles();
const REQUEST = {url: 'https://api.example.com/download'};
const HEADERS = {
  'Content-Length': '100',
  'Content-Disposition': "attachment; filename*=utf-8''Zo%C3%AB%20100%25.m4a",
};

function mockTransfer(result) {
  const task = Object.assign(result, {
    progress: jest.fn(() => task),
    cancel: jest.fn(),
  });
  BlobUtil.config.mockReturnValue({fetch: () => task});
  return task;
}

function mockResponse(status) {
  return mockTransfer(
    Promise.resolve({info: () => ({status, headers: HEADERS})}),
  );
}

beforeEach(() => {
  Object.assign(fs, {
    exists: jest.fn(async () => true),
    stat: jest.fn(async () => ({size: 100})),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    mv: jest.fn(),
    cp: jest.fn(),
  });
});

test("a download has the server's file name", async () => {
  mockResponse(200);

  expect(await files.downloadFile(REQUEST)).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\//),
    fileName: 'Zoë 100%.m4a',
  });
});

test('a download reports its progress as a fraction', async () => {
  const task = mockResponse(200);
  const onProgress = jest.fn();
  await files.downloadFile({...REQUEST, onProgress});

  task.progress.mock.lastCall[1](25, 100);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an error response is rejected and its file deleted', async () => {
  mockResponse(404);

  await expect(files.downloadFile(REQUEST)).rejects.toThrow('status=404');
  expect(fs.unlink).toHaveBeenCalledWith(BlobUtil.config.mock.lastCall[0].path);
});

test('a truncated download is rejected', async () => {
  mockResponse(200);
  fs.stat.mockResolvedValue({size: 60});

  await expect(files.downloadFile(REQUEST)).rejects.toThrow('size=60 of 100');
});

test('aborting cancels the transfer', async () => {
  const task = mockTransfer(new Promise(() => {}));
  const abortController = new AbortController();
  files.downloadFile({...REQUEST, signal: abortController.signal});
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();

  expect(task.cancel).toHaveBeenCalled();
});

test('a download that is already aborted is rejected', async () => {
  mockResponse(200);

  await expect(
    files.downloadFile({...REQUEST, signal: AbortSignal.abort()}),
  ).rejects.toThrow('aborted');
});

test('moving a file creates its directory', async () => {
  fs.exists.mockResolvedValue(false);

  await files.moveFile('file:///cache/a%20b', 'songs/1/Song.m4a');

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/songs/1');
  expect(fs.mv).toHaveBeenCalledWith(
    '/cache/a b',
    '/documents/songs/1/Song.m4a',
  );
});

test('a reference resolves to an escaped URI in the documents directory', () => {
  expect(files.resolveFileUri('songs/#1 Dad.m4a')).toBe(
    'file:///documents/songs/%231%20Dad.m4a',
  );
});

test('an exported file is a named copy in the cache directory', async () => {
  const uri = await files.exportFile('file:///documents/a.m4a', 'My Song.m4a');

  expect(uri).toMatch(/^file:\/\/\/cache\/.+\/My%20Song\.m4a$/);
});

test('a draft file gets a relative reference', async () => {
  const reference = await files.keepDraftFile(
    'user-1',
    'file:///tmp/photo.jpg',
  );

  expect(reference).toBe('accounts/user-1/draft/photo.jpg');
  expect(fs.mv).toHaveBeenCalledWith(
    fs.cp.mock.lastCall[1],
    `/documents/${reference}`,
  );
});

test('a draft file that cannot be copied leaves the previous one', async () => {
  fs.cp.mockRejectedValue(new Error('No space left'));

  await expect(
    files.keepDraftFile('user-1', 'file:///tmp/photo.jpg'),
  ).rejects.toThrow('No space left');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('a saved file is left out of iCloud backups', async () => {
  await files.moveFile('file:///cache/download', 'songs/2/Song.m4a');

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenLastCalledWith(
    '/documents/songs/2',
  );
});

test('deleting a missing directory does nothing', async () => {
  fs.exists.mockResolvedValue(false);

  await files.deleteDirectory('songs/1');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test("deleting an account's files includes the shared copies", async () => {
  await files.deleteAccountFiles('user-1');

  expect(fs.unlink.mock.calls).toEqual([
    ['/documents/accounts/user-1'],
    ['/cache/transfers'],
  ]);
});
