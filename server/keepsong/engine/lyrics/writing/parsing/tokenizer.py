"""Conversion of typed text to sentences of standard words."""

import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache

import regex

from keepsong.engine.lyrics.writing.parsing.casing import (
    has_reliable_capitals,
    normalize_case,
)
from keepsong.engine.lyrics.writing.parsing.morphology import is_mostly_adjective, is_plain_noun
from keepsong.engine.lyrics.writing.parsing.run_ons import split_run_on, truncate_run_on
from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.standardization import LINKING_WORDS, standardize_words
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    RESPELLINGS,
    WORD_CLASSES,
)

PLAIN_PUNCTUATION = str.maketrans("‘’´`“”„«»–—", '\'\'\'\'"""""——')
ADDRESS_PATTERN = regex.compile(r"https?://\S+|www\.\S+|\S+@\S+\.\w+|</?\p{L}[^<>]*>|#\p{L}\w*")
# The period of an abbreviation inside a sentence.
ABBREVIATION_PERIOD_PATTERN = regex.compile(
    r"""(?xi)
      \b(?: approx | capt | esp | incl | prof | rev | sgt | vs ) \K\.
    | \b(?: appt | aug | ave | blvd | dec | dept | etc | feb | ft | govt | hrs? | lbs? | mins? | nov
        | oct | oz | rd | sept? | sr | yrs? ) \K\. (?=\ (?-i:[a-z\d]))(?!\ (?:i|s?he|we|it)\b)
    """
)
HEART_VERB_PATTERN = regex.compile(r"(?i)\b(?:(s?he)|i|we|they)\s*\K(?:<3|[❤♥💕💖💗]\ufe0f?)+")
SINGLE_QUOTATION_PATTERN = regex.compile(r"(?<!\S)'(\p{L}.{2,}?)'(?!\w)")
TOKEN_PATTERN = regex.compile(
    r"""
      (?P<quotation> "(?=[^"\n]*\p{L})[^"\n]{1,160}" )
    | (?P<decoration> \p{Extended_Pictographic} | <3 | [:;]-?[()DP](?!\w)
        | \b(?i: a?(?:ha){2,}h? | (?:he){2,} | x{2,} | (?:xo)+x? | x$ | lmao
            | lol(?!\ (?:is|means|stands)\b) )\b )
    | (?P<word> \b(?i: mrs? | ms | dr | st | mt | jr )\. | (?:\p{L}\.){2,}
        | \b(?i: w/o\b | w/ | b/c\b ) | '\d\ds?\b | [$£€]?\d+(?:[.,:/]\d+)+\w*
        | \b\p{L}&\p{L}s?\b | \b\d+\ &\ \d+\b
        | [$£€]?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['-][\p{L}\p{N}]+)*(?:%|(?<=s)')?
        | [&+@] )
    | (?P<stop> [.!?;\n•] )
    | (?P<pause> [,:()\[\]—/|=-] )
    """,
    regex.VERBOSE,
)
SENTENCE_OPENER_PATTERN = regex.compile(r"(?<=\w{3}[.!?] )(?<!Mrs\. )\p{Lu}\p{Ll}+")
# A decoration such as an emoji separates two phrases unless one of these words is before it.
OPENING_WORDS = LINKING_WORDS | WORD_CLASSES["POSSESSIVE"] - {"her"} | {"a", "an", "the", "is"}
DECORATION = "*"
# Bounds the parse time. Only very short words reach it within the length limit of a story.
MAX_WORD_COUNT = 135
SENTENCE_CACHE_SIZE = 64  # The verses and the tone of a song each read its sentences.


def split_sentences(
    text: str, names: Sequence[str] = (), max_sentence_start: int = MAX_WORD_COUNT
) -> list[list[str]]:
    """Return the words and commas of each sentence that starts before max_sentence_start.

    Words in names are never corrected.
    """
    plain_text = simplify_text(text)
    keeps_capitals = has_reliable_capitals(plain_text)
    sentences = (
        list(normalize_sentence(tuple(words), keeps_capitals, tuple(names)))
        for words in scan_sentences(plain_text)
    )
    parts = (part for sentence in sentences for part in split_run_on(sentence))
    return list(limit_word_count(filter(None, map(trim_commas, parts)), max_sentence_start))


