"""The likelier readings of a story's first words, given the prompt that it answers."""

import re

from keepsong.engine.lyrics.writing.parsing.content_word_costs import OBJECT_STARTS
from keepsong.engine.lyrics.writing.parsing.context_costs import add_costs
from keepsong.engine.lyrics.writing.parsing.morphology import is_mass_noun, is_plain_noun
from keepsong.engine.lyrics.writing.parsing.tokens import STRONG_COST, Token
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs.activity_nouns import find_activity_index
from keepsong.engine.lyrics.writing.stories.repairs.compound_modifiers import (
    merge_compound_modifiers,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import FRAGMENT_WORDS, is_role_noun

# The answers to these prompts rarely start with a verb in the present tense.
NOUN_FIRST_KINDS = frozenset({StoryKind.MEMORY, StoryKind.SUBJECT})
HEDGE = r",|basically|frankly|honestly|ideally|obviously|just(?= (that|who|how)\b)"
# These continue the question "what makes you proud?".
REASON_MARKER = r"(just )?because(?! of\b)|the fact( that)?(?= (he|she|they|you)\b)"
LEAD_IN_PATTERN = re.compile(rf"(({HEDGE}) )+")
TRAIT_LEAD_IN_PATTERN = re.compile(rf"(({HEDGE}|{REASON_MARKER}) )+")
PARTICLES = frozenset("along around away out over up".split())
SETTING_PREPOSITIONS = frozenset("along at by in on to with".split())
PERSEVERANCE_ENDINGS = (["at", "it"], ["with", "it"])  # Before these, "stuck" is a verb.
NON_VERB_LABELS = ("NOUN", "MASS", "NAME", "ADJECTIVE", "TIME", "NUMBER", "RECIPIENT")
NOUN_PREFERENCE = 3 * STRONG_COST


def prepare_opening(tokens: list[Token], kind: StoryKind) -> list[Token]:
    """Return the tokens of a story's first sentence, ready to be parsed."""
    tokens = remove_final_hedge(remove_lead_in(tokens, kind))
    if kind is StoryKind.TRAIT:
        tokens = merge_compound_modifiers(tokens)
    if kind is StoryKind.MEMORY and (index := find_activity_index(tokens)):
        tokens = [*tokens[:index], prefer_noun(tokens[index]), *tokens[index + 1 :]]
    if noun_count := count_opening_nouns(tokens, kind):
        return [*map(prefer_noun, tokens[:noun_count]), *tokens[noun_count:]]
    return [add_costs(tokens[0], get_first_word_costs(tokens, kind)), *tokens[1:]]


def remove_lead_in(tokens: list[Token], kind: StoryKind) -> list[Token]:
    """Return "that he came" for "honestly, just that he came", so that a frame can precede it."""
    pattern = TRAIT_LEAD_IN_PATTERN if kind is StoryKind.TRAIT else LEAD_IN_PATTERN
    match = pattern.match(" ".join(token.key.replace(" ", "_") for token in tokens))
    return tokens[len(match[0].split()) :] if match else tokens


def remove_final_hedge(tokens: list[Token]) -> list[Token]:
    """Return "sleep" for "sleep, honestly"."""
    is_set_off = len(tokens) > 2 and tokens[-2].key == ","
    return tokens[:-2] if is_set_off and re.fullmatch(HEDGE, tokens[-1].key) else tokens


def get_first_word_costs(tokens: list[Token], kind: StoryKind) -> dict[str, float]:
    """Make "rides on his bike" a noun phrase as a memory, and "flops over" a habit as a trait."""
    first, *rest = tokens
    next_key = rest[0].key if rest else ""
    is_modifier = len(tokens) == 2 and first.key in FRAGMENT_WORDS["modifying_participles"]
    if is_modifier and kind not in NOUN_FIRST_KINDS:
        return {"TRANSITIVE.past": NOUN_PREFERENCE, "TRANSITIVE.p": NOUN_PREFERENCE}
    if kind is StoryKind.TRAIT and [token.key for token in rest[:2]] in PERSEVERANCE_ENDINGS:
        return {"ADJECTIVE": STRONG_COST} | get_participle_costs(first)
    if kind is StoryKind.TRAIT:
        return get_habit_costs(first, next_key) | get_participle_costs(first)
    if kind in NOUN_FIRST_KINDS and next_key not in OBJECT_STARTS:
        return {"INTRANSITIVE.s": STRONG_COST, "VERB.s": STRONG_COST} | get_participle_costs(first)
    return {}


def count_opening_nouns(tokens: list[Token], kind: StoryKind) -> int:
    """Return 1 for "flowers every Friday" and 2 for "phone calls", but 0 for "phones me"."""
    first_key, second_key, third_key = [*(token.key for token in tokens), "", ""][:3]
    if first_key in ("early", "late") and third_key in CONTENT_WORDS["pastimes"]:
        return 3  # "Late night drives"
    if first_key in CONTENT_WORDS["pastimes"] and second_key in SETTING_PREPOSITIONS:
        return int(kind is not StoryKind.TRAIT)  # "Talks in the car"
    if is_mass_noun(first_key) and second_key in ("he", "she") and kind is StoryKind.WISH:
        return int(first_key != "hope")  # "Work he loves"
    if second_key in OBJECT_STARTS | {"the"} or first_key not in FRAGMENT_WORDS["opening_nouns"]:
        return 0
    is_compound = is_plain_noun(second_key) and third_key not in OBJECT_STARTS | {"the"}
    if first_key.endswith("s"):
        return int(not is_compound)
    return 2 if is_compound else int(not second_key)


def prefer_noun(token: Token) -> Token:
    categories = (reading.category for reading in token.readings)
    return add_costs(
        token,
        {item: NOUN_PREFERENCE for item in categories if not item.startswith(NON_VERB_LABELS)},
    )


def get_habit_costs(token: Token, next_key: str) -> dict[str, float]:
    """Make the first word of "flops over" and "forecasts rain" a verb, but not "kids"."""
    if next_key in PARTICLES:
        return {"NOUN.p": 2 * STRONG_COST}
    has_object = is_plain_noun(next_key) and not is_role_noun(token.key)
    return {"NOUN.p": STRONG_COST} if has_object else {}


def get_participle_costs(token: Token) -> dict[str, float]:
    """Make the first word of "made varsity" a verb, unlike that of "stolen socks"."""
    is_past = any(reading.category == "VERB.past" for reading in token.readings)
    is_verb = is_past and token.key not in CONTENT_WORDS["attributive_participles"]
    return {"VERB.en": STRONG_COST} if is_verb else {}
