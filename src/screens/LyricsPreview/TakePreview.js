import Undo from 'lucide-react-native/icons/undo-2';
import {useEffect, useRef, useState} from 'react';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import LyricsText from '../../components/feature/create/LyricsText';
import useDraft from '../../hooks/useDraft';
import {hasStaleLyrics} from '../../utils/draft/lyrics';
import PreviewFallback from './PreviewFallback';
import TakeActions from './TakeActions';

/** Shows the draft's approved lyrics. `takes` is the result of useLyricsTakes. */
export default function TakePreview({takes, onEdit}) {
  const [draft] = useDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useRef(null);
  const lyrics = draft.approvedLyrics;

  useEffect(() => {
    scrollRef.current.scrollTo({y: 0, animated: false});
  }, [lyrics?.text]);

  const requestTake = () =>
    lyrics.isEdited ? setIsConfirming(true) : takes.writeTake();

  function confirmTake() {
    setIsConfirming(false);
    takes.writeTake();
  }

  if (!lyrics) {
    return (
      <Screen header={<Header title="Lyrics" />} scrollRef={scrollRef}>
        <PreviewFallback error={takes.error} onRetry={takes.writeTake} />
      </Screen>
    );
  }
  const restoreButton = takes.canRestore && (
    <IconButton
      Icon={Undo}
      label="Previous take"
      onPress={takes.restorePreviousTake}
    />
  );
  return (
    <Screen
      header={<Header title="Lyrics" trailing={restoreButton} />}
      footer={
        <TakeActions
          error={takes.error}
          isWriting={takes.isPending}
          onWriteTake={requestTake}
          onEdit={onEdit}
        />
      }
      scrollRef={scrollRef}>
      {hasStaleLyrics(draft) ? (
        <Notice
          message="These lyrics were written before you changed the story."
          action={{title: 'Rewrite', onPress: requestTake}}
        />
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          We'll sing exactly these words. Other takes are free.
        </Text>
      )}
      <LyricsText lyrics={lyrics.text} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title="Replace your edits?"
        message="Another take replaces these lyrics, including the lines you changed."
        confirmTitle="Write another take"
        cancelTitle="Keep my edits"
        onConfirm={confirmTake}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
