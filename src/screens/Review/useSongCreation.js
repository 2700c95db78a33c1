import {nanoid} from '@reduxjs/toolkit';
import {useMutation} from '@tanstack/react-query';
import {useSelector, useStore} from 'react-redux';
import {ApiError} from '../../api/errors';
import {useCreateSongMutation} from '../../api/songs';
import useCoverUpload from '../../components/feature/cover/useCoverUpload';
import {selectSubmission, setSubmission} from '../../stores/slices/draft';
import {validateSongRequest} from '../../utils/draft/validation';

// Any other failure, such as a timeout or a 401, leaves open whether an earlier try was charged.
const CONCLUSIVE_STATUSES = [402, 404, 409, 422];

/**
 * Returns the `mutation` that validates `request`, uploads `cover` and creates the song, and the
 * cover's `canvas`.
 *
 * The idempotency key is stored before the request is sent and kept until the outcome is known, even
 * across a restart. If a reply was lost, an unchanged request therefore returns the first song, and
 * a changed one is refused with "idempotency_conflict" instead of being charged silently.
 */
export default function useSongCreation({request, cover, occasion, limits}) {
  const store = useStore();
  const {mutateAsync: createSong} = useCreateSongMutation();
  const {sendWithCover, canvas} = useCoverUpload({
    cover,
    occasionId: occasion.id,
    title: request.title,
  });
  const fingerprint = JSON.stringify([request, cover]);

  function selectMatchingSubmission(state) {
    const submission = selectSubmission(state);
    return submission?.fingerprint === fingerprint ? submission : null;
  }

  async function sendRequest(coverId) {
    const idempotencyKey =
      selectSubmission(store.getState())?.idempotencyKey ?? nanoid();
    store.dispatch(setSubmission({fingerprint, idempotencyKey, coverId}));
    try {
      return await createSong({request: {...request, coverId}, idempotencyKey});
    } catch (error) {
      if (CONCLUSIVE_STATUSES.includes(error.status)) {
        store.dispatch(setSubmission(null));
      }
      throw error;
    }
  }

  function submitDraft() {
    const fields = validateSongRequest(request, occasion, limits);
    const [message] = Object.values(fields);
    if (message) {
      throw new ApiError({code: 'invalid_request', message, fields});
    }
    return sendWithCover(
      sendRequest,
      selectMatchingSubmission(store.getState())?.coverId,
    );
  }

  const mutation = useMutation({mutationFn: submitDraft});
  const isRetry = useSelector(selectMatchingSubmission) !== null;
  return {mutation, isRetry, canvas};
}