@lru_cache(SENTENCE_CACHE_SIZE)
def normalize_sentence(
    words: tuple[str, ...], keeps_capitals: bool, names: tuple[str, ...]
) -> tuple[str, ...]:
    cased_words = normalize_case(replace_decorations(words), keeps_capitals)
    return tuple(separate_noun_pairs(standardize_words(cased_words, names)))


def limit_word_count(sentences: Iterable[list[str]], max_start: int) -> Iterator[list[str]]:
    start = 0
    for words in sentences:
        yield truncate_run_on(words[: MAX_WORD_COUNT - start], max_start - start)
        start += len(words)
        if start >= min(max_start, MAX_WORD_COUNT):
            return


def separate_noun_pairs(words: list[str]) -> list[str]:
    """Put commas in a sentence such as "rough hands soft heart"."""
    adjectives, nouns = words[::2], words[1::2]
    is_paired = len(adjectives) == len(nouns) and all(map(is_plain_noun, nouns))
    has_adjectives = is_paired and all(map(is_mostly_adjective, adjectives))
    if not has_adjectives or any(map(is_mostly_adjective, nouns)):
        return words
    return [word for pair in zip(adjectives, nouns, strict=True) for word in (*pair, ",")]


def simplify_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text.translate(PLAIN_PUNCTUATION))
    text = ABBREVIATION_PERIOD_PATTERN.sub("", ADDRESS_PATTERN.sub(" ", text))
    text = HEART_VERB_PATTERN.sub(lambda match: " loves " if match[1] else " love ", text)
    return SINGLE_QUOTATION_PATTERN.sub(r'"\1"', text)


def scan_sentences(text: str) -> Iterator[list[str]]:
    words: list[str] = []
    for match in TOKEN_PATTERN.finditer(text):
        if match["quotation"]:
            words.append(clean_quotation(match[0]))
        elif not match["stop"]:
            words.append(match["word"] or (DECORATION if match["decoration"] else ","))
        if match["stop"] or match[0].endswith('."'):
            yield words
            words = []
    yield words


def clean_quotation(quotation: str) -> str:
    """Return quotation with only its words and inner commas."""
    content = SENTENCE_OPENER_PATTERN.sub(lowercase_common_word, quotation[1:-1])
    sentences = (trim_commas(replace_decorations(words)) for words in scan_sentences(content))
    text = ", ".join(" ".join(words) for words in sentences if words).replace(" ,", ",")
    # A quotation such as "lol" has only decorations, which are then its words.
    text = " ".join(map(restore_apostrophe, text.split() or regex.findall(r"\p{L}+", content)))
    is_all_capitals = text.isupper() and len(text) > 1
    return '"{}"'.format(regex.sub(r"\bi\b", "I", text.lower() if is_all_capitals else text))


def lowercase_common_word(match: regex.Match[str]) -> str:
    return match[0].lower() if is_common_word(match[0].lower()) else match[0]


def restore_apostrophe(word: str) -> str:
    spelling = RESPELLINGS.get(word, word)
    return spelling if "'" in spelling else word


def replace_decorations(words: Sequence[str]) -> list[str]:
    result: list[str] = []
    for word, next_word in zip(words, [*words[1:], ","], strict=False):
        if word != DECORATION:
            result.append(word)
        elif result and next_word != DECORATION:
            is_inside_phrase = result[-1].lower() in OPENING_WORDS or next_word in LINKING_WORDS
            result.extend([] if is_inside_phrase else [","])
    return result


def trim_commas(words: list[str]) -> list[str]:
    """Remove leading, trailing and repeated commas."""
    result: list[str] = []
    for word in words:
        if word != "," or (result and result[-1] != ","):
            result.append(word)
    return result[:-1] if result[-1:] == [","] else result
