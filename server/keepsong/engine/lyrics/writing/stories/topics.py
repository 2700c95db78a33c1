"""The topics of a statement, by its main verb and head nouns."""

import tomllib
from collections import defaultdict
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.morphology import list_lemmas
from keepsong.engine.lyrics.writing.parsing.tree import Node
from keepsong.engine.lyrics.writing.parsing.vocabulary import PROPER_SPELLINGS
from keepsong.engine.lyrics.writing.stories.affirmation import has_blocker, list_affirmed_leaves
from keepsong.engine.lyrics.writing.stories.tones import find_trouble_tones
from keepsong.engine.lyrics.writing.stories.vocabulary import CUES, DATA_DIRECTORY, list_terms

ROLES = ("phrases", "nouns", "verbs", "settings")  # Keys of topics.toml, in order of precedence.
SIDE_CLAUSE_LABELS = ("Subordinate", "Relative", "Opener", "Time")
SETTING_PREPOSITIONS = frozenset("along at by down in into on through to under up".split())
# "Obsessed with dinosaurs" is as much about dinosaurs as "loves dinosaurs".
OBJECT_PREPOSITIONS = frozenset({"about", "with"})

TOPIC_TABLES = tomllib.loads((DATA_DIRECTORY / "topics.toml").read_text(encoding="utf-8"))
UNHAPPY_TOPICS = frozenset(name for name in TOPIC_TABLES if TOPIC_TABLES[name].get("is_unhappy"))
COMIC_TOPICS = frozenset(name for name in TOPIC_TABLES if TOPIC_TABLES[name].get("is_comic"))

Keyword = tuple[str, str]  # One of ROLES, and a lemma or a word pair.


def index_topics() -> dict[Keyword, set[str]]:
    topics = defaultdict(set)
    for name, table in TOPIC_TABLES.items():
        for role in ROLES:
            for keyword in table.get(role, "").split():
                topics[role, keyword.replace("_", " ")].add(name)
    return dict(topics)


TOPICS_BY_KEYWORD = index_topics()


def find_topics(leaves: Sequence[Node]) -> frozenset[str]:
    tones = find_trouble_tones(leaves)
    if "hardship" in tones:
        return match_topics(leaves, UNHAPPY_TOPICS) | {"hardship"}
    if topics := match_topics(leaves, UNHAPPY_TOPICS):
        return topics
    if has_blocker(leaves):
        return frozenset()
    keys = [leaf.key for leaf in leaves]
    end = next((index for index, key in enumerate(keys) if key in CUES["negation"]), len(keys))
    topics = match_topics(leaves[:end], COMIC_TOPICS)
    if topics or "comic" in tones:  # Praise of cooking would mock "your terrible cooking".
        return topics
    return match_topics(list_affirmed_leaves(leaves), frozenset(TOPIC_TABLES))


def find_side_topics(leaves: Sequence[Node]) -> frozenset[str]:
    lemmas = {lemma for leaf in leaves if leaf.label == "NOUN" for lemma in list_lemmas(leaf.word)}
    return frozenset(
        name for lemma in lemmas for name in TOPICS_BY_KEYWORD.get(("nouns", lemma), ())
    )


def match_topics(leaves: Sequence[Node], allowed_topics: frozenset[str]) -> frozenset[str]:
    """Return the allowed topics of the first role that has any."""
    keywords = {keyword for leaf in leaves for keyword in list_keywords(leaf)}
    keywords |= {("phrases", term) for term in list_terms(leaf.word for leaf in leaves)}
    matches = keywords & TOPICS_BY_KEYWORD.keys()
    for role in ROLES:
        topics = {
            name for match in matches if match[0] == role for name in TOPICS_BY_KEYWORD[match]
        }
        if topics & allowed_topics:
            return allowed_topics & topics
    return frozenset()


def list_keywords(leaf: Node) -> set[Keyword]:
    is_unlisted_name = leaf.label in ("NAME", "RECIPIENT") and leaf.key not in PROPER_SPELLINGS
    if is_unlisted_name or leaf.find_role("Modifier"):  # A cat named Biscuit, or "garden gate".
        return set()
    if is_owned_by_another(leaf):
        return set()
    role = find_keyword_role(leaf)
    return {(role, lemma) for lemma in list_lemmas(leaf.word)} if role else set()


def is_owned_by_another(leaf: Node) -> bool:
    """Return True for the last word of "Mom's house"."""
    phrase = leaf.find_ancestor("Noun")
    owner = phrase.find_child("Owner") if phrase else None
    return owner is not None and owner.text.endswith("'s")


def find_keyword_role(leaf: Node) -> str | None:
    """Return the role of leaf in its segment, or None if the segment is not about it."""
    inner_ancestors = leaf.list_ancestors()[:-1]
    if any(node.label in SIDE_CLAUSE_LABELS for node in inner_ancestors):
        return None
    if leaf.label not in ("NOUN", "MASS", "NAME", "PASTIME", "TIME", "ADJECTIVE"):
        return "verbs" if leaf.form else None
    phrase = leaf.find_ancestor("Prepositional", "Verb")
    if phrase is None or phrase.label == "Verb" or phrase.keys[0] in OBJECT_PREPOSITIONS:
        return "nouns"
    return "settings" if phrase.keys[0] in SETTING_PREPOSITIONS else None
