import {useCatalogQuery} from '../api/catalog';
import {createDraftFromSong} from '../utils/draft/model';
import {suggestTitle} from '../utils/draft/title';
import useStartDraft from './useStartDraft';

/** Like useStartDraft, with a draft that is prefilled from an existing song. */
export default function useStartDraftFromSong() {
  const {data: catalog} = useCatalogQuery();
  const {openNewDraft, confirmationSheet} = useStartDraft();

  function startDraftFromSong(song) {
    const draft = createDraftFromSong(song);
    // A title that was only suggested follows the name again.
    const isTitleSuggested =
      catalog && song.title === suggestTitle(draft, catalog);
    openNewDraft(isTitleSuggested ? {...draft, title: null} : draft);
  }

  return {startDraftFromSong, confirmationSheet};
}
