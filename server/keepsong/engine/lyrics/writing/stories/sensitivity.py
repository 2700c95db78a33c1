"""How carefully a song must be worded, judged from the whole request."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from keepsong.engine.lyrics.writing.parsing.tokenizer import split_sentences
from keepsong.engine.lyrics.writing.stories.asides import is_serious, split_asides
from keepsong.engine.lyrics.writing.stories.hardship import (
    HINT_CUES,
    Words,
    find_hardship_kinds,
    has_cue,
    read_literally,
)
from keepsong.engine.lyrics.writing.stories.model import PERSONAL_KINDS, StoryKind
from keepsong.engine.lyrics.writing.stories.recipient import Gender, Recipient
from keepsong.engine.lyrics.writing.stories.vocabulary import PEOPLE, PERSON_NOUNS, list_relations
from keepsong.engine.options import Mood, Occasion, Tempo
from keepsong.engine.request import SongRequest

# Without a present hardship, a song is gentle if the weights of its hints reach MIN_GENTLE_SCORE.
MIN_GENTLE_SCORE = 3
HINT_WEIGHTS = {"strong": 4, "medium": 2, "weak": 1, "cheerful": -1}
MAX_PAST_SCORE = 2  # Of one sentence about the past.
WORDS_PER_CHANCE_HINT = 45  # Cheerful stories score about one point in this many words.
ASIDE_WEIGHT = 5
MOOD_WEIGHTS = {Mood.BITTERSWEET: 2, Mood.JOYFUL: -1, Mood.PLAYFUL: -3}
# A parting makes a graduation bittersweet, but these need a sadder reason.
YEARLY_OCCASIONS = frozenset({Occasion.ANNIVERSARY, Occasion.BIRTHDAY})
TEMPO_WEIGHTS = {Tempo.SLOW: 1, Tempo.MEDIUM: 0, Tempo.FAST: -1}
# After "don't mention the divorce", a playful song only has to leave it out.
AVOIDABLE_KINDS = frozenset({"heartbroken", "setback"})
LASTING_KINDS = frozenset({"memory_loss", "terminal"})
# Lines for these kinds say that the recipient is the one who has them.
PERSONAL_HARDSHIPS = frozenset(
    {"absent", "distressed", "ill", "memory_loss", "recovering", "terminal"}
)
# "My late husband" and "mum (passed)", but not "my late husband's sister".
LATE_RELATIONSHIP_PATTERN = re.compile(
    r"(?i)^(my |our )?(late|deceased) (best )?\w+$|\b(deceased|passed( away)?|in heaven|rip)\W*$"
)
POSTHUMOUS_PATTERN = re.compile(
    r"(?i)\b(heavenly (\w+ )?(birthday|bday|anniversary)|(birthday|anniversary) (up )?in heaven"
    r"|(since|before|after) you (died|passed away)(?! laughing)|your (grave|headstone|funeral was)"
    r"|you would('?ve| have| of) (been|turned) \d+ today|talk to your (picture|photo))"
)
OTHER_PRONOUNS = {Gender.FEMALE: {"he", "his", "him"}, Gender.MALE: {"she", "her"}}
MEDICAL_STAFF = frozenset({"doctor", "nurse", "surgeon", "therapist", "vet"})


class Passage(NamedTuple):
    """One sentence of a request."""

    words: Words
    prompt_kind: StoryKind
    is_private: bool


def find_sensitivity_tags(request: SongRequest, recipient: Recipient) -> frozenset[str]:
    """Return "gentle" if a living recipient may be in a hardship.

    If the sung words tell of it, the tags also have "troubled" and the kinds of the hardship.
    """
    passages = list(split_passages(request, recipient))
    present = [item for item in passages if tells_of_present_hardship(item, request.occasion)]
    if told := [passage for passage in present if not passage.is_private]:
        kinds = (list_recipient_hardships(passage.words, recipient) for passage in told)
        return frozenset({"gentle", "troubled"}).union(*kinds)
    is_sad_festivity = request.mood is Mood.BITTERSWEET and request.occasion in YEARLY_OCCASIONS
    hint_score = score_hints(passages) + is_sad_festivity
    style_score = MOOD_WEIGHTS.get(request.mood, 0) + TEMPO_WEIGHTS[request.tempo]
    is_hinted = hint_score > 0 and hint_score + style_score >= MIN_GENTLE_SCORE
    return frozenset({"gentle"} if present or is_hinted else ())


def correct_occasion(request: SongRequest) -> SongRequest:
    """Return a memorial for a request such as a birthday song for "my late husband"."""
    if request.occasion in (Occasion.MEMORIAL, Occasion.FREE_IDEA):
        return request
    is_late = LATE_RELATIONSHIP_PATTERN.search(request.relationship or "")
    has_died = is_late or any(POSTHUMOUS_PATTERN.search(story) for story in request.stories)
    return request.model_copy(update={"occasion": Occasion.MEMORIAL}) if has_died else request


def split_passages(request: SongRequest, recipient: Recipient) -> Iterator[Passage]:
    for story, kind in zip(request.stories, PERSONAL_KINDS, strict=False):
        for text, is_private in zip(split_asides(story, kind), (False, True), strict=True):
            for words in split_sentences(text, recipient.name_words):
                yield Passage(tuple(words), kind, is_private)


def tells_of_present_hardship(passage: Passage, occasion: Occasion) -> bool:
    """Return False for a hardship that is over, or is the singer's own."""
    kinds = find_hardship_kinds(passage.words)
    if passage.is_private:
        return bool(kinds - AVOIDABLE_KINDS)
    if not kinds or "estranged" in kinds:
        return bool(kinds)
    if passage.prompt_kind is StoryKind.WISH:
        return True
    if has_cue(passage.words, "past") or (
        has_cue(passage.words, "singer") and not kinds & LASTING_KINDS
    ):
        return False
    # A graduate's trait answers "What makes you proud of them?", which asks about the past.
    is_about_present = (
        passage.prompt_kind is StoryKind.TRAIT and occasion is not Occasion.GRADUATION
    )
    return is_about_present or bool(kinds & LASTING_KINDS) or has_cue(passage.words, "recent")


