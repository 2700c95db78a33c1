"""The cues that purposes.toml can require or exclude, such as "addressee" and "fiction"."""

from collections.abc import Iterator

from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES
from keepsong.engine.lyrics.writing.stories.ideas.patterns import FIRST_PERSON_PATTERN, has_match
from keepsong.engine.lyrics.writing.stories.tone.hardship import (
    Words,
    find_hardship_kinds,
    find_word_tones,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, list_terms
from keepsong.engine.options import Mood
from keepsong.engine.request import SongRequest

MAX_OCCASION_WORD_COUNT = 4  # As in "first day of school".
GRAVE_KINDS = frozenset({"baby_loss", "death", "estranged", "terminal"})
DISLIKE_PATTERN = r"hat(e|es|ing)|can'?t stand|(sick|tired) of|fed up|dread\w*|don'?t like|sucks?"
FICTION_PATTERN = (
    r"(^|about )(an?|two) (?!(\w+ ){0,2}(song|lullaby|friend|colleague|coworker|<relative>)\b)"
    r"(\w+ ){1,3}(who|that|named|called)"
)
JOKE_PATTERN = (
    r"(funny|silly) (song|one)|(it|something) (funny|silly)|roast(ing)? (him|her)|^i hate \w+ing"
)
DENIAL_PATTERN = "^(it'?s )?not (an?|the|about|really)"  # "Home": "not a place, but my people"
SECOND_PERSON_PATTERN = "you|youre?|u"
ADDRESSED_SUBJECT_PATTERN = r"""song(?! about)|^(for|to|welcom\w+|congrat\w+|happy|s?he|s?hes
|they|<relative>)|(^|about |for |to |\w+ing )(my|our) (\w+ ){0,3}(<relative>|<partner>
|<pet>|baby|boss|colleague|coworker|friend|mate|neighbou?r|old|teacher)s?"""
SUBJECT_CUE_PATTERNS = {
    "dislike": DISLIKE_PATTERN,
    "fiction": FICTION_PATTERN,
    "first_person": FIRST_PERSON_PATTERN,
    "love_story": "(fall|falls|fell) in love|love story|lovers",
    "own_news": r"^(i|we) (?!want|need|love|would)\w+",
    "relief": r"(came|coming|is|back) home|recover\w*|surviv\w+|got through|healing|remission",
}


def find_cues(request: SongRequest) -> frozenset[str]:
    """Return the tones of any story of request, and the other cues of purposes.toml that apply."""
    subject = "".join(request.stories[:1])
    flags = {
        **{cue: has_match(pattern, subject) for cue, pattern in SUBJECT_CUE_PATTERNS.items()},
        "addressee": has_addressee(request),
        "denial": has_match(DENIAL_PATTERN, "".join(request.stories[1:2])),
        "joke": has_match(JOKE_PATTERN, "\n".join(request.stories)),
    }
    cues = frozenset(filter(flags.get, flags))
    if "fiction" in cues and request.mood is Mood.PLAYFUL:  # "A sock who lost his partner"
        return cues
    return cues.union(find_hardship_cues(subject), *map(find_story_tones, request.stories))


def find_hardship_cues(subject: str) -> Iterator[str]:
    words = split_typed_words(subject)
    kinds = find_hardship_kinds(words)
    flags = {
        "estranged": "estranged" in kinds and "death" not in kinds,
        "grave": kinds & GRAVE_KINDS and not has_match(FICTION_PATTERN, subject),
        "hard_subject": "hardship" in find_story_tones(subject),
        "illness": "ill" in kinds,
        "sadness": list_terms(words) & CUES["sadness"],
    }
    return filter(flags.get, flags)


def find_story_tones(story: str) -> frozenset[str]:
    """An apology counts as a hardship, but "sorry, oven" rules out no purpose."""
    tones = find_word_tones(split_typed_words(story))
    return frozenset() if "apology" in tones else tones


def split_typed_words(text: str) -> Words:
    return split_words(text.replace("’", "'"))


def has_addressee(request: SongRequest) -> bool:
    """Return True for "my sister's wedding", but not for "selling my wedding dress"."""
    subject, text = "".join(request.stories[:1]), "\n".join(request.stories)
    is_only_occasion = len(subject.split()) <= MAX_OCCASION_WORD_COUNT
    return bool(
        request.recipient_name
        or request.relationship
        or has_match(ADDRESSED_SUBJECT_PATTERN, subject)
        or has_match(SECOND_PERSON_PATTERN, text)
        or any(word.istitle() and word.lower() in GIVEN_NAMES for word in split_words(subject))
        or (is_only_occasion and not has_match("i|im|me|my", text))
    )
