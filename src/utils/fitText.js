// Upper bounds of advance widths in em, over the app's display and regular fonts.
const GLYPH_WIDTHS = [
  // Combining marks, the zero-width joiner, and the vowels and finals of a Hangul syllable.
  [/\p{Mn}|\u200d|[\u1160-\u11ff]/u, 0],
  [/[ Iijl.,:;!'’]/, 0.3],
  [/[frt1()-]/, 0.46],
  [/[acekvxsz?JL]/, 0.59],
  [/[mMW%@]/, 0.99],
  [/w/, 0.86],
  [/[a-z0-9EFPSTZ]/, 0.66],
  [/[ABKRVXY]/, 0.7],
  [/[A-Z&]/, 0.78],
  [/[ -\u1fff\u3000-\ud7ff]/, 1.08],
];
const EMOJI_WIDTH = 1.4;
const SHRINK_FACTOR = 0.96;
// A word that is wider than this many em may be broken across lines.
const MAX_WORD_WIDTH = 13;
// A character with its combining marks, skin tone and joined emoji, or a flag.
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

function getGlyphWidth(character) {
  const entry = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry ? entry[1] : EMOJI_WIDTH;
}

function estimateWidth(text) {
  return [...text.normalize('NFD')].reduce(
    (sum, character) => sum + getGlyphWidth(character),
    0,
  );
}

/** Returns the segments of `word` that are never broken, each with the text that precedes it. */
function splitWord(word) {
  return (word.match(/[^-]+-*|-+/g) ?? [''])
    .flatMap(part =>
      estimateWidth(part) > MAX_WORD_WIDTH
        ? part.match(GRAPHEME_PATTERN)
        : part,
    )
    .map((text, index) => ({
      text,
      separator: index === 0 ? ' ' : '',
      width: estimateWidth(text),
    }));
}

function wrapSegments([firstSegment, ...segments], maxWidth) {
  const lines = [{...firstSegment}];
  for (const segment of segments) {
    const line = lines.at(-1);
    const separatorWidth = segment.separator
      ? getGlyphWidth(segment.separator)
      : 0;
    const width = line.width + separatorWidth + segment.width;
    if (width <= maxWidth) {
      line.text += segment.separator + segment.text;
      line.width = width;
    } else {
      lines.push({...segment});
    }
  }
  return lines;
}

/** Narrows the lines as far as their count allows, so that the last is not left short. */
function balanceLines(segments, lines) {
  const longestWidth = Math.max(...lines.map(line => line.width));
  const narrowerLines = wrapSegments(segments, longestWidth * SHRINK_FACTOR);
  const isImproved =
    narrowerLines.length === lines.length &&
    narrowerLines.every(line => line.width < longestWidth);
  return isImproved ? balanceLines(segments, narrowerLines) : lines;
}

/**
 * Returns `{fontSize, lines}` for the largest size, up to `maxFontSize`, at which the single-line
 * `text` fits a box. It uses no text measurement, so every platform and scale breaks lines alike.
 */
export default function fitText(
  text,
  {width, height, maxFontSize, lineHeight},
) {
  const segments = text.split(' ').flatMap(splitWord);
  for (let fontSize = maxFontSize; ; fontSize *= SHRINK_FACTOR) {
    const maxLineWidth = width / fontSize;
    const lines = wrapSegments(segments, maxLineWidth);
    const fitsWidth = lines.every(line => line.width <= maxLineWidth);
    if (fitsWidth && lines.length * lineHeight * fontSize <= height) {
      return {
        fontSize,
        lines: balanceLines(segments, lines).map(line => line.text),
      };
    }
  }
}