def list_recipient_hardships(words: Words, recipient: Recipient) -> frozenset[str]:
    """Return the kinds of hardship in words, without those that may be someone else's."""
    kinds = find_hardship_kinds(words)
    if mentions_other_person(words, recipient):
        kinds -= PERSONAL_HARDSHIPS
    return kinds - {"death"} | {"bereaved"} if "death" in kinds else kinds


def mentions_other_person(words: Words, recipient: Recipient) -> bool:
    own_words = (*recipient.relationship, *recipient.name_words)
    own_relations = set[str]().union(*map(list_relations, own_words))
    other_pronouns = OTHER_PRONOUNS.get(recipient.gender or Gender.NEUTRAL, set())
    others = (PERSON_NOUNS | PEOPLE["pet"] | other_pronouns) - own_relations - MEDICAL_STAFF
    return any(list_relations(word) & others for word in words)


def score_hints(passages: Sequence[Passage]) -> int:
    asides = (" ".join(passage.words) for passage in passages if passage.is_private)
    has_serious_aside = any(map(is_serious, asides))
    chance_score = sum(len(passage.words) for passage in passages) // WORDS_PER_CHANCE_HINT
    hint_score = max(sum(map(score_passage, passages)) - chance_score, 0)
    return has_serious_aside * ASIDE_WEIGHT + hint_score


def score_passage(passage: Passage) -> int:
    sentence = read_literally(passage.words)
    if passage.prompt_kind is StoryKind.TRAIT and HINT_CUES["decline"].matches(sentence):
        return HINT_WEIGHTS["strong"]
    if find_hardship_kinds(passage.words):
        return 0 if passage.is_private or has_cue(passage.words, "singer") else MAX_PAST_SCORE
    score = sum(
        HINT_CUES[name].count_matches(sentence) * HINT_WEIGHTS[name] for name in HINT_WEIGHTS
    )
    return min(score, MAX_PAST_SCORE) if passage.prompt_kind is StoryKind.MEMORY else score
