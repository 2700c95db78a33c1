import ScrollText from 'lucide-react-native/icons/scroll-text';
import {hasStaleLyrics} from '../../../../utils/draft/lyrics';
import ListRow from '../../../common/ListRow';
import Notice from '../../../common/Notice';

function getRowTexts({lyricsMode, approvedLyrics}) {
  if (lyricsMode === 'own') {
    return {
      title: 'Preview the lyrics',
      subtitle: 'See how they will be sung',
    };
  }
  if (!approvedLyrics) {
    return {
      title: 'Preview the lyrics',
      subtitle: 'Read and edit them first, free',
    };
  }
  const verb = approvedLyrics.isEdited ? 'edited' : 'previewed';
  return {title: 'Your lyrics', subtitle: `Sung exactly as you ${verb} them`};
}

/** `refusal` is a message about the approved lyrics. */
export default function LyricsSummary({draft, refusal, onOpen}) {
  return (
    <>
      <ListRow
        isCard
        Icon={ScrollText}
        {...getRowTexts(draft)}
        onPress={onOpen}
      />
      {refusal && (
        <Notice
          tone="error"
          message={refusal}
          action={{title: 'Fix', onPress: onOpen}}
        />
      )}
      {hasStaleLyrics(draft) && (
        <Notice
          message="You changed the story after these lyrics were written."
          action={{title: 'Check', onPress: onOpen}}
        />
      )}
    </>
  );
}
