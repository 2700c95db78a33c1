"""Detection of a title above the lyrics."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.cleanup import extract_content_rows
from keepsong.engine.lyrics.directions import normalize_words
from keepsong.engine.lyrics.stanzas import Stanza

LABELLED_TITLE_PATTERN = re.compile(r'#+ .*|\W*(?:song )?title:.*|".*" lyrics', re.IGNORECASE)
BOLD_ROW_PATTERN = re.compile(r"[^\w*]*\*\*[^*]+\*\*\W*")


def starts_with_title(text: str, stanzas: Sequence[Stanza], song_title: str) -> bool:
    """Return whether the first of text's stanzas is one row that gives a title."""
    if not any(stanza.lines for stanza in stanzas[1:]):
        return False
    first_row = next(filter(normalize_words, extract_content_rows(text)), "")
    words = normalize_words(first_row)
    if words != normalize_words(" ".join(line.text for line in stanzas[0].lines)):
        return False
    return bool(
        normalize_words(song_title) in (words, words.removesuffix(" lyrics"))
        or LABELLED_TITLE_PATTERN.fullmatch(first_row)
        or (BOLD_ROW_PATTERN.fullmatch(first_row) and stanzas[1].header.kind)
    )
