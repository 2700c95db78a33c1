"""Checks that a request may and can be sung, made before any credit is spent."""

from collections.abc import Iterator

from keepsong.engine.composition.limits import MAX_LINE_COUNT, MAX_SYLLABLE_COUNT
from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.lyrics.parser import parse_lyrics
from keepsong.engine.lyrics.rows import extract_sung_texts
from keepsong.engine.lyrics.stanzas import RepeatLimitError
from keepsong.engine.options import LyricsMode, Occasion
from keepsong.engine.pronunciation.expansion import expand_text
from keepsong.engine.pronunciation.hints import (
    MAX_NAME_SYLLABLE_COUNT,
    InvalidHintError,
    transcribe_hint,
)
from keepsong.engine.pronunciation.language import is_english
from keepsong.engine.pronunciation.pronouncer import count_syllables, pronounce_lyrics
from keepsong.engine.request import SongRequest
from keepsong.engine.safety.policy import Category
from keepsong.engine.safety.screening import find_violation

MAX_WORD_SYLLABLE_COUNT = 24

CONTENT_MESSAGES = {
    Category.THREAT: "We can't make a song that threatens or wishes harm. Please reword this.",
    Category.HATE: "We can't make a song with slurs or hate. Please reword this.",
    Category.SEXUAL: "We can't make a song with explicit sexual content. Please reword this.",
    Category.HARASSMENT: "We can't make a song that degrades someone. Please reword this.",
}
HINT_MESSAGE = "Spell it the way it sounds, in English letters, like shi-VAWN."
NAME_WITHOUT_LETTERS_MESSAGE = "Write the name in letters so we can sing it."
NAME_TOO_LONG_MESSAGE = "That name is too long to sing. What do you call them for short?"
NO_IDEA_MESSAGE = "Tell us in a few words what the song should be about."
NO_WORDS_MESSAGE = "We couldn't find any words to sing. Write your lyrics in English."
NOT_ENGLISH_MESSAGE = (
    "We only sing in English, so please write this in English. "
    "Names and short phrases in other languages are fine."
)
TOO_MANY_LINES_MESSAGE = (
    f"These lyrics run past {MAX_LINE_COUNT} lines, counting repeats. Cut some lines or repeats."
)
TOO_MANY_SYLLABLES_MESSAGE = (
    "These lyrics won't fit in four minutes, counting repeats and numbers. Cut about {percent}%."
)
WORD_TOO_LONG_MESSAGE = "“{word:.20}…” is too long to sing in one breath. Shorten it or add spaces."


def validate_request(request: SongRequest) -> None:
    """Raise RequestRefusedError unless every field that is in use can be sung."""
    for field, text in list_texts(request):
        validate_content(field, text, request.recipient_name)
    if request.recipient_name:
        validate_name_length("recipientName", request.recipient_name)
    validate_hints(request)
    if request.verbatim_lyrics is None:
        validate_stories(request)
    else:
        validate_lyrics_language(request.verbatim_lyrics, request)
        validate_lyrics_length(request.verbatim_lyrics, request)


def validate_content(field: str, text: str, recipient_name: str | None) -> None:
    if category := find_violation(text, recipient_name):
        raise RequestRefusedError("content_rejected", field, CONTENT_MESSAGES[category])


def list_texts(request: SongRequest) -> Iterator[tuple[str, str]]:
    """Yield the path and text of each field that is sung or displayed."""
    yield "recipientName", request.recipient_name or ""
    yield "relationship", request.relationship or ""
    if request.verbatim_lyrics is None:
        yield from ((f"stories.{index}", story) for index, story in enumerate(request.stories))
    else:
        field = get_lyrics_field(request)
        yield from ((field, text) for text in list_screened_forms(request.verbatim_lyrics))
    yield "title", request.title
    for index, hint in enumerate(request.pronunciations):
        yield f"pronunciations.{index}.name", hint.name
        yield f"pronunciations.{index}.hint", f"{hint.hint}. {hint.hint.replace('-', '')}"


def list_screened_forms(lyrics_text: str) -> list[str]:
    """Return lyrics_text with and without directions, whose removal makes other words adjacent."""
    sung_text = "\n".join(extract_sung_texts(lyrics_text))
    return [lyrics_text] if sung_text == lyrics_text else [lyrics_text, sung_text]


def validate_name_length(field: str, name: str) -> None:
    syllable_count = count_syllables(name)
    if syllable_count == 0:
        raise RequestRefusedError("unsupported_language", field, NAME_WITHOUT_LETTERS_MESSAGE)
    if syllable_count > MAX_NAME_SYLLABLE_COUNT:
        raise RequestRefusedError("lyrics_too_long", field, NAME_TOO_LONG_MESSAGE)


def validate_hints(request: SongRequest) -> None:
    for index, hint in enumerate(request.pronunciations):
        try:
            transcribe_hint(hint)
        except InvalidHintError as error:
            field = f"pronunciations.{index}.hint"
            raise RequestRefusedError("invalid_hint", field, HINT_MESSAGE) from error


def validate_stories(request: SongRequest) -> None:
    if request.occasion is Occasion.FREE_IDEA and not any(map(expand_text, request.stories)):
        raise RequestRefusedError("unsupported_language", "stories.0", NO_IDEA_MESSAGE)
    for index, story in enumerate(request.stories):
        if not is_english(story, list_known_names(request)):
            raise RequestRefusedError(
                "unsupported_language", f"stories.{index}", NOT_ENGLISH_MESSAGE
            )


def validate_lyrics_language(text: str, request: SongRequest) -> None:
    sung_text = "\n".join(extract_sung_texts(text))
    field = get_lyrics_field(request)
    if not any(map(str.isalpha, sung_text)):
        raise RequestRefusedError("unsupported_language", field, NO_WORDS_MESSAGE)
    if not is_english(sung_text, list_known_names(request)):
        raise RequestRefusedError("unsupported_language", field, NOT_ENGLISH_MESSAGE)


def validate_lyrics_length(text: str, request: SongRequest) -> None:
    if message := describe_excess_length(text, request):
        raise RequestRefusedError("lyrics_too_long", get_lyrics_field(request), message)


def describe_excess_length(text: str, request: SongRequest) -> str | None:
    """Return a message about the first limit that the lyrics in text exceed, if any."""
    try:
        lyrics = parse_lyrics(text, request.title)
    except RepeatLimitError:
        return TOO_MANY_LINES_MESSAGE
    if sum(len(section.lines) for section in lyrics.sections) > MAX_LINE_COUNT:
        return TOO_MANY_LINES_MESSAGE
    sections = pronounce_lyrics(lyrics, request)
    words = [word for section in sections for line in section.lines for word in line.words]
    longest_word = max(words, key=lambda word: len(word.syllables))
    if len(longest_word.syllables) > MAX_WORD_SYLLABLE_COUNT:
        return WORD_TOO_LONG_MESSAGE.format(word=longest_word.text)
    syllable_count = sum(len(word.syllables) for word in words)
    if syllable_count > MAX_SYLLABLE_COUNT:
        excess_percent = 100 - 100 * MAX_SYLLABLE_COUNT // syllable_count
        return TOO_MANY_SYLLABLES_MESSAGE.format(percent=excess_percent)
    return None


def list_known_names(request: SongRequest) -> list[str]:
    return [request.recipient_name or "", *(hint.name for hint in request.pronunciations)]


def get_lyrics_field(request: SongRequest) -> str:
    return "ownLyrics" if request.lyrics_mode is LyricsMode.OWN else "approvedLyrics"
