import re
from collections import Counter

import pytest

from benchmarks.lyrics_measures import pair_lines
from keepsong.engine.lyrics.writing.assembly.candidates import (
    Filler,
    fill_slots,
    list_unfilled_candidates,
)
from keepsong.engine.lyrics.writing.assembly.length_costs import get_fit_cost
from keepsong.engine.lyrics.writing.assembly.stanza_tags import WISH_TAG_PATTERNS
from keepsong.engine.lyrics.writing.bank.phrases import (
    SLOT_PATTERN,
    is_excluded,
    list_all_templates,
    list_collections,
    list_wordings,
    load_groups,
    split_pattern,
)
from keepsong.engine.lyrics.writing.bank.topic_index import SITUATIONS
from keepsong.engine.lyrics.writing.prosody import (
    MAX_LINE_SYLLABLES,
    MAX_PAIR_DIFFERENCE,
    MIN_LINE_SYLLABLES,
    count_syllables,
    rate_rhyme,
)
from keepsong.engine.lyrics.writing.stories.recipients.relationships import BONDS
from keepsong.engine.lyrics.writing.stories.topics.keywords import TOPIC_TABLES
from keepsong.engine.options import Mood, Occasion
from keepsong.engine.safety.screening import find_violation
from tests.engine.lyrics.writing.bank_vocabulary import OTHER_TAGS, SLOT_TEXTS
from tests.engine.lyrics.writing.idea_vocabulary import IDEA_TAGS

BATCH_SIZE = 100
COLLECTIONS = list_collections()
RHYMED_COLLECTIONS = [
    name
    for name in COLLECTIONS
    if re.search("people|ideas|topics|echoes|gentle/(?!intros|lead_ins|one_line|two_lines)", name)
]
SLOTS = {
    name: [Filler(text) for text in texts]
    for names, texts in SLOT_TEXTS.items()
    for name in names.split()
}


def list_collection_templates(collection):
    return [template for group in load_groups(collection) for template in group.templates]


def list_sung_wordings(template, is_past):
    """Return every wording of template or, if it has slots, the one that fits best."""
    candidates = list_unfilled_candidates(template, 0, is_past)
    wordings = [filled.lines for item in candidates for filled in fill_slots(item, SLOTS)]
    return [min(wordings, key=get_fit_cost)] if "<" in template else wordings


def list_phrases(collection):
    return [
        lines
        for template in list_collection_templates(collection)
        for is_past in (False, True)
        for lines in list_sung_wordings(template, is_past)
    ]


def list_rhyme_pairs(collection):
    """A tercet rhymes its first and last lines, and a single line needs no rhyme."""
    phrases = [lines[::2] if len(lines) == 3 else lines for lines in list_phrases(collection)]
    return [pair for lines in phrases if len(lines) > 1 for pair in pair_lines(lines)]


def list_condition_tags(collection):
    conditions = [item for group in load_groups(collection) for item in group.conditions]
    return {tag for item in conditions for tag in item.present_tags | item.absent_tags}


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
    assert [line for line in lines if not re.fullmatch(r"([\w'-]+,? )*[\w'-]+", line)] == []


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_no_group_repeats_a_phrase(collection):
    counts = [Counter(group.templates) for group in load_groups(collection)]
    assert [template for count in counts for template in count if count[template] > 1] == []


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_conditions_use_known_tags(collection):
    request_tags = {*Occasion, *Mood, *BONDS, *IDEA_TAGS}
    story_tags = {*TOPIC_TABLES, *SITUATIONS, *WISH_TAG_PATTERNS, *OTHER_TAGS}
    assert list_condition_tags(collection) - request_tags - story_tags == set()


def test_templates_use_known_slots():
    assert set(SLOT_PATTERN.findall(" ".join(list_all_templates()))) == SLOTS.keys()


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


def test_every_topic_has_lines():
    tags = [list_condition_tags(name) for name in COLLECTIONS if "topic" in name]
    assert TOPIC_TABLES.keys() - set().union(*tags) == set()


def test_every_pattern_has_endings():
    patterns = {split_pattern(template)[0] for template in list_all_templates()} - {""}
    assert {f"endings/{name}" for name in patterns} == {
        name for name in COLLECTIONS if name.startswith("endings/")
    }


def test_exclusion_matches_an_optional_word():
    assert is_excluded("I love you for (little) things like this", "graduation")


def test_no_phrase_violates_the_content_policy():
    texts = ["\n".join(list_wordings(template, False)[-1]) for template in list_all_templates()]
    # Screening a batch is quicker, but it can also flag two phrases that no song has together.
    batches = [texts[start : start + BATCH_SIZE] for start in range(0, len(texts), BATCH_SIZE)]
    suspects = [text for batch in batches if find_violation(".\n".join(batch)) for text in batch]
    assert [text for text in suspects if find_violation(text)] == []
