"""The phrase bank can fill a song for any combination of tags."""

import random

from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.lyrics_measures import list_lines
from keepsong.engine.lyrics.writing.assembly.avoided_themes import THEME_TAGS
from keepsong.engine.lyrics.writing.assembly.candidates import Filler
from keepsong.engine.lyrics.writing.assembly.drafting import assemble_lyrics
from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.options import Mood, Occasion
from tests.engine.lyrics.writing.helpers import list_statements
from tests.support.text_stages import build_request

LIVING_OCCASIONS = sorted({*Occasion} - {Occasion.FREE_IDEA, Occasion.MEMORIAL})
BOND_TAGS = "child distant friend grandparent parent partner pet sibling".split()
OPTIONAL_TAGS = [*"apart couple earnest helped long_name plural solemn young".split(), *THEME_TAGS]
HARDSHIP_TAGS = """absent baby_loss bereaved caregiving distressed estranged heartbroken ill
    memory_loss recovering setback terminal troubled""".split()


def sample_tags(tags, min_size=0, max_size=1):
    return st.frozensets(st.sampled_from(tags), min_size=min_size, max_size=max_size)


def combine_tags(*strategies):
    return st.builds(frozenset().union, *strategies)


living_occasions = sample_tags(LIVING_OCCASIONS, min_size=1)
situation_tags = st.one_of(
    combine_tags(living_occasions, sample_tags(["cautious"])),
    combine_tags(living_occasions, st.just({"gentle"}), sample_tags(HARDSHIP_TAGS, max_size=4)),
    combine_tags(st.just({Occasion.MEMORIAL}), sample_tags(["gentle", "tragic"])),
)
song_tags = combine_tags(
    situation_tags,
    sample_tags(BOND_TAGS, min_size=1),
    sample_tags(Mood),
    sample_tags(OPTIONAL_TAGS, max_size=8),
)


class ChorusOnlyContext(SongContext):
    """Rules out every phrase but the choruses."""

    def resolve_collection(self, collection):
        return collection if collection == "people/choruses" else "people/nonexistent"


def build_context(tags, context_class=SongContext):
    return context_class(frozenset(tags), {"name": [Filler("Ana")]}, {})


@settings(max_examples=80, derandomize=True, deadline=None, database=None)
@given(song_tags)
def test_song_without_stories_has_every_section(tags):
    lyrics = assemble_lyrics(build_request(), [], build_context(tags), random.Random(1))
    kinds = [section.kind for section in lyrics.sections]
    assert " ".join(kinds) == "verse chorus verse chorus bridge chorus outro"


def test_story_is_sung_when_no_phrase_can_answer_it():
    story = list_statements("We drove to the coast. She sang all the way. We slept in the car.")
    context = build_context({Occasion.BIRTHDAY}, ChorusOnlyContext)
    lyrics = assemble_lyrics(build_request(), [story], context, random.Random(1))
    assert "We drove to the coast" in " ".join(list_lines(lyrics))
