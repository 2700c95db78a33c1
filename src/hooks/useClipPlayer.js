import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import usePlayer from './usePlayer';

// A clip has no Resume control, so one that a call or the lock screen paused counts as idle.
function selectClipStatus({player}) {
  return player.track?.clipId && player.status !== 'paused'
    ? player.status
    : 'idle';
}

/**
 * Plays a short clip, such as a beat example, in place of any song. The clip stops when the screen
 * loses focus. `status` is "idle", "loading", "playing" or "failed".
 */
export default function useClipPlayer() {
  const player = usePlayer();
  const status = useSelector(selectClipStatus);
  const playClip = useCallback(clip => player.playClip(clip), [player]);
  const stopClip = useCallback(() => player.stopClip(), [player]);
  useFocusEffect(useCallback(() => stopClip, [stopClip]));

  return {status, playClip, stopClip};
}
