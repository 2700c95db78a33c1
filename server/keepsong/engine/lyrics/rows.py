"""Separation of pasted lyrics into sung text, directions and blank rows."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import lru_cache

from keepsong.engine.lyrics.cleanup import clean_rows
from keepsong.engine.lyrics.directions import (
    Direction,
    has_lyric_word,
    is_bare_header,
    is_bracketed_lyric,
    is_direction,
    is_in_vocabulary,
    normalize_words,
    parse_direction,
    search_words,
)
from keepsong.engine.pronunciation.expansion import expand_text

# Text that may be a direction. The group's name gives its delimiter.
CANDIDATE_PATTERN = re.compile(
    r"[\[{](?P<bracket>[^\[\]{}]*)[\]}]:?"
    r"|(?<![\w*])[(<*](?P<parenthesis>[^()<>*]+)[)>*]:?"
    r"|\((?P<attached>[^()]+)\)"
    r"|^(?P<label>\w[\w &/()-]{0,30}?)(?::| ?[-–—] (?![xX×]\d)|(?<=[Ee] \d)[.)] )"
    r"|(?P<inner_label>\b(?:(?=[A-Z])|(?<=[.!?] ))"
    r"(?i:verse \w+|(?:pre-?)?chorus|bridge|outro|male|female|both)):"
    r"|(?<=[.!?] )(?P<inner_header>(?i:(?:repeat )?chorus))(?:\.|$)"
    # An undelimited count has one digit, unlike "love you x100", and is no model or size.
    r"|(?<!\S)(?<!\ban )(?<!\byour )(?<!BMW )(?<!\bsize )(?:[-–—] )?"
    r"(?P<count>[xX×]\d|(?<!\d )[xX×] \d|\d[xX×])\.?$"
)
ANNOTATION_PATTERN = re.compile(r"\([^()]*\)")  # As in "Verse 2 (Sarah sings)".
# Lyrics inside the delimiters of their direction: "(Spoken: happy birthday, Mum)".
ENCLOSED_LYRIC_PATTERN = re.compile(r"[\[(](?P<label>[\w -]+): (?P<text>[^\[\]()]+)[\])]")
SPEECH_LABEL = "spoken|sung|whisper(?:ed)?|shouted|backing|choir"
ITALIC_ROW_PATTERN = re.compile(r"^\*([^*]+)\*$")
# In parentheses after sung words these are ad-libs, not directions.
AD_LIB_WORDS = frozenset(
    """all together everyone everybody girl boy man woman husband wife groom bride her him she he
    again end the and""".split()
)
# These set a voice even if the lyrics name no other voice.
VOICE_TAG_PATTERN = re.compile(r"[\[{].*|\(all\)|(?:all|him|her|he|she):", re.IGNORECASE)
VOICE_ROW_PATTERN = re.compile(r"\w+:|\((?:him|her|he|she|man|woman)\)", re.IGNORECASE)
# Words that need a continuation, which may be delimited for emphasis: "You make me *laugh*".
INCOMPLETE_CLAUSE = "(?:the|my|your|our|never|wont|cant|(?:makes?|made) (?:me|us|you))$"
# What follows these is sung even if it consists of direction words: "[Intro] One two three".
LEADING_TAG_PATTERN = re.compile(r"\[.*\]|(?:fe)?male:", re.IGNORECASE)


@dataclass(frozen=True)
class SungRow:
    text: str
    play_count: int = 1


@dataclass(frozen=True)
class BlankRow:
    pass


Row = SungRow | Direction | BlankRow


def extract_sung_texts(text: str) -> list[str]:
    return [row.text for row in parse_rows(text) if isinstance(row, SungRow)]


@lru_cache(maxsize=16)  # Validation reads the same text three times.
def parse_rows(text: str) -> tuple[Row, ...]:
    texts = clean_rows(text)
    rows = tuple(row for row_text in texts for row in parse_row(row_text, is_duet=True))
    singers = {row.singer for row in rows if isinstance(row, Direction) and row.sets_singer}
    if len(singers) != 1:
        return rows
    return tuple(row for row_text in texts for row in parse_row(row_text, is_duet=False))


def parse_row(text: str, is_duet: bool) -> list[Row]:
    """Unless is_duet, the everyday word in "Girl: you are my world" is sung and sets no voice."""
    if not expand_text(text):
        return [BlankRow()]
    text = ENCLOSED_LYRIC_PATTERN.sub(extract_enclosed_lyric, text)
    is_header = is_bare_header(text) or is_bare_header(ANNOTATION_PATTERN.sub("", text))
    if is_header and not LEADING_TAG_PATTERN.match(text):
        return [parse_direction(text)]
    return attach_trailing_directions(list(split_row(text, is_duet)))


def extract_enclosed_lyric(match: re.Match[str]) -> str:
    """Move lyrics out of their direction, and keep a description: "[Vocals: warm, breathy]"."""
    label, text = normalize_words(match["label"]), match["text"]
    if not is_direction(label) or parse_direction(label).kind or is_direction(text):
        return match[0]
    is_lyric = has_lyric_word(text) or search_words(SPEECH_LABEL, label)
    return f"[{label}] {text}" if is_lyric else match[0]


def split_row(text: str, is_duet: bool) -> Iterator[Row]:
    """Yield the sung parts of text, and the directions between them that have an effect."""
    sung_text, position = "", 0
    for match in CANDIDATE_PATTERN.finditer(text):
        if not is_direction_match(match) or (not is_duet and is_everyday_voice_word(match)):
            continue
        sung_text += text[position : match.start()]
        position = match.end()
        direction = parse_direction(match[0])
        if direction != Direction():
            yield from build_sung_rows(sung_text)
            yield direction
            sung_text = ""
    yield from build_sung_rows(sung_text + text[position:])


def build_sung_rows(text: str) -> list[SungRow]:
    plain_text = " ".join(ITALIC_ROW_PATTERN.sub(r"\1", text.strip()).split())
    return [SungRow(plain_text)] if expand_text(plain_text) else []


def is_everyday_voice_word(match: re.Match[str]) -> bool:
    words = normalize_words(match[0])
    is_tag = VOICE_TAG_PATTERN.fullmatch(match[0]) or VOICE_ROW_PATTERN.fullmatch(match.string)
    return not is_tag and set(words.split()) <= AD_LIB_WORDS and parse_direction(words).sets_singer


def is_direction_match(match: re.Match[str]) -> bool:
    words = normalize_words(match[0])
    words_before = normalize_words(CANDIDATE_PATTERN.sub("", match.string[: match.start()]))
    text_after = match.string[match.end() :]
    match match.lastgroup:
        case "bracket":
            # Brackets inside a sentence hold a filled-in word: "Happy birthday [Sarah]".
            is_in_sentence = words_before or re.match(r"[,']| [a-z]", text_after)
            return is_direction(words) or not (is_in_sentence or is_bracketed_lyric(words))
        case "parenthesis" | "attached" if words_before:
            return is_direction(words) and not continues_lyric(words, words_before)
        case "label" if is_bare_header(ANNOTATION_PATTERN.sub("", match[0])):
            return True
        case "label":
            is_name_of_part = is_in_vocabulary(words) and not words.startswith("the ")
            return match[0].endswith(":") and is_name_of_part and is_direction(words)
        case _:
            return is_direction(words)


def continues_lyric(words: str, words_before: str) -> bool:
    """Return whether delimited words are an echo, an ad-lib or the end of a clause."""
    if search_words(re.escape(words), words_before) or set(words.split()) <= AD_LIB_WORDS:
        return True
    direction = parse_direction(words)
    is_repeat = direction.is_repeat or direction.play_count
    return (
        not is_repeat and " " not in words and bool(search_words(INCOMPLETE_CLAUSE, words_before))
    )


def attach_trailing_directions(parts: list[Row]) -> list[Row]:
    """Apply "(x2)" after sung text, and "(male)" at the end of a row, to that text."""
    rows: list[Row] = []
    for index, part in enumerate(parts):
        previous_row = rows[-1] if rows else None
        if not (isinstance(previous_row, SungRow) and isinstance(part, Direction)) or part.kind:
            rows.append(part)
        elif part.play_count or part.is_repeat:
            rows[-1] = replace(previous_row, play_count=part.play_count or 2)
        elif index == len(parts) - 1:
            rows.insert(-1, part)
        else:
            rows.append(part)
    return rows
