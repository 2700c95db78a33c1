import {normalizeLine, normalizeText} from '../normalizeText';
import {getActiveApprovedLyrics} from './lyrics';
import {getDraftTitle} from './title';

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
