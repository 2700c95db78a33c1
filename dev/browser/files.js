import axios from 'axios';
import {
  getAccountDirectory,
  getDraftDirectory,
} from '../../src/utils/fileReferences';
import parseFileName from '../../src/utils/parseFileName';

function getCacheUrl(reference) {
  return `/?${new URLSearchParams({reference})}`;
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. */
export default function createFiles() {
  // resolveFileUri is synchronous, so every stored file gets its object URL at launch.
  const objectUrls = new Map();
  const cachePromise = caches.open('files').then(async cache => {
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request)).blob();
      const reference = new URL(request.url).searchParams.get('reference');
      objectUrls.set(reference, URL.createObjectURL(blob));
    }
    return cache;
  });

  async function writeBlob(reference, blob) {
    await (await cachePromise).put(getCacheUrl(reference), new Response(blob));
    objectUrls.set(reference, URL.createObjectURL(blob));
  }

  async function moveFile(temporaryUri, reference) {
    await writeBlob(reference, await readBlob(temporaryUri));
  }

  async function deleteDirectory(directory) {
    const cache = await cachePromise;
    for (const reference of objectUrls.keys()) {
      if (reference.startsWith(`${directory}/`)) {
        objectUrls.delete(reference);
        await cache.delete(getCacheUrl(reference));
      }
    }
  }

  return {
    async downloadFile({url, headers, signal, onProgress}) {
      const response = await axios.get(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({progress = 0}) => onProgress?.(progress),
        // An image element's cached copy of a cover has no CORS headers.
        adapter: 'fetch',
        fetchOptions: {cache: 'no-store'},
      });
      return {
        uri: URL.createObjectURL(response.data),
        fileName: parseFileName(response.headers['content-disposition']),
      };
    },
    moveFile,
    // An object URL has no name, so the fragment carries it to the share stand-in.
    exportFile: async (uri, fileName) =>
      `${uri}#${encodeURIComponent(fileName)}`,
    async keepDraftFile(userId, temporaryUri) {
      const reference = `${getDraftDirectory(userId)}/${crypto.randomUUID()}`;
      await deleteDirectory(getDraftDirectory(userId));
      await moveFile(temporaryUri, reference);
      return reference;
    },
    writeJson: (reference, value) =>
      writeBlob(reference, new Blob([JSON.stringify(value)])),
    async readJson(reference) {
      const cache = await cachePromise;
      return (await cache.match(getCacheUrl(reference))).json();
    },
    resolveFileUri: reference => objectUrls.get(reference),
    deleteDirectory,
    deleteAccountFiles: userId => deleteDirectory(getAccountDirectory(userId)),
  };
}
