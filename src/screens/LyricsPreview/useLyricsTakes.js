import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useLyricsPreviewMutation} from '../../api/previews';
import useDraft from '../../hooks/useDraft';
import useIsOnline from '../../hooks/useIsOnline';
import {approveLyrics} from '../../utils/draft/lyrics';

/**
 * Writes takes into the draft's approved lyrics, so the take on screen is always the one that is
 * sung. The first is written unasked if there is none, or if the route's `shouldRewrite` param is set.
 */
export default function useLyricsTakes(request) {
  const shouldRewrite = useRoute().params?.shouldRewrite;
  const isOnline = useIsOnline();
  const [draft, changeDraft] = useDraft();
  const {mutate, isIdle, isPending, error} = useLyricsPreviewMutation();
  const [previousTakes, setPreviousTakes] = useState([]);
  const currentTake = draft.approvedLyrics;

  function storeTake({lyrics}) {
    setPreviousTakes(currentTake ? [...previousTakes, currentTake] : []);
    changeDraft({
      approvedLyrics: approveLyrics(draft, {text: lyrics, isEdited: false}),
    });
  }

  function writeTake() {
    mutate({...request, approvedLyrics: null}, {onSuccess: storeTake});
  }

  function restorePreviousTake() {
    changeDraft({approvedLyrics: previousTakes.at(-1)});
    setPreviousTakes(previousTakes.slice(0, -1));
  }

  const writeFirstTake = useEffectEvent(() => {
    if (isIdle && (shouldRewrite || !currentTake)) {
      writeTake();
    }
  });
  useEffect(() => {
    if (isOnline) {
      writeFirstTake();
    }
  }, [isOnline]);

  return {
    writeTake,
    restorePreviousTake,
    canRestore:
      previousTakes.length > 0 && !currentTake?.isEdited && !isPending,
    isPending,
    error,
  };
}
