"""What a statement is about: its kind, tones, topics, details and motifs."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_head_verbs
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import FUNCTION_WORDS, PROPER_NOUNS
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, TOPICS, list_terms

SINGER_PRONOUNS = frozenset({"we", "us", "our", "me"})
MAX_MOTIF_LENGTH = 3
MODALS = frozenset("can can't cannot will won't 'll would 'd could must should".split())


def classify_statement(phrase: Node, prompt_kind: StoryKind, is_memorial: bool) -> StoryKind:
    """Return the kind of phrase by its tense, since people answer prompts loosely."""
    is_finite = phrase.label in ("Clause", "Verb")
    verbs = list_head_verbs(phrase) if is_finite else []
    if prompt_kind not in (StoryKind.MEMORY, StoryKind.TRAIT) or not verbs:
        return prompt_kind
    if verbs[0].key in ("hope", "wish"):
        return StoryKind.WISH
    if is_memorial or verbs[0].key in MODALS or "remember" in phrase.keys:
        return prompt_kind
    return StoryKind.MEMORY if verbs[0].form == "past" else StoryKind.TRAIT


def find_tones(leaves: Sequence[Node]) -> frozenset[str]:
    terms = list_terms(leaf.word for leaf in leaves)
    tones = {tone for tone in ("death", "hardship", "comic") if terms & CUES[tone]}
    if "death" in tones:
        tones.add("hardship")
    if terms & SINGER_PRONOUNS:
        tones.add("shared")
    return frozenset(tones)


def is_affirmative(leaves: Sequence[Node]) -> bool:
    """Return whether the things that leaves name can be celebrated."""
    terms = list_terms(leaf.word for leaf in leaves)
    return not any(terms & CUES[cue] for cue in ("negation", "dislike", "hardship", "death"))


def find_topics(leaves: Sequence[Node]) -> frozenset[str]:
    if not is_affirmative(leaves):
        return frozenset()
    terms = list_terms(leaf.word for leaf in leaves if leaf.label != "RECIPIENT")
    return frozenset(topic for topic, keywords in TOPICS.items() if terms & keywords)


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
    words = phrase.text.split()
    is_definite = 1 < len(words) <= MAX_MOTIF_LENGTH and words[0] in ("the", "your")
    return bool(is_definite and head and list_lemmas(head.word) & CUES["motif_nouns"])
