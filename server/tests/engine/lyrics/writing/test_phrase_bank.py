import re
from collections import Counter

import pytest

from keepsong.engine.lyrics.writing.bank.phrases import (
    DATA_DIRECTORY,
    fill_slots,
    find_excluding_tags,
    list_all_lines,
    list_all_templates,
    list_templates,
    list_wordings,
    load_groups,
)
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MAX_PAIR_DIFFERENCE,
    MIN_LINE_SYLLABLES,
    count_syllables,
    rate_rhyme,
)
from keepsong.engine.lyrics.writing.stories.purposes import PURPOSES
from keepsong.engine.lyrics.writing.stories.recipient import BONDS
from keepsong.engine.lyrics.writing.stories.vocabulary import TOPICS
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.safety.screening import find_violation

COLLECTIONS = sorted(path.stem for path in DATA_DIRECTORY.glob("*.txt"))
RHYMED_COLLECTIONS = [
    name for name in COLLECTIONS if not re.search("answers|lead_ins|outros", name)
]
SLOTS = {
    "name": "Tom and Maria",
    "month": "April",
    "motif": "the lake",
    "motifs": "the lake and the toast",
    "hook": "missing the last train home",
    "refrain": "home is always there",
}
OTHER_TAGS = """memory trait wish idea ending hardship death negative comic shared third_party favor
lesson meeting trip hope personal couple distant pet dated"""
PURPOSE_TAGS = {tag for purpose in PURPOSES.values() for tag in purpose.tags}


def list_phrases(collection):
    templates = [template for group in load_groups(collection) for template in group.templates]
    return [
        fill_slots(lines, SLOTS)
        for template in templates
        for is_past in (False, True)
        for lines in list_wordings(template, is_past)
    ]


def list_rhyme_pairs(collection):
    return [(lines[len(lines) // 2 - 1], lines[-1]) for lines in list_phrases(collection)]


def test_bank_has_at_least_1500_lines():
    templates = list_all_templates()
    assert len({line for template in templates for line in template.split(" / ")}) >= 1500


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_lines_have_a_singable_length(collection):
    allowed_counts = range(MIN_LINE_SYLLABLES, MAX_LINE_SYLLABLES + 1)
    lines = [line for phrase in list_phrases(collection) for line in phrase]
    assert [line for line in lines if count_syllables(line) not in allowed_counts] == []


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_lines_have_only_words_and_commas(collection):
    lines = [line for phrase in list_phrases(collection) for line in phrase]
    assert [line for line in lines if not re.fullmatch(r"([A-Za-z'-]+,? )*[A-Za-z'-]+", line)] == []


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_no_group_repeats_a_phrase(collection):
    counts = [Counter(group.templates) for group in load_groups(collection)]
    assert [template for count in counts for template in count if count[template] > 1] == []


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_conditions_use_known_tags(collection):
    conditions = " ".join(" ".join(group.conditions) for group in load_groups(collection))
    known_tags = {*Occasion, *Mood, *BONDS, *TOPICS, *PURPOSE_TAGS, *OTHER_TAGS.split()}
    assert set(re.findall(r"\w+", conditions)) - known_tags == set()


@pytest.mark.parametrize("collection", RHYMED_COLLECTIONS)
def test_phrases_rhyme(collection):
    assert [pair for pair in list_rhyme_pairs(collection) if not rate_rhyme(*pair)] == []


@pytest.mark.parametrize("collection", RHYMED_COLLECTIONS)
def test_rhyming_lines_have_similar_lengths(collection):
    uneven_pairs = [
        (first, second)
        for first, second in list_rhyme_pairs(collection)
        if abs(count_syllables(first) - count_syllables(second)) > MAX_PAIR_DIFFERENCE
    ]
    assert uneven_pairs == []


def test_every_topic_has_couplets():
    covered_topics = {group.conditions[0] for group in load_groups("topic_couplets")}
    assert TOPICS.keys() - covered_topics == set()


@pytest.mark.parametrize("kind", ["memory", "trait", "wish", "idea"])
def test_answers_rhyme_with_most_concrete_words(kind):
    tags = {kind, "reflective"}
    templates = [template for template, _ in list_templates(f"{kind}_answers", tags)]
    answers = [list_wordings(template, False)[0][0] for template in templates]
    words = frozenset().union(*TOPICS.values())
    rhymed_words = [word for word in words if any(rate_rhyme(word, line) for line in answers)]
    assert len(rhymed_words) / len(words) > 0.5


@pytest.mark.parametrize(
    "collection",
    "choruses chorus_tags openers verse_couplets bridge_couplets outros idea_answers".split(),
)
def test_every_purpose_has_phrases(collection):
    uncovered_names = [
        name
        for name, purpose in PURPOSES.items()
        if not any(list_templates(collection, purpose.tags))
    ]
    assert uncovered_names == []


def test_exclusion_matches_an_optional_word():
    assert "graduation" in find_excluding_tags("I love you for (little) things like this")


def test_no_line_violates_the_content_policy():
    assert find_violation("\n".join(sorted(list_all_lines()))) is None
