"""What a statement is about: its kind, tones, topics, details and motifs."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    FUNCTION_WORDS,
    PROPER_NOUNS,
    PROPER_SPELLINGS,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import is_superlative
from keepsong.engine.lyrics.writing.stories.tones import find_tones, is_affirmative
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    TOPICS,
    list_terms,
)
from keepsong.engine.options import Occasion

# The only topics whose couplets suit a complaint or a hardship.
UNHAPPY_TOPICS = frozenset({"heartbreak", "solitude", "perseverance", "workweek", "money"})
MAX_MOTIF_LENGTH = 3
MODALS = frozenset("can can't cannot will won't 'll would 'd could must should".split())


def classify_statement(phrase: Node, prompt_kind: StoryKind, occasion: Occasion) -> StoryKind:
    """Return the kind of phrase by its tense, since people answer prompts loosely."""
    is_finite = phrase.label in ("Clause", "Verb")
    verbs = list_head_verbs(phrase) if is_finite else []
    if prompt_kind not in (StoryKind.MEMORY, StoryKind.TRAIT) or not verbs:
        return prompt_kind
    if verbs[0].key in ("hope", "wish"):
        return StoryKind.WISH
    # What a person was like, and what a graduate achieved, are told in the past tense.
    has_past_traits = occasion in (Occasion.MEMORIAL, Occasion.GRADUATION)
    if has_past_traits or verbs[0].key in MODALS or "remember" in phrase.keys:
        return prompt_kind
    if verbs[0].form == "past":
        return StoryKind.MEMORY
    # "I still think about it" belongs to the memory that it follows.
    return prompt_kind if phrase.keys[0] == "i" else StoryKind.TRAIT


def find_topics(leaves: Sequence[Node]) -> frozenset[str]:
    pairs = {term for term in list_terms(leaf.word for leaf in leaves) if " " in term}
    terms = pairs.union(*map(list_topic_terms, leaves))
    # The activity outranks its setting: "we drove to the coast" is about driving.
    topics = match_topics(terms & CUES["topic_verbs"]) or match_topics(terms)
    tones = find_tones(leaves)
    if "hardship" in tones:
        return topics & UNHAPPY_TOPICS | {"hardship"}
    # Praise of cooking would mock "your terrible cooking".
    return topics & UNHAPPY_TOPICS if tones & {"negative", "comic"} else topics


def match_topics(terms: set[str]) -> frozenset[str]:
    return frozenset(topic for topic, keywords in TOPICS.items() if terms & keywords)


def list_topic_terms(leaf: Node) -> frozenset[str]:
    """Return the keywords that leaf can stand for: none for a cat named Biscuit, or "he trains"."""
    if leaf.find_role("Modifier") and not leaf.key.endswith("ing"):  # As in "garden gate".
        return frozenset()
    if leaf.label in ("NAME", "RECIPIENT"):
        return frozenset({leaf.key} & PROPER_SPELLINGS.keys())
    is_verb = bool(leaf.form) and leaf.label != "NOUN"
    return list_lemmas(leaf.word) & CUES["topic_verbs"] if is_verb else list_lemmas(leaf.word)


def find_details(leaves: Sequence[Node]) -> frozenset[str]:
    return frozenset(
        leaf.key
        for leaf in leaves
        if leaf.label != "RECIPIENT"
        and (leaf.key not in FUNCTION_WORDS or leaf.label == "NUMBER")
        and not list_lemmas(leaf.key) & CUES["vague"]
    )


def find_motifs(leaves: Sequence[Node]) -> tuple[str, ...]:
    """Return the places and the short definite noun phrases, such as "the lake", in leaves."""
    if not is_affirmative(leaves):
        return ()
    phrases = dict.fromkeys(filter(None, (leaf.find_ancestor("Noun") for leaf in leaves)))
    return tuple(phrase.text for phrase in phrases if is_motif(phrase))


def is_motif(phrase: Node) -> bool:
    if phrase.text in PROPER_NOUNS["places"]:
        return True
    head = find_head_noun(phrase)
    if not (head and head.label != "NAME" and list_lemmas(head.word) & CUES["motif_nouns"]):
        return False
    first_word, *other_words = phrase.text.split()
    if any(map(is_superlative, phrase.keys)) or FUNCTION_WORDS.intersection(other_words):
        return False
    is_generic = first_word not in FUNCTION_WORDS and not phrase.find_child(
        "Undetermined", "Number"
    )
    return len(other_words) < MAX_MOTIF_LENGTH and (is_generic or first_word in ("the", "your"))
