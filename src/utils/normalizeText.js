/* eslint-disable no-control-regex -- These patterns exist to match control characters. */
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\x85\u2028\u2029]/g;
// Control characters, lone surrogates, soft hyphens, zero-width spaces and byte order marks.
// Group 1 keeps surrogate pairs. With the u flag, Babel's output would also remove a neighbour.
const INVISIBLE_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u2060\ufeff\ud800-\udfff]/g;

/** Matches normalize_text in server/keepsong/text.py. */
export function normalizeText(text) {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '$1')
    .normalize('NFC')
    .trim();
}

/** Matches normalize_line in server/keepsong/text.py. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}
