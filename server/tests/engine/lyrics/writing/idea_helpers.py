"""Requests for a free idea that has no recipient."""

from tests.engine.lyrics.writing.helpers import FREE_IDEA
from tests.support.text_stages import build_request

ANONYMOUS_IDEA = {**FREE_IDEA, "relationship": None}
SUBJECT, IMAGES, ENDING = range(3)


def build_idea_request(*stories, **fields):
    return build_request(stories=list(stories), **{**ANONYMOUS_IDEA, **fields})
