"""Choice of the frame that turns a fragment into a sentence. frames.toml has the wording."""

from keepsong.engine.lyrics.writing.parsing.syntax import find_head_noun
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS
from keepsong.engine.lyrics.writing.stories.frames.context import (
    NOUN_LABELS,
    FrameContext,
    mentions_recipient,
)
from keepsong.engine.lyrics.writing.stories.frames.noun_frames import (
    choose_noun_frame,
)
from keepsong.engine.lyrics.writing.stories.frames.verb_frames import (
    choose_clause_frame,
    choose_infinitive_frame,
    choose_verb_frame,
)
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.purposes import Purpose
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

TOPIC_LABELS = (*NOUN_LABELS, "Gerund", "Embedded")
SINGER_FEELINGS = frozenset({"proud that", "so proud"})
SINGER_GERUNDS = frozenset("asking missing sending thanking thinking welcoming wishing".split())


def choose_frame(segment: Node, context: FrameContext) -> str:
    """Return a key of frames.toml."""
    if is_formula(segment):
        return "none"
    if context.purpose:
        return choose_idea_frame(segment, context.kind, context.purpose)
    match segment.label:
        case "Clause" | "Content":
            return choose_clause_frame(segment, context)
        case "Verb":
            return choose_verb_frame(segment, context)
        case "Infinitive":
            return choose_infinitive_frame(segment, context)
        case "Adjective" | "Predicate":
            return choose_predicate_frame(segment, context)
        case "Noun" | "Undetermined" | "Gerund" | "Scene":
            return choose_noun_frame(segment, context)
        case "Embedded" | "Subordinate" if segment.keys[0] in ("how", "when"):
            is_living_trait = context.kind is StoryKind.TRAIT and not context.is_memorial
            frame = "appreciation" if is_living_trait else "recollection"
            return frame if context.ends_sentence or not is_living_trait else "none"
        case "Prepositional" | "Adjunct" if segment.keys[0] == "for":
            return "wished_event" if context.kind is StoryKind.WISH else "thanks"
        case "Prepositional" | "Adjunct" if context.tells_beginning:
            return "first_setting"
    return "none"


def is_formula(segment: Node) -> bool:
    keys = segment.keys
    is_greeting = keys[0] == "happy" and any(key[0].isdigit() for key in keys[1:2])
    return is_greeting or bool({keys[0], " ".join(keys[:2])} & CUES["formulas"])


def choose_idea_frame(segment: Node, kind: StoryKind, purpose: Purpose) -> str:
    if segment.label == "Gerund" and segment.keys[0] in SINGER_GERUNDS and purpose.address:
        return "i_am"
    if kind is StoryKind.ENDING and segment.label == "Adjective":
        if mentions_recipient(segment):
            return "i_am"
        return "feeling" if len(segment.keys) == 1 else "none"  # Not "slow and steady".
    if kind is StoryKind.ENDING and segment.label in TOPIC_LABELS:
        # "Some things you only love later" is a sentence, although it parses as a noun phrase.
        has_subject = any(node.label == "Subject" for node in segment.walk())
        return "none" if has_subject or segment.keys[0] in ("some", "no", "time") else "conclusion"
    is_subject = kind is StoryKind.SUBJECT and not segment.start
    return choose_subject_frame(segment, purpose) if is_subject else "none"


def choose_subject_frame(segment: Node, purpose: Purpose) -> str:
    if purpose.uses_second_person and names_person(segment):
        return "dedication"
    if segment.label == "Gerund" and purpose.subject_frame == "subject":
        return "none"  # "I'm thinking about selling the house" would state a plan.
    return purpose.subject_frame if segment.label in TOPIC_LABELS else "none"


def names_person(segment: Node) -> bool:
    """Return True for "my baby boy" and "the nurses on our ward", but not for "our wedding"."""
    if segment.label not in (*NOUN_LABELS, "Vocative"):
        return False
    head = find_head_noun(segment) or segment.leaves[0]
    return head.label in ("NAME", "RECIPIENT") or bool(list_relations(head.word) & PERSON_NOUNS)


def choose_predicate_frame(segment: Node, context: FrameContext) -> str:
    is_feeling = CONTENT_WORDS["feelings"].intersection(segment.keys)
    if is_feeling and (mentions_recipient(segment) or list_terms(segment.keys) & SINGER_FEELINGS):
        return "i_am"
    if not can_describe_recipient(segment, context):
        return "none"
    if context.kind is StoryKind.WISH:
        return "blessed_state" if segment.keys[0] in CUES["wished_states"] else "none"
    if context.kind is StoryKind.MEMORY and segment.keys[0] != "born":
        return "none"  # It may describe the event, as "so funny" does.
    return "you_were" if context.is_memorial or segment.keys[0] == "born" else "you_are"


def can_describe_recipient(segment: Node, context: FrameContext) -> bool:
    keys = segment.keys
    is_verbal = any(node.label == "Passive" for node in segment.walk()) and keys[0] != "born"
    is_comment = not context.starts_story and keys[-1] in CUES["comments"]
    is_afterthought = keys[0] in ("not", "just", "only", "same", "even", "especially")
    starts_with_noun = segment.leaves[0].label in ("OBJECT", "NOUN", "MASS", "NAME")
    is_other = is_verbal or is_comment or is_afterthought or starts_with_noun
    return not (is_other or mentions_recipient(segment))
