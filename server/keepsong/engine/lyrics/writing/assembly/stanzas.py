"""Stanzas: consecutive story lines, and the bank lines that close them with a rhyme."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from keepsong.engine.lyrics.writing.assembly.line_breaking import (
    Layout,
    keep_cheapest,
    list_layouts,
)
from keepsong.engine.lyrics.writing.assembly.phrase_picker import (
    Candidate,
    PhraseCatalog,
    PhrasePicker,
    add_cost,
    get_pairing_cost,
)
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import count_syllables, rate_rhyme
from keepsong.engine.lyrics.writing.stories.model import Statement, Story

MAX_STORY_LINE_COUNT = 7
BANK_LINE_SYLLABLES = 9  # An estimate, for planning.
LEAD_IN_COST = 1.0
TOPIC_COUPLET_COST = 1.6
GENERAL_COUPLET_COST = 5.0
UNRHYMED_COST = 8.0
DISTANT_RHYME_COST = 0.3
# For each story line beyond the third that passes without a rhyme.
DELAYED_RHYME_COST = 2.5
# For bank lines that interrupt a sentence, and more before "but", "so" or a pronoun.
INTERRUPTION_COST = 1.5


@dataclass(frozen=True)
class Stanza:
    statements: Sequence[Statement]
    story_lines: Lines
    cost: float
    closings: Sequence[Candidate] = ()  # Alternatives: all answer lines, or all couplets.
    lead_ins: Sequence[Candidate] = ()  # Alternatives for a line before the answer.

    @cached_property
    def line_count(self) -> int:
        closing_count = len(self.closings[0].lines) if self.closings else 0
        return len(self.story_lines) + closing_count + bool(self.lead_ins)

    @cached_property
    def syllable_count(self) -> int:
        bank_line_count = self.line_count - len(self.story_lines)
        return sum(map(count_syllables, self.story_lines)) + bank_line_count * BANK_LINE_SYLLABLES


def list_stanzas(story: Story, catalog: PhraseCatalog) -> list[list[Stanza]]:
    """Return, for each statement of story, the stanzas that can start with it."""
    layouts = [list_layouts(statement) for statement in story]
    stanzas: list[list[Stanza]] = [[] for _ in story]
    for start in range(len(story)):
        passages = [Layout()]
        for end in range(start + 1, len(story) + 1):
            passages = extend_passages(passages, layouts[end - 1])
            interruption_cost = get_interruption_cost(story[end]) if end < len(story) else 0
            for passage in passages:
                layout = Layout(passage.lines, get_passage_cost(passage) + interruption_cost)
                stanzas[start].extend(close_passage(story[start:end], layout, catalog))
    return stanzas


def extend_passages(passages: list[Layout], layouts: list[Layout]) -> list[Layout]:
    extended = [passage.extend(layout) for passage in passages for layout in layouts]
    return keep_cheapest([item for item in extended if len(item.lines) <= MAX_STORY_LINE_COUNT])


def get_interruption_cost(next_statement: Statement) -> float:
    is_same_sentence = next_statement.words[0].text in ("and", "but", "so", "or")
    return (is_same_sentence + 2 * next_statement.needs_previous) * INTERRUPTION_COST


def get_passage_cost(passage: Layout) -> float:
    pairs = zip(passage.lines[::2], passage.lines[1::2], strict=False)
    unevenness = sum(get_pairing_cost(*pair) for pair in pairs) / 2
    return passage.cost + unevenness + max(len(passage.lines) - 3, 0) * DELAYED_RHYME_COST


def close_passage(
    statements: Sequence[Statement], layout: Layout, catalog: PhraseCatalog
) -> Iterator[Stanza]:
    """Yield a stanza for each way to bring layout to an even line count."""
    lines, last = layout.lines, statements[-1]
    tones = frozenset[str]().union(*(statement.tones for statement in statements))
    kind = "idea" if last.kind.is_idea else last.kind.value
    tags = last.tones | (tones & {"hardship"}) | {kind}
    answers = list_answers(lines, f"{kind}_answers", tags, catalog)

    def build_stanza(
        cost: float, closings: Sequence[Candidate] = (), lead_ins: Sequence[Candidate] = ()
    ) -> Stanza:
        return Stanza(statements, lines, layout.cost + cost, closings, lead_ins)

    answer_cost = min(answer.cost for answer in answers)
    if len(lines) % 2:
        yield build_stanza(answer_cost, answers)
        return
    yield build_stanza(
        answer_cost + LEAD_IN_COST, answers, catalog.list_candidates("lead_ins", tags)
    )
    yield build_stanza(0 if has_own_rhyme(lines) else UNRHYMED_COST)
    if "hardship" not in tones and (couplets := list_topic_couplets(statements[-1:], catalog)):
        yield build_stanza(TOPIC_COUPLET_COST + min(item.cost for item in couplets), couplets)
    else:
        yield build_stanza(GENERAL_COUPLET_COST, catalog.list_candidates("verse_couplets"))


def list_answers(
    lines: Lines, collection: str, tags: frozenset[str], catalog: PhraseCatalog
) -> list[Candidate]:
    """Return the lines that can end a stanza of lines; they lack a rhyme only if all lines do."""
    answers = list(catalog.list_rhymes(collection, tags, lines[-1]))
    if len(lines) % 2 and len(lines) > 1:
        distant_rhymes = catalog.list_rhymes(collection, tags, lines[-2])
        answers.extend(add_cost(answer, DISTANT_RHYME_COST) for answer in distant_rhymes)
    return answers or [
        add_cost(answer, UNRHYMED_COST + get_pairing_cost(lines[-1], answer.lines[0]))
        for answer in catalog.list_candidates(collection, tags)
    ]


def has_own_rhyme(lines: Lines) -> bool:
    return any(rate_rhyme(line, lines[-1]) for line in lines[-3:-1])


def list_topic_couplets(statements: Sequence[Statement], catalog: PhraseCatalog) -> list[Candidate]:
    topics = sorted({topic for statement in statements for topic in statement.topics})
    return [item for topic in topics for item in catalog.list_candidates("topic_couplets", {topic})]


def write_stanza(stanza: Stanza, picker: PhrasePicker) -> Lines:
    closing = picker.pick_lines(stanza.closings)
    lead_in = picker.pick_lines(
        add_cost(item, get_pairing_cost(item.lines[0], closing[0])) for item in stanza.lead_ins
    )
    return (*stanza.story_lines, *lead_in, *closing)
