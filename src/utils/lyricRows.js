const MIN_INTERLUDE_SEC = 6;
// A row becomes active this early, so that it has scrolled into place when its first word is sung.
const ROW_LEAD_SEC = 0.3;

const SECTION_TITLES = {
  intro: 'Intro',
  verse: 'Verse',
  pre_chorus: 'Pre-chorus',
  chorus: 'Chorus',
  bridge: 'Bridge',
  outro: 'Outro',
};

/**
 * Converts timed lines to display rows. A line's row has `text`, `words` and, at the start of a
 * section, `sectionTitle`. A long gap becomes a row with `isInterlude` and `endSec`.
 */
export function buildLyricRows(lines) {
  return lines.flatMap((line, lineIndex) => {
    const previousLine = lines[lineIndex - 1];
    const gapStartSec = previousLine?.words.at(-1).endSec ?? 0;
    const {startSec} = line.words[0];
    const startsSection = line.sectionIndex !== previousLine?.sectionIndex;
    const row = {
      startSec,
      text: line.text,
      words: line.words,
      sectionTitle: startsSection ? SECTION_TITLES[line.section] : undefined,
    };
    return startSec - gapStartSec < MIN_INTERLUDE_SEC
      ? [row]
      : [{isInterlude: true, startSec: gapStartSec, endSec: startSec}, row];
  });
}

/** Returns -1 before the first row. */
export function findActiveRowIndex(rows, positionSec) {
  return rows.findLastIndex(row => row.startSec - ROW_LEAD_SEC <= positionSec);
}

export function countStartedWords(words, positionSec) {
  return words.findLastIndex(word => word.startSec <= positionSec) + 1;
}
