import countCharacters from '../countCharacters';
import {normalizeLine, normalizeText} from '../normalizeText';

const FALLBACK_TITLE = 'My New Song';
const SECTION_HEADER_PATTERN =
  /\[.*?\]|\(.*?\)|^\s*(intro|verse|chorus)[\s\d]*(:|$)/gim;
const CLAUSE_END_PATTERN = /[.,;:!?…]+(?:\s|$)|\n/;

function findFirstClause(text) {
  const clauses = normalizeText(text)
    .replace(SECTION_HEADER_PATTERN, '')
    .split(CLAUSE_END_PATTERN)
    .map(normalizeLine)
    .filter(Boolean);
  // A clause of one word is usually an interjection.
  return clauses.find(clause => clause.includes(' ')) ?? clauses[0];
}

/** Returns a title from the name, or from the opening words of a song that has no name. */
export function suggestTitle(draft, catalog) {
  const name = normalizeLine(draft.recipientName);
  if (name) {
    const occasion = catalog.occasions.find(({id}) => id === draft.occasion);
    return occasion.titleTemplate.split('{name}').join(name);
  }
  const clause = findFirstClause(
    draft.lyricsMode === 'own' ? draft.ownLyrics : draft.stories.join('\n'),
  );
  return clause && countCharacters(clause) <= catalog.limits.maxTitleLength
    ? clause.replace(/^[a-z]/, letter => letter.toUpperCase())
    : FALLBACK_TITLE;
}

/** Returns the title that the song will have. */
export function getDraftTitle(draft, catalog) {
  return normalizeLine(draft.title ?? '') || suggestTitle(draft, catalog);
}
