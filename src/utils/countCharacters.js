import {normalizeLine, normalizeText} from './normalizeText';

/** Returns the length that the server's limits apply to: the normalized text's code points. */
export default function countCharacters(text, {isMultiline = true} = {}) {
  return [...(isMultiline ? normalizeText(text) : normalizeLine(text))].length;
}
