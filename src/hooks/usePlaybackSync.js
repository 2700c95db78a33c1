import {useEffect} from 'react';
import usePlayer from './usePlayer';

/** Mirrors the audio service to the player slice, and stops playback when the account unmounts. */
export default function usePlaybackSync() {
  const player = usePlayer();
  useEffect(() => {
    const unsubscribe = player.subscribeToAudio();
    return () => {
      unsubscribe();
      player.stopPlayback();
    };
  }, [player]);
}
