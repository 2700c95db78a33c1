"""Detection of a title above the lyrics."""

import re
from collections.abc import Sequence

from keepsong.engine.lyrics.cleanup import extract_content_rows
from keepsong.engine.lyrics.directions import normalize_words
from keepsong.engine.lyrics.stanzas import Stanza

LABELLED_TITLE_PATTERN = re.compile(r'#+ (?!1 ).*|\W*(?:song )?title:.*|".*" lyrics', re.IGNORECASE)
BOLD_ROW_PATTERN = re.compile(r"[^\w*]*\*\*[^*]+\*\*\W*")


def starts_with_title(text: str, stanzas: Sequence[Stanza], song_title: str) -> bool:
    """Return whether the first of text's stanzas is one row that gives a title."""
    if not any(stanza.lines for stanza in stanzas[1:]):
        return False
    first_row = next(filter(normalize_words, extract_content_rows(text)), "")
    words = normalize_words(first_row)
    if words != normalize_words(" ".join(line.text for line in stanzas[0].lines)):
        return False
    repeats_song_title = normalize_words(song_title) in (words, words.removesuffix(" lyrics"))
    return bool(
        (repeats_song_title and not has_similar_lone_lines(stanzas))
        or LABELLED_TITLE_PATTERN.fullmatch(first_row)
        or (BOLD_ROW_PATTERN.fullmatch(first_row) and stanzas[1].header.kind)
    )


def has_similar_lone_lines(stanzas: Sequence[Stanza]) -> bool:
    """Return whether the first stanza recurs as a refrain, or every stanza is a lone line."""
    return stanzas[0] in stanzas[1:] or all(
        len(stanza.lines) == 1 and not stanza.header.kind for stanza in stanzas
    )
