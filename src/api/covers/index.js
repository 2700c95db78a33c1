import {queryOptions} from '@tanstack/react-query';
import {client} from '../client';
import {ApiError, getErrorMessage} from '../errors';

const UPLOAD_TIMEOUT_MS = 60000;
const CACHE_TIME_MS = 60 * 60 * 1000;

/** @returns {Promise<import('../schema').components['schemas']['CoverPublic']>} */
async function postCover(filePart) {
  const body = new FormData();
  body.append('file', filePart);
  const response = await client.post('/covers', body, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}

/** Rejects with a refusal of the `file` field, or with the retryable code "cover_upload_failed". */
async function uploadCover(createFilePart) {
  try {
    return await postCover(await createFilePart());
  } catch (error) {
    if (error.fields?.file) {
      throw error;
    }
    const advice =
      error.code === 'unreachable'
        ? 'Check your connection.'
        : getErrorMessage(error);
    const message = `Your cover didn't upload. ${advice}`;
    throw new ApiError({code: 'cover_upload_failed', message}, error.status);
  }
}

/**
 * An upload is a query keyed on the image's `fingerprint`, so that screens share one transfer and
 * its result. `createFilePart` resolves to the multipart value of the image.
 */
export function getCoverUploadOptions(fingerprint, createFilePart) {
  return queryOptions({
    queryKey: ['covers', 'upload', fingerprint],
    queryFn: () => uploadCover(createFilePart),
    // A paused upload would resume, and then spend a credit, long after the user pressed Create.
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
    meta: {isPersisted: false},
  });
}
