import {useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useSongQuery} from '../api/songs';
import {findListedSong} from '../api/songs/cache';
import {selectAnyDownload} from '../stores/slices/downloads';
import useDownloadedDetails from './useDownloadedDetails';

/** False for a summary, which lacks the request's fields and each version's error code. */
export function hasDetails(song) {
  return 'lyricsMode' in song;
}

/**
 * Returns `{song, query}`. Until the query has data, `song` comes from the library list or a
 * download, so that the Song screen opens at once and works offline.
 */
export default function useSong(songId) {
  const queryClient = useQueryClient();
  const query = useSongQuery(songId);
  const download = useSelector(state => selectAnyDownload(state, songId));
  const savedSong = useDownloadedDetails(download).data?.song;
  if (query.data) {
    return {song: query.data, query};
  }
  const summary = findListedSong(queryClient, songId) ?? download?.song;
  return {song: summary && {...savedSong, ...summary}, query};
}
