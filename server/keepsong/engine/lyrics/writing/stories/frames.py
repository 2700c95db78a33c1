"""Choice of the frame that turns a fragment into a sentence. frames.toml has the wording."""

from dataclasses import dataclass

from keepsong.engine.lyrics.writing.parsing.syntax import (
    find_head_noun,
    find_subject,
    list_head_verbs,
    list_items,
)
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.repairs import (
    insert_article,
    insert_before,
    is_superlative,
)
from keepsong.engine.lyrics.writing.stories.vocabulary import (
    CUES,
    PEOPLE,
    PERSON_NOUNS,
    list_relations,
    list_terms,
)

NOUN_LABELS = ("Noun", "Undetermined")
INDEFINITE_FRAMES = frozenset(
    "you_are you_were you_have you_had gift desire subject conclusion".split()
)
JOINT_WORDS = frozenset({"we", "us", "our", "together", "each other"})


@dataclass(frozen=True)
class FrameContext:
    kind: StoryKind  # The prompt that the story answers.
    is_memorial: bool
    is_shared_future: bool  # The singer's own anniversary, where "to travel" is a wish for both.
    previous_subject: str | None = None  # "i", "we" or "you", if the last statement had one.
    follows_hope: bool = False  # The segment continues a sentence that began "I hope".


def choose_frame(segment: Node, context: FrameContext) -> str:
    """Return a key of frames.toml."""
    if context.kind.is_idea:
        return choose_idea_frame(segment, context.kind)
    if is_formula(segment):
        return "none"
    match segment.label:
        case "Clause" | "Content":
            return choose_clause_frame(segment, context)
        case "Verb":
            return choose_subject(segment, context)
        case "Infinitive":
            return choose_infinitive_frame(segment, context)
        case "Adjective" | "Predicate":
            return choose_predicate_frame(segment, context)
        case "Noun" | "Undetermined" | "Gerund" | "Scene":
            return choose_noun_frame(segment, context)
        case "Embedded" | "Subordinate" if segment.keys[0] in ("how", "when"):
            is_living_trait = context.kind is StoryKind.TRAIT and not context.is_memorial
            return "appreciation" if is_living_trait else "recollection"
        case "Prepositional" | "Adjunct" if segment.keys[0] == "for":
            return "wished_event" if context.kind is StoryKind.WISH else "thanks"
    return "none"


def is_formula(segment: Node) -> bool:
    keys = segment.keys
    is_greeting = keys[0] == "happy" and any(key[0].isdigit() for key in keys[1:2])
    return is_greeting or bool({keys[0], " ".join(keys[:2])} & CUES["formulas"])


def mentions_recipient(segment: Node) -> bool:
    """Return whether the recipient is an object in segment, and so cannot be its subject."""
    return "you" in list_outer_terms(segment)


def list_outer_terms(segment: Node) -> set[str]:
    """Return the terms of a fragment, without those of the clauses inside it."""
    inner_labels = ("Clause", "GapClause", "Relative", "Embedded")
    return list_terms(leaf.text for leaf in segment.leaves if not leaf.find_ancestor(*inner_labels))


def choose_idea_frame(segment: Node, kind: StoryKind) -> str:
    is_topic = segment.label in (*NOUN_LABELS, "Gerund", "Embedded")
    if kind is StoryKind.ENDING and segment.label == "Adjective":
        return "feeling"
    if kind is StoryKind.ENDING and is_topic:
        return "conclusion"
    return "subject" if kind is StoryKind.SUBJECT and is_topic and not segment.start else "none"


def choose_clause_frame(segment: Node, context: FrameContext) -> str:
    """Return "hope" for a wish that was typed as a fact, such as "she gets the job"."""
    if segment.keys[:2] in (["that", "time"], ["the", "time"]):
        return "recollection"
    if context.kind is not StoryKind.WISH:
        return "none"
    if segment.label == "Content":
        return "hope"
    subject, verbs = find_subject(segment), list_head_verbs(segment)
    if not subject or subject.text == "I" or segment.keys[0] in ("may", "hopefully", "here"):
        return "none"
    if subject.keys[0] == "that" and len(subject.keys) > 1:
        return "hope"
    verb = verbs[0]
    if verb.form == "past" or list_terms([verb.word]) & CUES["stative_verbs"]:
        return "none"
    is_event = subject.text == "you" and verb.label not in ("BE", "HAVE", "DO")
    return "hope" if context.follows_hope or (is_event and not segment.start) else "none"


