import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import StaleLyricsSheet from '../../components/feature/create/StaleLyricsSheet';
import useDraft from '../../hooks/useDraft';
import ROUTES from '../../navigator/routes';
import {approveLyrics, hasStaleLyrics} from '../../utils/draft/lyrics';

/**
 * `confirmLyrics()` calls `onConfirm`, but first asks what to do with approved lyrics that predate
 * the story. The caller renders `staleLyricsSheet`.
 */
export default function useStaleLyricsCheck(onConfirm) {
  const navigation = useNavigation();
  const [draft, changeDraft] = useDraft();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function keepLyrics() {
    setIsSheetOpen(false);
    changeDraft({approvedLyrics: approveLyrics(draft, draft.approvedLyrics)});
    onConfirm();
  }

  function rewriteLyrics() {
    setIsSheetOpen(false);
    navigation.navigate(ROUTES.lyricsPreview, {shouldRewrite: true});
  }

  return {
    confirmLyrics: () =>
      hasStaleLyrics(draft) ? setIsSheetOpen(true) : onConfirm(),
    staleLyricsSheet: (
      <StaleLyricsSheet
        isOpen={isSheetOpen}
        isEdited={draft.approvedLyrics?.isEdited}
        onKeep={keepLyrics}
        onRewrite={rewriteLyrics}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
