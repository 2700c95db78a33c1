import {normalizeLine, normalizeText} from '../normalizeText';
import {getActiveApprovedLyrics} from './lyrics';
import {getDraftTitle} from './title';

// The API requires a title, but a preview does not depend on it.
const PREVIEW_TITLE = 'Preview';

/**
 * Leaves out the fields of the lyrics mode that is not in use.
 * @returns {import('../../api/schema').components['schemas']['SongRequest']}
 */
export function buildSongRequest(draft, catalog) {
  const hasOwnLyrics = draft.lyricsMode === 'own';
  return {
    title: getDraftTitle(draft, catalog),
    occasion: draft.occasion,
    recipientName: normalizeLine(draft.recipientName) || null,
    relationship: normalizeLine(draft.relationship) || null,
    eventDate: draft.eventDate,
    stories: hasOwnLyrics ? [] : draft.stories.map(normalizeText),
    lyricsMode: draft.lyricsMode,
    ownLyrics: hasOwnLyrics ? normalizeText(draft.ownLyrics) : null,
    approvedLyrics: getActiveApprovedLyrics(draft)?.text ?? null,
    ...draft.sound,
    pronunciations: draft.pronunciations.filter(({hint}) =>
      normalizeLine(hint),
    ),
  };
}

/** Returns a request without the title and hints, so that editing those repeats no preview. */
export function buildPreviewRequest(draft, catalog) {
  return {
    ...buildSongRequest(draft, catalog),
    title: PREVIEW_TITLE,
    pronunciations: [],
  };
}