def choose_subject(phrase: Node, context: FrameContext) -> str:
    """Return the frame with the omitted subject of a verb phrase."""
    verbs = list_terms([list_head_verbs(phrase)[0].word])
    is_wish = context.kind is StoryKind.WISH
    is_impersonal = phrase.keys[0] in ("seems", "feels") and context.kind is StoryKind.MEMORY
    if phrase.form == "s" and (is_impersonal or mentions_recipient(phrase)):
        return "none"
    if phrase.form == "s":
        return "hoped_action" if is_wish and not verbs & CUES["stative_verbs"] else "you"
    if phrase.form == "past":
        return choose_past_subject(phrase, verbs, context)
    if verbs & CUES["singer_verbs"]:
        return "i"
    if not is_wish or verbs & CUES["imperative_verbs"] or phrase.keys[0] in ("please", "go"):
        return "none"
    if mentions_recipient(phrase):
        return "hoped_own_action"
    return "hoped_joint_action" if list_terms(phrase.keys) & JOINT_WORDS else "hoped_action"


def choose_past_subject(phrase: Node, verbs: set[str], context: FrameContext) -> str:
    """Without evidence for a subject, leave it out, as songs often do."""
    if mentions_recipient(phrase) or context.kind is StoryKind.WISH:
        return "we" if context.previous_subject == "we" else "i"
    terms = list_terms(leaf.text for leaf in phrase.leaves)
    if phrase.start and context.previous_subject:
        is_impersonal = context.previous_subject != "you" and terms & {
            "me",
            "us",
        }  # "Took us ages".
        return "none" if is_impersonal else context.previous_subject
    if context.kind is StoryKind.TRAIT or terms & {"me", "us"}:
        return "you"
    return "we" if terms & JOINT_WORDS or verbs & CUES["joint_verbs"] else "none"


def choose_infinitive_frame(segment: Node, context: FrameContext) -> str:
    if "together" in segment.keys:
        return "joint_intention"
    is_singers_wish = list_outer_terms(segment) & {*JOINT_WORDS, "say", "thank"}
    if is_singers_wish or mentions_recipient(segment):
        return "intention"
    is_shared = context.is_shared_future and " your" not in segment.text
    return "joint_intention" if is_shared else "wished_action"


def choose_predicate_frame(segment: Node, context: FrameContext) -> str:
    is_pride = "proud" in segment.keys and context.kind is StoryKind.WISH
    if mentions_recipient(segment) or is_pride:
        return "i_am"
    if context.kind is StoryKind.WISH:
        return "blessed_state"
    if context.kind is StoryKind.MEMORY and segment.keys[0] != "born":
        return "none"  # It may describe the event, as "so funny" does.
    if context.is_memorial or segment.keys[0] == "born":
        return "you_were"
    return "you_are"


def choose_noun_frame(segment: Node, context: FrameContext) -> str:
    terms = list_terms(leaf.text for leaf in segment.leaves)
    if segment.leaves[0].label == "QUOTE":
        return "none" if context.kind is StoryKind.WISH else "quotation"
    if segment.keys[0] in CUES["singer_participles"] and context.kind is StoryKind.WISH:
        return "i_am"
    if context.kind is StoryKind.WISH:
        is_gift = segment.label != "Gerund" and not (
            terms & {*JOINT_WORDS, "one more", "more years", "another"}
            or mentions_recipient(segment)
            or segment.leaves[0].label == "NAME"
            or (segment.text.startswith(("the ", "your ")) and not is_superlative(segment.keys[1]))
        )
        return "gift" if is_gift else "desire" if context.is_memorial else "toast"
    if context.kind is StoryKind.MEMORY:
        return "recollection"
    if is_description(segment):
        return "you_were" if context.is_memorial else "you_are"
    if is_attribute(segment):
        return "you_had" if context.is_memorial else "you_have"
    if terms & (CUES["hardship"] | CUES["death"]):
        return "association"
    if segment.text.startswith(("your ", "the way ")):
        return "longing" if context.is_memorial else "admiration"
    return "reminder" if context.is_memorial else "toast"


def is_description(segment: Node) -> bool:
    """Return whether segment says what the recipient is: "terrible driver", "always singing"."""
    if segment.label == "Gerund":
        return segment.leaves[0].label in ("PREVERB", "MANNER")
    head = find_head_noun(list_items(segment)[0])
    if head is None or head.form == "p" or segment.text.startswith("your "):
        return False
    return bool(list_relations(head.word) & (PERSON_NOUNS | PEOPLE["descriptions"]))


def is_attribute(segment: Node) -> bool:
    """Return whether each item of segment is something that a person has: "big heart"."""
    heads = map(find_head_noun, list_items(segment))
    is_indefinite = not segment.text.startswith(("your ", "that ", "those ", "the way"))
    return is_indefinite and all(
        head and list_relations(head.word) & PEOPLE["attributes"] for head in heads
    )


def complete_fragment(segment: Node, frame: str) -> None:
    """Insert the determiners, or the subject of a gerund, that segment needs after frame."""
    if (
        segment.label == "Gerund"
        and frame == "recollection"
        and {"me", "us"} & set(segment.keys[:3])
    ):
        insert_before(segment, "you")
    if segment.label not in NOUN_LABELS or frame == "none":
        return
    for item in list_items(segment):
        insert_article(item, is_indefinite=frame in INDEFINITE_FRAMES)
