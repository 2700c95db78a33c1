import {useQueryClient} from '@tanstack/react-query';
import intersectionBy from 'lodash/intersectionBy';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {reloadSongList, useSongListQuery} from '../api/songs';
import {getListSongs} from '../api/songs/cache';
import {selectDownloadedSongs} from '../stores/slices/downloads';
import filterSongs from '../utils/filterSongs';
import useDebouncedValue from './useDebouncedValue';
import useIsOnline from './useIsOnline';

export const DOWNLOADED_FILTER = 'downloaded';
const SEARCH_DELAY_MS = 250;

// The cached library and every download, which may be older than the cached pages.
function useLocalSongs(search, filter) {
  const {data: library} = useSongListQuery();
  const downloadedSongs = useSelector(selectDownloadedSongs);
  return useMemo(() => {
    const songs = orderBy(
      unionBy(getListSongs(library), downloadedSongs, 'id'),
      'createdAt',
      'desc',
    );
    return filter === DOWNLOADED_FILTER
      ? filterSongs(intersectionBy(songs, downloadedSongs, 'id'), {search})
      : filterSongs(songs, {search, status: filter});
  }, [downloadedSongs, filter, library, search]);
}

/**
 * Returns the `songs` that match `search` and `filter`, which is a song status, DOWNLOADED_FILTER
 * or undefined. They come from this phone until the server answers, and whenever it cannot.
 * `isComplete` is false while the server may still add matches, and `query` is the request for them.
 */
export default function useLibrarySongs(search, filter) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const localSongs = useLocalSongs(search, filter);
  const debouncedSearch = useDebouncedValue(search, SEARCH_DELAY_MS);
  const isLocalOnly = !isOnline || filter === DOWNLOADED_FILTER;
  const serverFilters = isLocalOnly
    ? {}
    : {search: debouncedSearch || undefined, status: filter};
  const query = useSongListQuery(serverFilters);
  const serverSongs = useMemo(() => getListSongs(query.data), [query.data]);

  const hasServerResult =
    !isLocalOnly && search === debouncedSearch && Boolean(query.data);
  return {
    songs: hasServerResult ? serverSongs : localSongs,
    isComplete: hasServerResult || (isLocalOnly && Boolean(query.data)),
    hasNextPage: hasServerResult && query.hasNextPage,
    query,
    reloadSongs: () => reloadSongList(queryClient, serverFilters),
  };
}
