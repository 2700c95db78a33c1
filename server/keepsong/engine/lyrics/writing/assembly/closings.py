"""The ways to bring story lines to an even count and a rhyme."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from keepsong.engine.lyrics.writing.assembly.catalog import (
    Candidate,
    PhraseCatalog,
    Tags,
    get_pairing_cost,
)
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import rate_rhyme
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind

LEAD_IN_COST = 0.7
COUPLET_COST = 3.0
RELATED_COUPLET_BONUS = 0.6
UNRHYMED_COST = 7.0
ALTERNATE_RHYME_COST = 0.3
WISH_PATTERN = re.compile(r"\b(hop(e|ing)|wish|want|may\b|here's to)")
# The singer as more than the one who wishes.
PERSONAL_PATTERN = re.compile(
    r"\b(us|our|thanks?|with you$)\b"
    r"|\b(I|we)\b(?!('m|'d)? (\w+ )?(hop|wish|pray|want you|love for you))"
)
# Tones that apply to a whole stanza when any of its statements has them.
LASTING_TONES = frozenset({"hardship", "death", "meeting", "lesson"})
# Tones that matter more than a topic: "we met on a train" is not about trains.
LEADING_TONES = frozenset({"meeting", "lesson"})
# Tones that restrict only the answers to a trait.
TRAIT_TONES = frozenset({"third_party", "declaration"})


@dataclass(frozen=True)
class Closing:
    cost: float
    endings: Sequence[Candidate] = ()  # Alternatives: all answer lines, or all couplets.
    lead_ins: Sequence[Candidate] = ()  # Alternatives for a line before the answer.
    fallbacks: Sequence[Candidate] = ()  # Unrhymed answers, for when the song has used all endings.

    @property
    def line_count(self) -> int:
        return (len(self.endings[0].lines) if self.endings else 0) + bool(self.lead_ins)

    @property
    def has_rhyme(self) -> bool:
        return self.cost < UNRHYMED_COST

    def write_lines(self, picker: PhrasePicker) -> Lines:
        if self.fallbacks and not picker.has_unused(self.endings):
            return picker.pick_lines(self.fallbacks)
        ending = picker.pick_lines(self.endings) if self.endings else ()
        if not self.lead_ins:
            return ending
        lead_ins = (
            item.add_cost(get_pairing_cost(item.lines[0], ending[0])) for item in self.lead_ins
        )
        return (*picker.pick_lines(lead_ins), *ending)


def list_closings(
    statements: Sequence[Statement], lines: Lines, catalog: PhraseCatalog
) -> Iterator[Closing]:
    tags = list_stanza_tags(statements)
    collection = f"{statements[-1].kind.answer_kind}_answers"
    if len(lines) % 2:
        answers = list_answers(lines, collection, tags, catalog)
        yield (
            replace(build_closing(0, answers), fallbacks=catalog.list_candidates(collection, tags))
            if answers
            else close_without_rhyme(lines, collection, tags, catalog)
        )
        return
    led_tags = tags | {"led", f"led_{statements[-1].kind}"}
    lead_ins = catalog.list_candidates("lead_ins", tags)
    if lead_ins and (answers := catalog.list_rhymes(collection, led_tags, lines[-1])):
        yield build_closing(LEAD_IN_COST, answers, lead_ins)
    yield close_with_couplet(statements, tags, catalog)
    if "hardship" in tags:  # Without a closing, any general couplet could follow it.
        return
    partners = [line for line in lines[-3:-1] if rate_rhyme(line, lines[-1])]
    yield Closing(
        min((get_pairing_cost(line, lines[-1]) for line in partners), default=UNRHYMED_COST)
    )


def build_closing(
    cost: float, endings: Sequence[Candidate], lead_ins: Sequence[Candidate] = ()
) -> Closing:
    return Closing(cost + min(ending.cost for ending in endings), endings, lead_ins)


def list_stanza_tags(statements: Sequence[Statement]) -> Tags:
    last = statements[-1]
    tones = frozenset[str]().union(*(statement.tones for statement in statements))
    tags = last.tones | (tones & LASTING_TONES) | {last.kind.value, last.kind.answer_kind}
    if last.kind is StoryKind.TRAIT:
        return tags
    if last.kind is not StoryKind.WISH:
        return tags - TRAIT_TONES
    return tags - TRAIT_TONES | {classify_wish(last.text)}


def classify_wish(text: str) -> str:
    """Return "personal" if text is about the singer too, so that "good luck" cannot answer it."""
    if PERSONAL_PATTERN.search(text):
        return "personal"
    return "hope" if WISH_PATTERN.search(text) else "declaration"


def list_answers(
    lines: Lines, collection: str, tags: Tags, catalog: PhraseCatalog
) -> list[Candidate]:
    """Return rhymes for the last line and, in a quatrain with three story lines, the second."""
    answers = catalog.list_rhymes(collection, tags, lines[-1])
    if len(lines) == 1:
        return answers
    alternate_rhymes = catalog.list_rhymes(collection, tags, lines[-2])
    return [*answers, *(answer.add_cost(ALTERNATE_RHYME_COST) for answer in alternate_rhymes)]


def close_without_rhyme(
    lines: Lines, collection: str, tags: Tags, catalog: PhraseCatalog
) -> Closing:
    answers = [
        answer.add_cost(get_pairing_cost(lines[-1], answer.lines[0]))
        for answer in catalog.list_candidates(collection, tags)
    ]
    return Closing(UNRHYMED_COST, answers)


def close_with_couplet(
    statements: Sequence[Statement], tags: Tags, catalog: PhraseCatalog
) -> Closing:
    if statements[-1].kind in (StoryKind.WISH, StoryKind.ENDING):
        return build_closing(COUPLET_COST, catalog.list_candidates("bridge_couplets", tags))
    collection = "verse_couplets" if statements[-1].kind.is_idea else "reflections"
    couplets = catalog.list_candidates(collection, tags)
    if tags.isdisjoint(LEADING_TONES):
        hardships = [statement for statement in statements if "hardship" in statement.tones]
        couplets = [*couplets, *list_topic_couplets(hardships or statements[-1:], catalog)]
    return build_closing(COUPLET_COST, couplets)


def list_topic_couplets(statements: Sequence[Statement], catalog: PhraseCatalog) -> list[Candidate]:
    """Return couplets on the topics of statements. Only a free idea has several of them."""
    return [
        couplet.add_cost(-RELATED_COUPLET_BONUS)._replace(
            theme="" if statement.kind.is_idea else "topic"
        )
        for statement in statements
        for topic in sorted(statement.topics)
        for couplet in catalog.list_candidates(
            "topic_couplets", frozenset({topic, "scenery"} if statement.kind.is_idea else {topic})
        )
    ]
