"""The tones of a statement: the phrase bank's tags that decide which lines can answer it."""

import re
from collections.abc import Sequence
from itertools import pairwise

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, find_subject
from keepsong.engine.lyrics.writing.parsing.tokens import join_words
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.frames.context import FrameContext
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.tone.hardship import (
    find_word_tones,
    has_cue,
    split_words,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    ROLE_NOUNS,
    SINGER_OBJECTS,
    list_relations,
    list_terms,
)

# Sung words that tell of something the singer did too. "You pushed me" is not shared.
SHARED_PATTERN = re.compile(
    r"^(our|us)\b|\b(we|together|you and I|with you|t(ook|akes?) (me|us))\b"
)
# "You sold your bike to pay for my school", "you worked nights so I could study"
SACRIFICE_PATTERN = re.compile(
    r"^you\b.*\b(so (that )?(I|we|me and [\w ]+) could|pay for (my|our)|for (me|us)$)"
)
SUPPORT_PATTERN = re.compile(
    r"\byou ((showed|turned) up|took (me|us) in|let (me|us) (stay|live|sleep|crash))\b"
)
# In "you held my hand before you died", the hardship is the recipient's and not the singer's.
OWN_HARDSHIP_PATTERN = re.compile(
    r"\byou (died|passed|were|got|had)\b|\b(after|during|before) your\b"
)
LOSS_VERBS = frozenset({"lost", "losing"})
LOSS_NOUNS = CUES["losses"] | ROLE_NOUNS


def find_tones(leaves: Sequence[Node]) -> frozenset[str]:
    text = join_words(leaf.text for leaf in leaves)
    tones = find_trouble_tones(leaves)
    if tones.isdisjoint({"negative", "comic"}):
        tones |= {"favor"} if SACRIFICE_PATTERN.search(text) else find_favor_tones(leaves)
    flags = {
        "shared": bool(SHARED_PATTERN.search(text)),
        "meeting": describes_meeting(leaves),
        "support": describes_support(leaves, text),
    }
    return tones | {tone for tone in flags if flags[tone]}


def find_trouble_tones(leaves: Sequence[Node]) -> frozenset[str]:
    """Return the tones of the words of leaves, and any hardship that only their parse shows."""
    tones = find_word_tones(tuple(leaf.word for leaf in leaves))
    return tones | {"hardship"} if describes_loss(leaves) or describes_desertion(leaves) else tones


def describes_loss(leaves: Sequence[Node]) -> bool:
    """Return True for "lost my dad" and "we lost her", but not for "lost her keys"."""
    objects = [
        leaf.parent.children[-1] for leaf in leaves if leaf.key in LOSS_VERBS and leaf.parent
    ]
    heads = [find_head_noun(phrase) or phrase.leaves[0] for phrase in objects]
    return any(list_relations(head.word) & LOSS_NOUNS for head in heads)


def describes_desertion(leaves: Sequence[Node]) -> bool:
    """Return True for "after Tom left" and "when Tom left me"."""
    ending = [leaf for leaf in leaves if leaf.key not in SINGER_OBJECTS][-2:]
    return any(name.label == "NAME" and verb.key == "left" for name, verb in pairwise(ending))


def describes_meeting(leaves: Sequence[Node]) -> bool:
    """Return True for "we met on a train" and "our first date", but not for "we met Santa"."""
    is_mutual = any(leaf.key == "met" and leaf.label == "INTRANSITIVE" for leaf in leaves)
    return is_mutual or bool(list_terms(leaf.text for leaf in leaves) & CUES["meeting"])


def describes_support(leaves: Sequence[Node], text: str) -> bool:
    """Return True for "you sat with me". In a story of hardship, such an action gets thanks."""
    if SUPPORT_PATTERN.search(text):
        return True
    if OWN_HARDSHIP_PATTERN.search(text):
        return False
    verbs = (
        leaf for leaf in leaves if leaf.form and list_lemmas(leaf.word) & CUES["support_verbs"]
    )
    subjects = filter(None, map(find_subject, verbs))
    mentions_singer = any(leaf.text in ("I", "my", "me", "us", "our") for leaf in leaves)
    return mentions_singer and any(subject.text == "you" for subject in subjects)


def find_favor_tones(leaves: Sequence[Node]) -> set[str]:
    """Return "lesson" for "you taught me to swim", and "favor" for "you make me tea"."""
    for verb in (leaf for leaf, receiver in pairwise(leaves) if receiver.text in SINGER_OBJECTS):
        if (subject := find_subject(verb)) and subject.text != "you":
            continue
        lemmas = list_lemmas(verb.word)
        has_gift = verb.label in ("DITRANSITIVE", "TAKES_RECEIVER") and lemmas & CUES["gift_verbs"]
        if "teach" in lemmas:
            return {"lesson"}
        if has_gift or lemmas & CUES["favor_verbs"]:
            return {"favor"}
    return set()


def is_affirmative(leaves: Sequence[Node]) -> bool:
    """Return whether leaves have no negation, dislike, mishap or hardship."""
    return find_trouble_tones(leaves).isdisjoint({"negative", "hardship"})


def find_subject_tones(phrase: Node) -> frozenset[str]:
    """Return the tone of a clause whose subject is not the recipient."""
    subject = find_subject(phrase)
    if subject is None or subject.text.startswith(("you ", "we")) or subject.text == "you":
        return frozenset()
    if subject.text != "I":
        return frozenset({"third_party"})
    return frozenset({"declaration"} if phrase.leaves[-1].text in ("you", "much") else ())


def find_occasion_tones(words: Sequence[str], context: FrameContext) -> frozenset[str]:
    """Return the tones that the sung words have only for one occasion or prompt."""
    sung_words = split_words(" ".join(words))
    if context.kind is StoryKind.WISH and has_cue(sung_words, "prayer"):
        return frozenset({"prayer"})
    if context.is_memorial and has_cue(sung_words, "grief"):
        return frozenset({"hardship", "death"})
    if context.is_shared_future and context.kind is StoryKind.WISH:
        return frozenset({"personal"})
    return frozenset({"meeting"} if context.tells_beginning else ())
