"""The weighing of evidence for a hardship that a request does not name."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.vocabulary import GIVEN_NAMES
from keepsong.engine.lyrics.writing.stories.hardship import (
    HINT_CUES,
    find_hardship_kinds,
    has_cue,
    read_literally,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.passages import (
    Passage,
    has_third_party_noun,
    has_third_party_pronoun,
)
from keepsong.engine.lyrics.writing.stories.recipient import Recipient
from keepsong.engine.options import Mood, Occasion, Tempo
from keepsong.engine.request import SongRequest

MIN_HARDSHIP_SCORE = 3
COMMON_WEIGHTS = {"strong": 4, "medium": 2, "weak": 1, "cheerful": -1}
# The weights of the tables of hints.toml, by prompt.
HINT_WEIGHTS = {
    StoryKind.MEMORY: COMMON_WEIGHTS,
    StoryKind.TRAIT: COMMON_WEIGHTS | {"decline": 4, "past_trait": 2, "unhappy": 1},
    StoryKind.WISH: COMMON_WEIGHTS | {"news": 1, "relief": 1, "unhappy": 2},
}
MAX_PAST_SCORE = 2  # Of one sentence about the past.
# Long cheerful stories score by chance. Each span of this many words after the first loses a point.
WORDS_PER_CHANCE_POINT = 25
ASIDE_WEIGHT = 5
UNNAMED_PERSON_WEIGHT = 3
MOOD_WEIGHTS = {Mood.BITTERSWEET: 2, Mood.JOYFUL: -1, Mood.PLAYFUL: -3}
TEMPO_WEIGHTS = {Tempo.SLOW: 1, Tempo.MEDIUM: 0, Tempo.FAST: -1}
# A parting makes a graduation bittersweet, but these need a sadder reason.
YEARLY_OCCASIONS = frozenset({Occasion.ANNIVERSARY, Occasion.BIRTHDAY})


def hints_at_hardship(
    passages: Sequence[Passage], request: SongRequest, recipient: Recipient
) -> bool:
    score = (
        score_wording(passages)
        + any(passage.is_serious_aside for passage in passages) * ASIDE_WEIGHT
        + has_unnamed_person(passages, recipient) * UNNAMED_PERSON_WEIGHT
        + (request.mood is Mood.BITTERSWEET and request.occasion in YEARLY_OCCASIONS)
    )
    style_score = MOOD_WEIGHTS.get(request.mood, 0) + TEMPO_WEIGHTS[request.tempo]
    return score > 0 and score + style_score >= MIN_HARDSHIP_SCORE


def has_unnamed_person(passages: Sequence[Passage], recipient: Recipient) -> bool:
    """Return True for "she still irons his shirts". People avoid naming whom they have lost."""
    words = tuple(word for passage in passages for word in passage.words)
    names = (word for word in words if word.istitle() and word.lower() in GIVEN_NAMES)
    is_introduced = has_third_party_noun(words, recipient) or set(names) - set(recipient.name_words)
    return has_third_party_pronoun(words, recipient) and not is_introduced


def score_wording(passages: Sequence[Passage]) -> int:
    word_count = sum(len(passage.words) for passage in passages)
    chance_score = max(word_count // WORDS_PER_CHANCE_POINT - 1, 0)
    return max(sum(map(score_passage, passages)) - chance_score, 0)


def score_passage(passage: Passage) -> int:
    if find_hardship_kinds(passage.words):
        return 0 if passage.is_private or has_cue(passage.words, "singer") else MAX_PAST_SCORE
    sentence = read_literally(passage.words)
    weights = HINT_WEIGHTS[passage.prompt_kind]
    score = sum(HINT_CUES[name].count_matches(sentence) * weights[name] for name in weights)
    return min(score, MAX_PAST_SCORE) if passage.prompt_kind is StoryKind.MEMORY else score
