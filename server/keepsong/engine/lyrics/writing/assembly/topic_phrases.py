"""The bank phrases that are about the topics of some statements."""

import re
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.stanza_tags import Tags
from keepsong.engine.lyrics.writing.assembly.topic_tags import choose_situation, list_topic_tags
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.bank.topic_index import SITUATIONS, TOPIC_COLLECTION
from keepsong.engine.lyrics.writing.stories.model import Statement, StoryKind
from keepsong.engine.lyrics.writing.stories.motifs.model import MotifKind
from keepsong.engine.lyrics.writing.stories.topics.keywords import (
    COMIC_TOPICS,
    MINOR_TOPICS,
    list_parents,
)

# The lines of these situations assume that the statement's main clause is about the topic.
MAIN_TOPIC_SITUATIONS = frozenset({"memory", "trait", "wish"})
STORY_SITUATIONS = frozenset({"memory", "trait", "meeting", "pet_story", "mention"})
ECHO_COST = 0.4
TOPIC_BONUS = 5.4
COMIC_TOPIC_BONUS = 6.2  # A mishap or a quirk is usually the point of its story.
MINOR_TOPIC_BONUS = 3.0
PARENT_TOPIC_COST = 2.0
SIDE_TOPIC_COST = 0.9
MENTION_COST = 4.8
STORY_KIND_COST = 3.6
EARLIER_STATEMENT_COST = 0.7
MAX_COST_RANGE = 2.2
MAX_MENTION_DETAIL_COUNT = 3  # Among more details, a reminder of one seldom picks the point.
MAX_WORD_DISTANCE = 12
BACK_REFERENCE_PATTERN = re.compile(r"^(It|That|They(?! can keep)|Those)\b|\b(it|that|them)$")
JOURNEY_PATTERN = re.compile(
    r"\b(see|visit|book|(?<!move )to|holiday|vacation|trip|travel|(week|month|summer)s? in)\b"
)


class TopicQuery(NamedTuple):
    situation: str
    topics: Tags
    cost: float


def list_topic_phrases(
    statements: Sequence[Statement], stanza_tags: Tags, catalog: PhraseCatalog
) -> list[Candidate]:
    """Return the phrases about any of statements, cheapest first."""
    lasting_tags = stanza_tags & {"hardship", "support", "meeting"}
    earlier_phrases = [
        phrase.add_cost(EARLIER_STATEMENT_COST)
        for statement in list_recent_statements(statements)
        for phrase in list_statement_phrases(statement, lasting_tags, catalog)
        if not needs_adjacent_statement(phrase, "meeting" in stanza_tags)
    ]
    return keep_closest(
        list_statement_phrases(statements[-1], lasting_tags, catalog) + earlier_phrases
    )


def list_recent_statements(statements: Sequence[Statement]) -> Iterator[Statement]:
    """Yield the statements before the last that a listener still has in mind after it."""
    if statements[-1].kind is StoryKind.TRAIT and not statements[-1].needs_previous:
        return  # Each trait is about something else, whereas a memory is one story.
    for index, statement in enumerate(statements[:-1]):
        distance = sum(len(later.words) for later in statements[index + 1 :])
        if statement.kind is statements[-1].kind and distance <= MAX_WORD_DISTANCE:
            yield statement


def needs_adjacent_statement(phrase: Candidate, is_meeting: bool) -> bool:
    """Return whether phrase continues its statement, or refers to it with a pronoun.

    In the answer to a first meeting, a pronoun refers to the whole story.
    """
    has_pronoun = not is_meeting and BACK_REFERENCE_PATTERN.search(phrase.lines[0])
    return len(phrase.lines) == 3 or bool(has_pronoun)


def keep_closest(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Return the distinct candidates within MAX_COST_RANGE of the cheapest, in order of cost."""
    ranked = sorted(candidates, key=lambda candidate: candidate.cost)
    closest: dict[Lines, Candidate] = {}
    for candidate in ranked:
        if candidate.cost <= ranked[0].cost + MAX_COST_RANGE:
            closest.setdefault(candidate.lines, candidate)
    return list(closest.values())


def list_statement_phrases(
    statement: Statement, lasting_tags: Tags, catalog: PhraseCatalog
) -> list[Candidate]:
    """Without a phrase on a main topic, add those on the kind of story and those with a motif."""
    tags = list_topic_tags(statement) | lasting_tags
    situation = choose_situation(statement.kind, tags | catalog.context.tags)
    if situation is None:
        return []
    tags -= SITUATIONS
    candidates = [
        item
        for query in list_queries(statement, situation)
        for item in run_query(query, tags, catalog)
    ]
    if any(map(is_on_main_topic, candidates)):
        return candidates
    candidates += run_query(
        TopicQuery(f"any_{situation}", statement.side_topics, STORY_KIND_COST), tags, catalog
    )
    return candidates + list_echoes(statement, tags | {situation}, catalog)


def is_on_main_topic(phrase: Candidate) -> bool:
    return phrase.cost <= -TOPIC_BONUS


def list_echoes(statement: Statement, tags: Tags, catalog: PhraseCatalog) -> list[Candidate]:
    """Return the phrases that repeat a motif. One that fits its line has a negative cost."""
    if not statement.motifs:
        return []
    echoes = catalog.list_candidates("answers/echoes", tags, statement.motifs)
    return [echo.add_cost(ECHO_COST) for echo in echoes if echo.cost < 0]


def run_query(query: TopicQuery, tags: Tags, catalog: PhraseCatalog) -> Iterator[Candidate]:
    if query.situation in ("trait", "meeting") and "couple" in catalog.context.tags:
        tags |= {"onlooker"}  # What a couple does, they do for each other and not for the singer.
    parents = list_parents(query.topics)
    for topic in sorted(query.topics):
        cost = query.cost + (topic in parents) * PARENT_TOPIC_COST - get_topic_bonus(topic)
        facts = frozenset({f"<{topic}>"})
        for candidate in catalog.list_candidates(TOPIC_COLLECTION, tags | {query.situation, topic}):
            yield candidate._replace(cost=candidate.cost + cost, facts=facts)


def get_topic_bonus(topic: str) -> float:
    if topic in COMIC_TOPICS:
        return COMIC_TOPIC_BONUS
    return MINOR_TOPIC_BONUS if topic in MINOR_TOPICS else TOPIC_BONUS


def list_queries(statement: Statement, situation: str) -> Iterator[TopicQuery]:
    topics = statement.topics - {"hardship"}
    yield TopicQuery(situation, topics or find_journey_topics(statement), 0)
    if situation not in MAIN_TOPIC_SITUATIONS | {"mention"}:
        # Only a farewell's main topics were chosen for its situation.
        cost = SIDE_TOPIC_COST if situation == "farewell" else 0
        yield TopicQuery(situation, statement.side_topics - topics, cost)
    if situation == "meeting" and "shared" in statement.tones:
        yield TopicQuery("memory", topics, SIDE_TOPIC_COST)
    if situation in STORY_SITUATIONS and len(statement.details) <= MAX_MENTION_DETAIL_COUNT:
        yield TopicQuery("mention", topics, MENTION_COST)


def find_journey_topics(statement: Statement) -> Tags:
    """Return the travel topic for a wish such as "I hope you see Japan"."""
    names_place = any(motif.kind is MotifKind.PLACE for motif in statement.motifs)
    is_journey = statement.kind is StoryKind.WISH and JOURNEY_PATTERN.search(statement.text)
    return frozenset({"travel"} if names_place and is_journey else ())
