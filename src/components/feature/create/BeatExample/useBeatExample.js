import {useEffect, useEffectEvent, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useBeatQuery} from '../../../../api/beats';
import useClipPlayer from '../../../../hooks/useClipPlayer';

/**
 * Plays the example of `genre` and `era`, and follows a change of either while it plays.
 * `status` is "idle", "loading", "playing" or "failed".
 */
export default function useBeatExample({genre, era, title}) {
  const isFocused = useIsFocused();
  const {data: beat, isError, isFetching, refetch} = useBeatQuery(genre, era);
  const {status: clipStatus, playClip, stopClip} = useClipPlayer();
  // True between a press and the arrival of the example's URL.
  const [isAwaitingBeat, setIsAwaitingBeat] = useState(false);
  const isClipActive = clipStatus === 'loading' || clipStatus === 'playing';

  const playBeat = () => playClip({id: beat.id, url: beat.audioUrl, title});

  const followSelection = useEffectEvent(() => {
    const shouldPlay = isFocused && (isClipActive || isAwaitingBeat);
    setIsAwaitingBeat(shouldPlay && !beat);
    if (shouldPlay && beat) {
      playBeat();
    } else if (shouldPlay) {
      stopClip();
    }
  });
  useEffect(() => followSelection(), [beat?.id, isFocused]);

  const queryStatus = isError && !isFetching ? 'failed' : 'loading';
  const status = isAwaitingBeat ? queryStatus : clipStatus;

  function togglePlayback() {
    if (status === 'loading' || status === 'playing') {
      setIsAwaitingBeat(false);
      stopClip();
    } else if (beat) {
      playBeat();
    } else {
      setIsAwaitingBeat(true);
      refetch({cancelRefetch: false});
    }
  }

  return {status, togglePlayback};
}
