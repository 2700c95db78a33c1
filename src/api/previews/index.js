import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {client} from '../client';

/** @typedef {import('../schema').components['schemas']} Schemas */

// Shorter than the hour for which the server keeps a preview's audio.
const CACHE_TIME_MS = 30 * 60 * 1000;
const CACHE_OPTIONS = {
  staleTime: CACHE_TIME_MS,
  gcTime: CACHE_TIME_MS,
  meta: {isPersisted: false},
};

/** @returns {Promise<Schemas['DraftCheck']>} */
async function checkDraft(request) {
  return (await client.post('/previews/draft', request)).data;
}

/** @returns {Promise<Schemas['LyricsPreview']>} */
async function previewLyrics(request) {
  return (await client.post('/previews/lyrics', request)).data;
}

/** @returns {Promise<Schemas['PronunciationPreview']>} */
async function previewPronunciation(request) {
  return (await client.post('/previews/pronunciation', request)).data;
}

/** Fails as POST /songs would for `request`, or returns the names that the song will contain. */
export function useDraftCheckQuery(request) {
  return useQuery({
    queryKey: ['previews', 'draft', request],
    queryFn: () => checkDraft(request),
    placeholderData: keepPreviousData,
    ...CACHE_OPTIONS,
  });
}

/** Returns the user's own lyrics as they will be sung. */
export function useOwnLyricsQuery(request) {
  return useQuery({
    queryKey: ['previews', 'lyrics', request],
    queryFn: () => previewLyrics(request),
    ...CACHE_OPTIONS,
  });
}

/** Writes a new take, or checks and formats the request's `approvedLyrics`. */
export function useLyricsPreviewMutation() {
  return useMutation({mutationFn: previewLyrics});
}

/** A repeated request is answered from the cache, so a replay does not count as a try. */
export function usePronunciationPreviewMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request =>
      queryClient.query({
        queryKey: ['previews', 'pronunciation', request],
        queryFn: () => previewPronunciation(request),
        networkMode: 'always',
        retry: false,
        ...CACHE_OPTIONS,
      }),
  });
}
