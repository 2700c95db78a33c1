"""What a noun phrase or a gerund that was typed alone stands for."""

import re

from keepsong.engine.lyrics.writing.parsing.spelling import is_common_word
from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun, list_items
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import (
    CONTENT_WORDS,
    FUNCTION_WORDS,
    PROPER_SPELLINGS,
)
from keepsong.engine.lyrics.writing.stories.tree_queries import list_outer_terms
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    can_describe_person,
    list_relations,
)

VOCATIVE_NOUNS = CONTENT_WORDS["endearments"] | {"dork", "idiot", "loser", "nerd", "weirdo"}
DESCRIPTION_PATTERN = re.compile(r"((the )?heart of (the|our)|somebody|someone)\b")


def is_plain_phrase(segment: Node) -> bool:
    """Return whether segment can surely be the object of a frame."""
    return not (is_foreign(segment) or is_elliptical_sentence(segment))


def is_foreign(segment: Node) -> bool:
    """Return whether segment is a phrase in another language, such as "te quiero mucho"."""
    words = [leaf.word for leaf in segment.leaves]
    unknown_count = sum(word.islower() and not is_common_word(word) for word in words)
    return unknown_count > 1 and FUNCTION_WORDS.intersection(words) <= {","}


def is_elliptical_sentence(segment: Node) -> bool:
    """Return True for "health first" and "six years but worth it", which only look like nouns."""
    last_keys = {item.keys[-1] for item in list_items(segment) if item.label != "Gerund"}
    is_ordered = bool(last_keys & {"first", "second", "next", "only", "repeat"})
    return segment.keys[0] == "due" or "but" in segment.keys[2:] or is_ordered


def is_rated_plural(segment: Node) -> bool:
    """Return whether segment starts like "terrible jokes", and so can follow "your"."""
    head = find_head_noun(list_items(segment)[0])
    return segment.keys[0] in CUES["ratings"] and head is not None and head.form == "p"


def is_inanimate_noun(segment: Node) -> bool:
    """Return False for "no fuss" and "7 years", and for an unknown verb: "headbutts shoes"."""
    first = segment.leaves[0]
    is_modifier = first.symbol == "NOUN.p" and first.find_role("Modifier")
    is_unknown = first.label == "NAME" and len(list_items(segment)) == 1
    if first.key.endswith("s") and (is_unknown or is_modifier):
        return first.key in PROPER_SPELLINGS
    is_quantified = first.key in ("no", "not", "nothing", "every") or first.label == "NUMBER"
    return not (is_quantified or starts_with_trait(segment))


def starts_with_trait(segment: Node) -> bool:
    """Return True for "patient, bad ties", whose first adjective describes the recipient."""
    return segment.leaves[0].label == "ADJECTIVE" and segment.keys[1:2] == [","]


def is_description(segment: Node) -> bool:
    """Return whether segment says what the recipient is: "terrible driver", "always singing"."""
    if segment.label == "Gerund":
        has_adverb = segment.leaves[0].label in ("PREVERB", "MANNER")
        return has_adverb and {"being", "just"}.isdisjoint(segment.keys[:2])
    is_listed = " ".join(segment.keys[:2]) in PEOPLE["description_openings"]
    is_idiom = DESCRIPTION_PATTERN.match(" ".join(segment.keys)) is not None
    return is_listed or is_idiom or starts_with_person(segment)


def starts_with_person(segment: Node) -> bool:
    """Return whether the first item of segment is a common noun for one person."""
    item = list_items(segment)[0]
    head = find_head_noun(item)
    if head is None or head.form == "p" or (head.label == "NAME" and head.word.istitle()):
        return False
    if item.text.startswith("your ") or "you" in list_outer_terms(item):
        return False
    is_rated = not {"first", *CUES["ratings"]}.isdisjoint(segment.keys[:2])
    return can_describe_person(head.word) or (is_rated and head.key.endswith(("er", "ian", "ist")))


def may_be_vocative(leaves: list[Node]) -> bool:
    """Return True for the end of "all the happiness, idiot"."""
    return len(leaves) == 1 and leaves[0].key in VOCATIVE_NOUNS


def is_attribute(segment: Node) -> bool:
    """Return whether each item of segment is something that a person has: "big heart"."""
    heads = map(find_head_noun, list_items(segment))
    is_indefinite = not (
        segment.text.startswith(("that ", "those ", "the way"))
        or "your" in list_outer_terms(segment)
    )
    return is_indefinite and all(
        head and list_relations(head.word) & PEOPLE["attributes"] for head in heads
    )
