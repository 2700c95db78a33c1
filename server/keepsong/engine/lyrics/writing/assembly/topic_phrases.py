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
from keepsong.engine.lyrics.writing.stories.topic_keywords import list_parents

# The lines of these situations assume that the statement's main clause is about the topic.
MAIN_TOPIC_SITUATIONS = frozenset({"memory", "trait", "wish"})
ECHO_COLLECTION = "answers/echoes"
ECHO_COST = 0.4
MAX_ECHO_COST = 0.0  # A motif that fits its line has a negative cost.
TOPIC_BONUS = 3.4
PARENT_TOPIC_COST = 1.2
SIDE_TOPIC_COST = 0.9
MENTION_COST = 2.3
STORY_KIND_COST = 3.0
EARLIER_STATEMENT_COST = 0.7
MAX_COST_RANGE = 2.2  # Rules out the side topics when a main topic has phrases.
JOURNEY_PATTERN = re.compile(r"\b(see|visit|to|holiday|vacation|trip|travel)\b")


class TopicQuery(NamedTuple):
    situation: str
    topics: Tags
    cost: float


def list_topic_phrases(
    statements: Sequence[Statement], stanza_tags: Tags, catalog: PhraseCatalog
) -> list[Candidate]:
    """Return the phrases about any of statements, cheapest first."""
    last = statements[-1]
    lasting_tags = stanza_tags & {"hardship", "support", "meeting"}
    candidates = [
        candidate.add_cost(0 if statement is last else EARLIER_STATEMENT_COST)
        for statement in statements
        if statement.kind is last.kind
        for candidate in list_statement_phrases(statement, lasting_tags, catalog)
        if statement is last or len(candidate.lines) < 3  # A tercet continues its statement.
    ]
    return keep_closest(candidates)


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
    """Without a phrase on a main topic of statement, add those that repeat one of its motifs."""
    tags = list_topic_tags(statement) | lasting_tags
    situation = choose_situation(statement.kind, tags | catalog.context.tags)
    candidates = [
        candidate
        for query in list_queries(statement, situation)
        for candidate in run_query(query, tags - SITUATIONS, catalog)
    ]
    if situation and statement.motifs and all(item.cost > -TOPIC_BONUS for item in candidates):
        echo_tags = tags - SITUATIONS | {situation}
        echoes = catalog.list_candidates(ECHO_COLLECTION, echo_tags, statement.motifs)
        candidates += [echo.add_cost(ECHO_COST) for echo in echoes if echo.cost < MAX_ECHO_COST]
    return candidates


def run_query(query: TopicQuery, tags: Tags, catalog: PhraseCatalog) -> Iterator[Candidate]:
    parents = list_parents(query.topics)
    for topic in sorted(query.topics):
        cost = query.cost + (topic in parents) * PARENT_TOPIC_COST - TOPIC_BONUS
        facts = frozenset({f"<{topic}>"})
        for candidate in catalog.list_candidates(TOPIC_COLLECTION, tags | {query.situation, topic}):
            yield candidate._replace(cost=candidate.cost + cost, facts=facts)


def list_queries(statement: Statement, situation: str | None) -> Iterator[TopicQuery]:
    topics = statement.topics or ({"travel"} if is_wished_journey(statement) else set())
    main_topics, side_topics = frozenset(topics), statement.side_topics - topics
    if situation not in (None, "mention"):
        yield TopicQuery(situation, main_topics - {"hardship"}, 0)
        if situation not in MAIN_TOPIC_SITUATIONS:
            yield TopicQuery(situation, side_topics, SIDE_TOPIC_COST)
    if situation == "meeting" and "shared" in statement.tones:
        yield TopicQuery("memory", main_topics, SIDE_TOPIC_COST)
    if situation in ("memory", "trait", "meeting", "pet_story", "mention"):
        yield TopicQuery("mention", main_topics, MENTION_COST)
        yield TopicQuery("mention", side_topics, MENTION_COST + SIDE_TOPIC_COST)
    if situation in MAIN_TOPIC_SITUATIONS:
        yield TopicQuery(f"any_{situation}", statement.side_topics, STORY_KIND_COST)


def is_wished_journey(statement: Statement) -> bool:
    names_place = any(motif.kind is MotifKind.PLACE for motif in statement.motifs)
    is_wish = statement.kind is StoryKind.WISH
    return is_wish and names_place and JOURNEY_PATTERN.search(statement.text) is not None
