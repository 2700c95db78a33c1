"""The phrases about the topics of stories/data/topics.

Each of their headers names a topic and then its situations. A row is a lead-in with its pattern, a
remark of one line that any answer can follow, a couplet or a tercet.
"""

from functools import cache

from keepsong.engine.lyrics.writing.bank.phrases import load_groups

TOPIC_COLLECTION = "answers/topics"
SITUATIONS = frozenset(
    {
        *("memory", "trait", "wish", "meeting", "hardship"),
        "assurance",  # A wish such as "I hope you know".
        "farewell",  # A wish in a memorial.
        "pet_story",  # A memory or a trait of a pet.
        "mention",  # Any memory or trait about the topic, whoever it tells of.
        *("any_memory", "any_trait", "any_wish"),  # The topic can be a side topic.
    }
)


@cache
def list_answered_topics(*situations: str) -> frozenset[str]:
    """Return the topics that have phrases for any of situations."""
    headers = (group.conditions for group in load_groups(TOPIC_COLLECTION))
    return frozenset(
        name
        for topic, situation, *_ in headers
        if not situation.present_tags.isdisjoint(situations)
        for name in topic.present_tags
    )
