import {normalizeLine} from '../normalizeText';

/**
 * Previewed lyrics. `storyFingerprint` identifies the story for which the user accepted them.
 * @typedef {{text: string, isEdited: boolean, storyFingerprint: string}} ApprovedLyrics
 */

function getStoryFingerprint(draft) {
  const texts = [draft.recipientName, draft.relationship, ...draft.stories];
  return JSON.stringify([draft.eventDate, ...texts.map(normalizeLine)]);
}

/** @returns {ApprovedLyrics} */
export function approveLyrics(draft, {text, isEdited}) {
  return {text, isEdited, storyFingerprint: getStoryFingerprint(draft)};
}

/** Returns the approved lyrics if the draft's lyrics mode uses them, and otherwise null. */
export function getActiveApprovedLyrics(draft) {
  return draft.lyricsMode === 'generated' ? draft.approvedLyrics : null;
}

/** True if the story has changed since the user accepted the lyrics that would be sung. */
export function hasStaleLyrics(draft) {
  const lyrics = getActiveApprovedLyrics(draft);
  return (
    lyrics !== null && lyrics.storyFingerprint !== getStoryFingerprint(draft)
  );
}
