"""The "you" that means anyone, which becomes the singer once the recipient is "you"."""

import re

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_subject,
    list_enclosing_verbs,
    list_head_verbs,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.coreference.discourse import References, Referent
from keepsong.engine.lyrics.writing.stories.rewriting.conjugation import conjugate_for_singer
from keepsong.engine.lyrics.writing.stories.tree_queries import list_following_leaves
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, FRAGMENT_WORDS, list_terms

FORMULA_WORDS = frozenset({"birthday", "bless", "congratulations", "thank"})  # Before "you".
SAY_FORMS = frozenset({"say", "says", "said"})  # Unlike "tell", these take no listener as object.
GENERIC_REMARK_PATTERN = re.compile(
    r"^you (always|never|just|can|could) (\w+ )?(kn[eo]w|tell|feel|felt|hear|smell|leave|left)\b"
)
# Fragments that describe the recipient without a pronoun for them.
GENERIC_FRAGMENT_PATTERN = re.compile(
    r"st .*\w you (\S+ )?ever \w"  # "Nicest man you'll ever meet"
    r"|\b(friend|guy|man|one|person|somebody|someone|woman) (that |who )?you (always )?"
    r"('d|call|called|can|could|need|needed|want|wanted)\b"
    r"|\b((forgot|knew|remembered) your (birthday|name)|had your back|made your day)\b"
)
# "You're the only person who irons her socks" is addressed to the recipient.
DESCRIPTION_PATTERN = re.compile(r"you ?('re|are|were) (the|an?|my|our|such|someone|one of)\b")
FIRST_PERSON_PRONOUNS = {"you": "me", "your": "my", "yours": "mine", "yourself": "myself"}


def is_generic_you(leaf: Node, segment: Node, references: References) -> bool:
    """Return whether leaf is as "you" in "she makes you feel welcome"."""
    subject = find_subject(leaf)
    is_formula = segment.keys[leaf.start - segment.start - 1] in FORMULA_WORDS
    if is_formula or (subject and subject.keys in (["i"], ["we"])) or segment.symbol == "Verb.p":
        return False
    if DESCRIPTION_PATTERN.match(" ".join(segment.keys)):
        return False
    return describes_recipient(segment, references) and not is_quoted(leaf)


def describes_recipient(segment: Node, references: References) -> bool:
    if segment.label != "Clause" and GENERIC_FRAGMENT_PATTERN.search(" ".join(segment.keys)):
        return True
    is_habit = segment.symbol == "Verb.s" and segment.keys[0] not in FRAGMENT_WORDS["comment_verbs"]
    if is_habit or Referent.RECIPIENT in map(references.get, segment.leaves):
        return True
    is_remark = GENERIC_REMARK_PATTERN.search(" ".join(segment.keys)) is not None
    return is_remark and Referent.RECIPIENT in references.values()


def is_quoted(pronoun: Node) -> bool:
    """Return True for "she says you can do it", but not for "she tells you when you're wrong"."""
    phrase = pronoun.find_ancestor("Verb", "Clause")
    is_reported = pronoun.find_ancestor("Complement", "Speech") is not None
    if phrase and phrase.form == "s" and not (is_reported or has_speech_verb(phrase)):
        return False  # "She tells you the truth and hands you a mint"
    aside = pronoun.find_ancestor("Subordinate", "Embedded")
    scope_start = aside.start if aside and not is_reported else 0
    verbs = (verb for node in pronoun.list_ancestors() for verb in list_head_verbs(node))
    return any(
        list_lemmas(verb.word) & CUES["speech_verbs"] and not is_listener(pronoun, verb)
        for verb in verbs
        if scope_start <= verb.start < pronoun.start
    )


def has_speech_verb(phrase: Node) -> bool:
    return bool(list_terms(verb.word for verb in list_head_verbs(phrase)) & CUES["speech_verbs"])


def is_listener(pronoun: Node, verb: Node) -> bool:
    return verb.end == pronoun.start and pronoun.label == "OBJECT" and verb.key not in SAY_FORMS


def replace_generic_you(leaf: Node) -> None:
    subject = leaf.find_role("Subject")
    leaf.replacement = "I" if subject else FIRST_PERSON_PRONOUNS[leaf.key]
    verbs = {verb.key for verb in list_enclosing_verbs(leaf)}
    is_advice = subject and subject.start == 0 and verbs & {"must", "should", "will"}
    if is_advice and not has_later_you(leaf):  # A later "you" becomes "I", which must agree.
        leaf.replacement = "people"  # "You should see her dance"
    if leaf.text == "me" and verbs & {"would", "'d"} and "give me " in leaf.find_root().text:
        leaf.replacement = "anyone"  # "He'd give you his last penny"
    if subject and subject.parent:
        conjugate_for_singer(subject.parent)


def has_later_you(leaf: Node) -> bool:
    return any(item.key in FIRST_PERSON_PRONOUNS for item in list_following_leaves(leaf))
