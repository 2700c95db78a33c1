import {
  replaceEqualDeep,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {mergeSong} from '../../utils/songVersions';
import {client} from '../client';
import {creditKeys} from '../credits';
import {
  isNotFound,
  mergeList,
  NO_FILTERS,
  prependListedSong,
  removeListedSong,
  replaceListedSong,
  replaceNewestSongs,
  songKeys,
  storeSong,
} from './cache';

/** @typedef {import('../schema').components['schemas']} Schemas */

const LIBRARY_STALE_TIME_MS = 60 * 1000;
// Options of the queries that are neither persisted nor kept for long.
const TRANSIENT_QUERY = {gcTime: 5 * 60 * 1000, meta: {isPersisted: false}};

/** @returns {Promise<Schemas['SongPublic']>} */
export async function fetchSong(songId, signal) {
  return (await client.get(`/songs/${songId}`, {signal})).data;
}

/** @returns {Promise<Schemas['Page_SongSummary_']>} */
async function fetchSongPage(params, signal) {
  return (await client.get('/songs', {params, signal})).data;
}

/** @returns {Promise<Schemas['Timings']>} */
export async function fetchTimings(songId, versionNumber, signal) {
  const path = `/songs/${songId}/versions/${versionNumber}/timings`;
  return (await client.get(path, {signal})).data;
}

/** @returns {Promise<Schemas['SongPublic']>} */
async function postIdempotently(path, body, idempotencyKey) {
  const headers = {'Idempotency-Key': idempotencyKey};
  return (await client.post(path, body, {headers})).data;
}

export function getSongQueryOptions(songId) {
  return {
    queryKey: songKeys.detail(songId),
    queryFn: async ({client: queryClient}) => {
      try {
        const song = await fetchSong(songId);
        replaceListedSong(queryClient, song);
        return song;
      } catch (error) {
        if (isNotFound(error)) {
          removeListedSong(queryClient, songId);
        }
        throw error;
      }
    },
    structuralSharing: (cachedSong, song) =>
      replaceEqualDeep(cachedSong, mergeSong(cachedSong, song)),
  };
}

export function useSongQuery(songId) {
  return useQuery(getSongQueryOptions(songId));
}

function getListQueryOptions(filters) {
  const isFiltered = Boolean(filters.search || filters.status);
  return {
    queryKey: songKeys.list(filters),
    queryFn: ({pageParam, signal}) =>
      fetchSongPage({...filters, cursor: pageParam}, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    structuralSharing: (cachedList, list) =>
      replaceEqualDeep(cachedList, mergeList(cachedList, list)),
    ...(isFiltered ? TRANSIENT_QUERY : {staleTime: LIBRARY_STALE_TIME_MS}),
  };
}

/** `filters` is `{search?, status?}`. */
export function useSongListQuery(filters = NO_FILTERS) {
  return useInfiniteQuery(getListQueryOptions(filters));
}

/**
 * Resolves when the first page is up to date, and then refetches the other loaded pages in the
 * background. A failure keeps the cached songs and sets the query's error.
 */
export async function reloadSongList(queryClient, filters) {
  const options = getListQueryOptions(filters);
  const {queryKey} = options;
  await queryClient.cancelQueries({queryKey, exact: true});
  const cachedList = queryClient.getQueryData(queryKey);
  const reloadedList = await queryClient
    .infiniteQuery({...options, pages: 1, staleTime: 0})
    .catch(noop);
  const firstPage = reloadedList?.pages[0];
  if (firstPage?.nextCursor && cachedList?.pages.length > 1) {
    queryClient.setQueryData(
      queryKey,
      replaceNewestSongs(cachedList, firstPage.items),
    );
    queryClient.infiniteQuery({...options, staleTime: 0}).catch(noop);
  }
}

export function useTimingsQuery(songId, versionNumber, {enabled}) {
  return useQuery({
    queryKey: songKeys.timings(songId, versionNumber),
    queryFn: () => fetchTimings(songId, versionNumber),
    staleTime: Infinity,
    enabled,
    ...TRANSIENT_QUERY,
  });
}

function refreshListsAndCredits(queryClient) {
  queryClient.invalidateQueries({queryKey: songKeys.lists});
  queryClient.invalidateQueries({queryKey: creditKeys.all});
}

/** Variables: `{request, idempotencyKey}`. */
export function useCreateSongMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({request, idempotencyKey}) =>
      postIdempotently('/songs', request, idempotencyKey),
    onSuccess: song => {
      storeSong(queryClient, song);
      prependListedSong(queryClient, song);
    },
    // A request whose reply was lost may still have spent a credit.
    onSettled: () => refreshListsAndCredits(queryClient),
  });
}

/**
 * Variables: `{versionNumber, rewriteLyrics}`. The idempotency key derives from the number of the
 * version to create, so no retry, even after a restart, pays for that version twice.
 */
export function useCreateVersionMutation(songId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({versionNumber, rewriteLyrics}) =>
      postIdempotently(
        `/songs/${songId}/versions`,
        {rewriteLyrics},
        `${songId}:${versionNumber}`,
      ),
    onSuccess: song => storeSong(queryClient, song),
    onError: () => {
      queryClient.invalidateQueries({queryKey: songKeys.detail(songId)});
    },
    onSettled: () => refreshListsAndCredits(queryClient),
  });
}

/** Variables: `{title?, coverId?}`. */
export function useUpdateSongMutation(songId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async changes =>
      (await client.patch(`/songs/${songId}`, changes)).data,
    onSuccess: async song => {
      // A poll that started before the edit would restore the previous title.
      await queryClient.cancelQueries({queryKey: songKeys.detail(songId)});
      storeSong(queryClient, song);
      queryClient.invalidateQueries({queryKey: songKeys.lists});
    },
  });
}

async function deleteSong(songId) {
  try {
    await client.delete(`/songs/${songId}`);
  } catch (error) {
    // A retry after a lost reply finds the song already deleted.
    if (!isNotFound(error)) {
      throw error;
    }
  }
}

/** `onDeleted` runs even if the caller has unmounted. */
export function useDeleteSongMutation(songId, onDeleted) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteSong(songId),
    onSuccess: () => {
      onDeleted();
      removeListedSong(queryClient, songId);
      queryClient.removeQueries({queryKey: songKeys.detail(songId)});
      queryClient.invalidateQueries({queryKey: songKeys.lists});
    },
  });
}

/** Variables: `{versionNumber, reason, comment}`. */
export function useReportSongMutation(songId) {
  return useMutation({
    mutationFn: report => client.post(`/songs/${songId}/reports`, report),
  });
}
