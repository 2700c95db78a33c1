/** Keeps each song's cached details and its entries in the cached lists in agreement. */
import differenceBy from 'lodash/differenceBy';
import pick from 'lodash/pick';
import {isInFlight, mergeSong} from '../../utils/songVersions';

export const NO_FILTERS = {};

export const songKeys = {
  lists: ['songs', 'list'],
  list: filters => ['songs', 'list', filters],
  details: ['songs', 'detail'],
  detail: songId => ['songs', 'detail', songId],
  timings: (songId, versionNumber) => ['timings', songId, versionNumber],
};

const SUMMARY_FIELDS = [
  'id',
  'title',
  'status',
  'occasion',
  'recipientName',
  'genre',
  'era',
  'coverId',
  'coverUrl',
  'thumbnailUrl',
  'createdAt',
];
const VERSION_SUMMARY_FIELDS = [
  'id',
  'number',
  'status',
  'progress',
  'durationSec',
];

/** Returns the fields of `song` that a library row needs. */
export function summarizeSong(song) {
  return {
    ...pick(song, SUMMARY_FIELDS),
    versions: song.versions.map(version =>
      pick(version, VERSION_SUMMARY_FIELDS),
    ),
  };
}

export function getListSongs(list) {
  return list?.pages.flatMap(page => page.items) ?? [];
}

function mapPageItems(list, transformItems) {
  return {
    ...list,
    pages: list.pages.map((page, pageIndex) => ({
      ...page,
      items: transformItems(page.items, pageIndex),
    })),
  };
}

/** Applies mergeSong to each song of `incomingList`. */
export function mergeList(cachedList, incomingList) {
  const cachedSongs = new Map(
    getListSongs(cachedList).map(song => [song.id, song]),
  );
  return mapPageItems(incomingList, songs =>
    songs.map(song => mergeSong(cachedSongs.get(song.id), song)),
  );
}

/** Returns `list` with `newestSongs`, which is not empty, in place of the songs of that period. */
export function replaceNewestSongs(list, newestSongs) {
  const {createdAt} = newestSongs.at(-1);
  return mapPageItems(list, (songs, pageIndex) => [
    ...(pageIndex === 0 ? newestSongs : []),
    ...differenceBy(songs, newestSongs, 'id').filter(
      song => song.createdAt <= createdAt,
    ),
  ]);
}

function getListedSongs(queryClient) {
  return queryClient
    .getQueriesData({queryKey: songKeys.lists})
    .flatMap(([, list]) => getListSongs(list));
}

export function findListedSong(queryClient, songId) {
  return getListedSongs(queryClient).find(({id}) => id === songId);
}

function containsSong(list, songId) {
  return getListSongs(list).some(({id}) => id === songId);
}

function updateListsWithSong(queryClient, songId, transformItems) {
  queryClient.setQueriesData({queryKey: songKeys.lists}, list =>
    containsSong(list, songId) ? mapPageItems(list, transformItems) : undefined,
  );
}

function updateListedSong(queryClient, songId, transformSong) {
  updateListsWithSong(queryClient, songId, songs =>
    songs.map(song =>
      song.id === songId ? mergeSong(song, transformSong(song)) : song,
    ),
  );
}

export function replaceListedSong(queryClient, song) {
  updateListedSong(queryClient, song.id, () => summarizeSong(song));
}

export function removeListedSong(queryClient, songId) {
  updateListsWithSong(queryClient, songId, songs =>
    songs.filter(({id}) => id !== songId),
  );
}

export function prependListedSong(queryClient, song) {
  queryClient.setQueryData(songKeys.list(NO_FILTERS), list =>
    list && !containsSong(list, song.id)
      ? mapPageItems(list, (songs, pageIndex) =>
          pageIndex === 0 ? [summarizeSong(song), ...songs] : songs,
        )
      : undefined,
  );
}

export function storeSong(queryClient, song) {
  queryClient.setQueryData(songKeys.detail(song.id), cachedSong =>
    mergeSong(cachedSong, song),
  );
  replaceListedSong(queryClient, song);
}

/** Records the stage and progress that a WebSocket event reports for a version in flight. */
export function storeProgress(queryClient, event) {
  const {songId, versionNumber, status, progress} = event;
  const applyEvent = song => ({
    ...song,
    versions: song.versions.map(version =>
      version.number === versionNumber
        ? {...version, status, progress}
        : version,
    ),
  });
  queryClient.setQueryData(
    songKeys.detail(songId),
    song => song && mergeSong(song, applyEvent(song)),
  );
  updateListedSong(queryClient, songId, applyEvent);
}

export function isNotFound(error) {
  return error?.code === 'not_found';
}

/** Returns `{[versionId]: songId}` for every cached version that is in flight. */
export function getVersionsInFlight(queryClient) {
  const detailedSongs = queryClient
    .getQueriesData({
      queryKey: songKeys.details,
      predicate: ({state}) => Boolean(state.data) && !isNotFound(state.error),
    })
    .map(([, song]) => song);
  return Object.fromEntries(
    [...detailedSongs, ...getListedSongs(queryClient)].flatMap(song =>
      song.versions.filter(isInFlight).map(version => [version.id, song.id]),
    ),
  );
}
