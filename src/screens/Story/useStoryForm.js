import {useFocusEffect, useRoute} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {set, useForm} from 'react-hook-form';
import {useStore} from 'react-redux';
import {selectDraft, updateDraft} from '../../stores/slices/draft';
import {validateStory} from '../../utils/draft/validation';

// Copies `stories`, because the form mutates its arrays and the store freezes its own.
function copyStory({
  recipientName,
  relationship,
  eventDate,
  stories,
  lyricsMode,
  ownLyrics,
}) {
  return {
    recipientName,
    relationship,
    eventDate,
    stories: [...stories],
    lyricsMode,
    ownLyrics,
  };
}

function resolveStory(values, {occasion, limits}) {
  const errors = {};
  Object.entries(validateStory(values, occasion, limits)).forEach(
    ([path, message]) => set(errors, path, {type: 'validate', message}),
  );
  return {values, errors};
}

/**
 * The story's form, which saves every change to the draft. The route's `fieldErrors` param holds
 * refusals by field path; the first of those fields takes the focus.
 */
export default function useStoryForm(occasion, limits) {
  const store = useStore();
  const fieldErrors = useRoute().params?.fieldErrors;
  const readStory = useCallback(
    () => copyStory(selectDraft(store.getState())),
    [store],
  );
  const form = useForm({
    defaultValues: readStory(),
    resolver: resolveStory,
    context: {occasion, limits},
  });
  const {reset, setError, subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({type, values}) {
          if (type === 'change') {
            store.dispatch(updateDraft(copyStory(values)));
          }
        },
      }),
    [store, subscribe],
  );

  // A second Story screen, opened from Review, may have changed the draft.
  useFocusEffect(
    useCallback(() => {
      reset(readStory(), {keepErrors: true, keepFieldsRef: true});
    }, [readStory, reset]),
  );

  useEffect(() => {
    Object.entries(fieldErrors ?? {}).forEach(([path, message], index) =>
      setError(path, {message}, {shouldFocus: index === 0}),
    );
  }, [fieldErrors, setError]);

  return form;
}
