import {normalizeText} from '../normalizeText';
import {approveLyrics} from './lyrics';

/**
 * A cover choice. null stands for the occasion's artwork.
 * @typedef {null
 *   | {type: 'photo', fileReference?: string, uri?: string}
 *   | {type: 'design', templateId: string, paletteId: string}
 *   | {type: 'uploaded', coverId: string, coverUrl: string}} Cover
 */

/**
 * @typedef {object} Draft
 * @property {string} occasion
 * @property {string | null} title null until the user changes the suggested title.
 * @property {string} recipientName
 * @property {string} relationship
 * @property {string | null} eventDate An ISO date.
 * @property {string[]} stories
 * @property {'generated' | 'own'} lyricsMode
 * @property {string} ownLyrics
 * @property {import('./lyrics').ApprovedLyrics | null} approvedLyrics
 * @property {{genre: string, mood: string, tempo: string, vocal: string, era: string}} sound
 * @property {{name: string, hint: string}[]} pronunciations
 * @property {Cover} cover
 */

const EMPTY_STORIES = ['', '', ''];

/** @returns {Draft} */
export function createEmptyDraft(occasion) {
  return {
    occasion: occasion.id,
    title: null,
    recipientName: '',
    relationship: '',
    eventDate: null,
    stories: EMPTY_STORIES,
    lyricsMode: 'generated',
    ownLyrics: '',
    approvedLyrics: null,
    sound: occasion.defaultSound,
    pronunciations: [],
    cover: null,
  };
}

/** @returns {Cover} */
export function getSongCover({coverId, coverUrl}) {
  return coverId ? {type: 'uploaded', coverId, coverUrl} : null;
}

/** @returns {Draft} */
export function createDraftFromSong(song) {
  const {genre, mood, tempo, vocal, era} = song;
  const draft = {
    occasion: song.occasion,
    title: song.title,
    recipientName: song.recipientName ?? '',
    relationship: song.relationship ?? '',
    eventDate: song.eventDate,
    stories: EMPTY_STORIES.map((_, index) => song.stories[index] ?? ''),
    lyricsMode: song.lyricsMode,
    ownLyrics: song.ownLyrics ?? '',
    sound: {genre, mood, tempo, vocal, era},
    pronunciations: song.pronunciations,
    cover: getSongCover(song),
  };
  const approvedLyrics = song.approvedLyrics
    ? approveLyrics(draft, {text: song.approvedLyrics, isEdited: false})
    : null;
  return {...draft, approvedLyrics};
}

/** False if replacing `draft`, which may be null, loses nothing that the user entered. */
export function hasUserContent(draft) {
  if (!draft) {
    return false;
  }
  const texts = [
    draft.title ?? '',
    draft.recipientName,
    draft.relationship,
    draft.ownLyrics,
    ...draft.stories,
  ];
  const choices = [draft.eventDate, draft.approvedLyrics, draft.cover];
  return texts.some(normalizeText) || choices.some(Boolean);
}
