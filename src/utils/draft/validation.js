import countCharacters from '../countCharacters';
import getLengthError from '../getLengthError';
import {normalizeText} from '../normalizeText';

const SINGLE_LINE = {isMultiline: false};

// Each validate function returns messages by field path, in the form of ApiError's `fields`.
function removeValidFields(messages) {
  return Object.fromEntries(
    Object.entries(messages).filter(([, message]) => message),
  );
}

function getNameError(name, occasion, limits) {
  return occasion.isNameRequired && !normalizeText(name)
    ? 'Tell us who the song is for.'
    : getLengthError(name, limits.maxNameLength, SINGLE_LINE);
}

export function getTitleError(title, limits) {
  return normalizeText(title)
    ? getLengthError(title, limits.maxTitleLength, SINGLE_LINE)
    : 'Give the song a title.';
}

export function getLyricsError(lyrics, limits) {
  return countCharacters(lyrics) < limits.minLyricsLength
    ? `Write at least ${limits.minLyricsLength} characters.`
    : getLengthError(lyrics, limits.maxLyricsLength);
}

function validateAnswers(stories, occasion, limits) {
  if (!occasion.isNameRequired && !stories.some(normalizeText)) {
    return {
      'stories.0': 'Tell us in a few words what the song should be about.',
    };
  }
  return Object.fromEntries(
    stories.map((story, index) => [
      `stories.${index}`,
      getLengthError(story, limits.maxStoryLength),
    ]),
  );
}

/** Validates the fields of the Story screen. */
export function validateStory(story, occasion, limits) {
  return removeValidFields({
    recipientName: getNameError(story.recipientName, occasion, limits),
    relationship: getLengthError(
      story.relationship,
      limits.maxNameLength,
      SINGLE_LINE,
    ),
    ...(story.lyricsMode === 'own'
      ? {ownLyrics: getLyricsError(story.ownLyrics, limits)}
      : validateAnswers(story.stories, occasion, limits)),
  });
}

/** Validates the result of buildSongRequest. */
export function validateSongRequest(request, occasion, limits) {
  const {approvedLyrics, recipientName, relationship} = request;
  const story = {
    ...request,
    recipientName: recipientName ?? '',
    relationship: relationship ?? '',
  };
  return removeValidFields({
    ...validateStory(story, occasion, limits),
    title: getTitleError(request.title, limits),
    // The server would take emptied lyrics for none and write new ones.
    approvedLyrics:
      approvedLyrics !== null && getLyricsError(approvedLyrics, limits),
  });
}
