import {createDraftFromSong} from '../utils/draft/model';
import useStartDraft from './useStartDraft';

/** Like useStartDraft, with a draft that is prefilled from an existing song. */
export default function useStartDraftFromSong() {
  const {openNewDraft, confirmationSheet} = useStartDraft();
  return {
    startDraftFromSong: song => openNewDraft(createDraftFromSong(song)),
    confirmationSheet,
  };
}
