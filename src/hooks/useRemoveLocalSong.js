import {useCallback} from 'react';
import useDownloads from './useDownloads';
import usePlayer from './usePlayer';

/** Returns a function that takes a deleted song's id, stops its playback and deletes its files. */
export default function useRemoveLocalSong() {
  const downloads = useDownloads();
  const player = usePlayer();
  return useCallback(
    songId => {
      player.removeSong(songId);
      downloads.removeSongDownloads(songId);
    },
    [downloads, player],
  );
}
