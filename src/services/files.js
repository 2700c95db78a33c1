import {nanoid} from '@reduxjs/toolkit';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {getAccountDirectory, getDraftDirectory} from '../utils/fileReferences';
import parseFileName from '../utils/parseFileName';

const {fs} = BlobUtil;
// The longest pause in a transfer, not its total duration.
const IDLE_TIMEOUT_MS = 30000;
const PROGRESS_INTERVAL_MS = 200;
// Android lets other apps read shared files only from the cache directory.
const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/transfers`;

function resolvePath(reference) {
  return `${fs.dirs.DocumentDir}/${reference}`;
}

function convertToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function convertToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function createParentDirectory(path) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  // iCloud does not back up AsyncStorage, so no record would refer to a restored file.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
}

async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function createTemporaryPath(fileName) {
  const path = `${TEMPORARY_DIRECTORY}/${nanoid()}/${fileName}`;
  await createParentDirectory(path);
  return path;
}

function getHeader(headers, lowerCaseName) {
  return Object.entries(headers).find(
    ([name]) => name.toLowerCase() === lowerCaseName,
  )?.[1];
}

// The library resolves for any status, and writes an error's body to the file.
async function checkDownload({status, headers}, path) {
  if (status !== 200) {
    throw new Error(`Download failed with status=${status}`);
  }
  const expectedSize = getHeader(headers, 'content-length');
  const {size} = await fs.stat(path);
  if (expectedSize && Number(size) < Number(expectedSize)) {
    throw new Error(`Download ended at size=${size} of ${expectedSize} bytes`);
  }
}

/** Resolves to the `{uri, fileName}` of a complete temporary file. Leaves no file if it rejects. */
async function downloadFile({url, headers, signal, onProgress}) {
  const path = await createTemporaryPath('download');
  if (signal?.aborted) {
    throw new Error('signal was aborted before the download started');
  }
  const task = BlobUtil.config({path, timeout: IDLE_TIMEOUT_MS})
    .fetch('GET', url, headers)
    .progress({interval: PROGRESS_INTERVAL_MS}, (receivedBytes, totalBytes) =>
      onProgress?.(totalBytes > 0 ? receivedBytes / totalBytes : 0),
    );
  signal?.addEventListener('abort', () => task.cancel());
  try {
    const response = (await task).info();
    await checkDownload(response, path);
    const disposition = getHeader(response.headers, 'content-disposition');
    return {uri: convertToUri(path), fileName: parseFileName(disposition)};
  } catch (error) {
    await deletePath(path);
    throw error;
  }
}

async function moveFile(temporaryUri, reference) {
  await createParentDirectory(resolvePath(reference));
  await fs.mv(convertToPath(temporaryUri), resolvePath(reference));
}

/** Resolves to the URI of a copy that is named `fileName` and that other apps may read. */
async function exportFile(uri, fileName) {
  const path = await createTemporaryPath(fileName);
  await fs.cp(convertToPath(uri), path);
  return convertToUri(path);
}

/** Replaces the draft's file with a copy of `temporaryUri`, and resolves to its reference. */
async function keepDraftFile(userId, temporaryUri) {
  const fileName = convertToPath(temporaryUri).split('/').at(-1);
  const directory = getDraftDirectory(userId);
  const reference = `${directory}/${fileName}`;
  // Copied first, so that a full disk leaves the draft's previous file in place.
  const copyUri = await exportFile(temporaryUri, fileName);
  await deletePath(resolvePath(directory));
  await moveFile(copyUri, reference);
  return reference;
}

async function writeJson(reference, value) {
  await createParentDirectory(resolvePath(reference));
  await fs.writeFile(resolvePath(reference), JSON.stringify(value), 'utf8');
}

/** The app's files. A `reference` is a relative path from utils/fileReferences. */
export default function createFiles() {
  return {
    downloadFile,
    moveFile,
    exportFile,
    keepDraftFile,
    writeJson,
    readJson: async reference =>
      JSON.parse(await fs.readFile(resolvePath(reference), 'utf8')),
    resolveFileUri: reference => convertToUri(resolvePath(reference)),
    deleteDirectory: reference => deletePath(resolvePath(reference)),
    async deleteAccountFiles(userId) {
      await deletePath(resolvePath(getAccountDirectory(userId)));
      await deletePath(TEMPORARY_DIRECTORY);
    },
  };
}
