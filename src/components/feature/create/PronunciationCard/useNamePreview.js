import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {getErrorMessage} from '../../../../api/errors';
import {usePronunciationPreviewMutation} from '../../../../api/previews';
import useClipPlayer from '../../../../hooks/useClipPlayer';

const PLAYBACK_ERROR_MESSAGE = "That didn't play. Try again.";

/** Sings one name at a time in the sound of `request`. */
export default function useNamePreview(request) {
  const {status: clipStatus, playClip, stopClip} = useClipPlayer();
  const {mutate, reset, variables, isPending, error} =
    usePronunciationPreviewMutation();
  // reset also detaches a pending preview, which would otherwise play on the next screen.
  useFocusEffect(useCallback(() => reset, [reset]));

  function stopPreview() {
    reset();
    stopClip();
  }

  function playPreview({name, hint}) {
    stopClip();
    // The title and other hints are left out, so that their refusals cannot appear under this name.
    mutate(
      {...request, title: name, name, pronunciations: [{name, hint}]},
      {
        onSuccess: ({audioUrl}) =>
          playClip({id: audioUrl, url: audioUrl, title: name}),
      },
    );
  }

  /** Returns `{status, errorMessage}`, where `status` is one of useClipPlayer's. */
  function getPreviewState(name) {
    if (variables?.name !== name) {
      return {status: 'idle'};
    }
    if (error || clipStatus === 'failed') {
      return {
        status: 'failed',
        errorMessage: error ? getErrorMessage(error) : PLAYBACK_ERROR_MESSAGE,
      };
    }
    return {status: isPending ? 'loading' : clipStatus};
  }

  return {playPreview, stopPreview, getPreviewState};
}
