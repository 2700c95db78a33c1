"""Detection of the names that a song will contain, for the app's hint fields."""

from keepsong.engine.lyrics.rows import extract_sung_texts
from keepsong.engine.pronunciation.expansion import expand_text
from keepsong.engine.pronunciation.proper_nouns import find_proper_nouns
from keepsong.engine.pronunciation.spelling import build_name_key
from keepsong.engine.request import MAX_HINT_COUNT, MAX_NAME_LENGTH, SongRequest


def find_names(request: SongRequest) -> tuple[str, ...]:
    """Return the recipient's name, then other proper nouns in order, up to MAX_HINT_COUNT."""
    lyrics = request.verbatim_lyrics
    texts = request.stories if lyrics is None else extract_sung_texts(lyrics)
    recipient_names = [request.recipient_name] if request.recipient_name else []
    recipient_keys = collect_name_keys(request.recipient_name or "")
    other_names = [
        name
        for name in find_proper_nouns(texts)
        if len(name) <= MAX_NAME_LENGTH and not collect_name_keys(name) <= recipient_keys
    ]
    return (*recipient_names, *other_names)[:MAX_HINT_COUNT]


def collect_name_keys(name: str) -> set[str]:
    return set(map(build_name_key, expand_text(name)))
