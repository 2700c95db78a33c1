import {useState} from 'react';
import {useLyricsPreviewMutation} from '../../api/previews';
import Button from '../../components/common/Button';
import CountedField from '../../components/common/CountedField';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import useDraft from '../../hooks/useDraft';
import {getLyricsError} from '../../utils/draft/validation';
import styles from './LyricsPreview.style';

/** Edits the draft's approved lyrics in place. `request` is the draft's song request. */
export default function LyricsEditor({request, limits, initialError, onDone}) {
  const [{approvedLyrics}, changeDraft] = useDraft();
  const [errorMessage, setErrorMessage] = useState(initialError);
  const {mutate: formatLyrics, isPending} = useLyricsPreviewMutation();

  function changeText(text) {
    setErrorMessage(undefined);
    changeDraft({approvedLyrics: {...approvedLyrics, text, isEdited: true}});
  }

  function storeFormattedLyrics({lyrics}) {
    // Formatting writes out repeats and drops directions, which can take the text past a limit.
    if (!getLyricsError(lyrics, limits)) {
      changeDraft({approvedLyrics: {...approvedLyrics, text: lyrics}});
    }
    onDone();
  }

  // Editing works offline: lyrics that could not be checked now are checked on Create.
  function handleCheckError({fields}) {
    if (fields.approvedLyrics) {
      setErrorMessage(fields.approvedLyrics);
    } else {
      onDone();
    }
  }

  function finishEditing() {
    const lengthError = getLyricsError(approvedLyrics.text, limits);
    setErrorMessage(lengthError);
    if (!lengthError) {
      formatLyrics(request, {
        onSuccess: storeFormattedLyrics,
        onError: handleCheckError,
      });
    }
  }

  return (
    <Screen
      header={<Header title="Edit lyrics" />}
      footer={
        <Button title="Done" isBusy={isPending} onPress={finishEditing} />
      }
      isScrollable={false}>
      <CountedField
        multiline
        label="Your lyrics"
        value={approvedLyrics.text}
        maxCharacters={limits.maxLyricsLength}
        error={errorMessage}
        readOnly={isPending}
        style={styles.editor}
        inputStyle={styles.editorInput}
        onChangeText={changeText}
      />
    </Screen>
  );
}
