import tomllib

import pytest

from keepsong.engine.lyrics.writing.assembly.topic_phrases import list_recent_statements
from keepsong.engine.lyrics.writing.assembly.topic_tags import choose_situation
from keepsong.engine.lyrics.writing.bank.phrases import load_groups
from keepsong.engine.lyrics.writing.bank.topic_index import SITUATIONS, TOPIC_COLLECTION
from keepsong.engine.lyrics.writing.stories.model import StoryKind
from keepsong.engine.lyrics.writing.stories.recipients.relationships import BONDS
from keepsong.engine.lyrics.writing.stories.topics.keywords import TOPIC_TABLES, list_parents
from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.options import Mood, Occasion
from tests.engine.lyrics.writing.bank_vocabulary import OTHER_TAGS
from tests.engine.lyrics.writing.helpers import MEMORY, TRAIT, WISH, list_statements


def find_topics(story, prompt_index=TRAIT):
    [statement] = list_statements(story, prompt_index)
    return statement.topics


@pytest.mark.parametrize(
    ("story", "expected"),
    [
        ("she names the snails in the garden", {"naming"}),
        ("she watches the snails in the garden", {"small_creatures"}),
        ("she waves when she passes a dog", set()),
        ("she sings to the cat", {"singing"}),
        ("she hugs the mailman", set()),
        ("she loves her mom's garden", set()),
        ("she naps at the beach", {"sea"}),
        ("she cheats at dominoes", {"cheating"}),
    ],
)
def test_topic_is_what_the_main_clause_is_about(story, expected):
    assert find_topics(story) == expected


def test_narrow_topic_includes_its_parent():
    assert find_topics("she makes pancakes") == {"pancakes", "breakfast"}


def test_phrase_matches_across_a_gap():
    assert find_topics("she takes our old radios apart") == {"taking_apart"}


def test_phrase_matches_the_sung_pronoun():
    assert find_topics("she loses her keys") == {"misplacing"}


def test_another_sense_of_a_keyword_has_no_topic():
    assert "running" not in find_topics("she hosts a movie marathon")


def test_negated_phrase_has_no_topic():
    assert find_topics("she never cheats at dominoes") == set()


def test_phrase_can_include_its_negation():
    assert "greeting_dogs" in find_topics("she can't pass a dog without saying hello")


def test_double_negative_keeps_the_topic():
    assert find_topics("never stop dancing", WISH) == {"dancing"}


def test_each_item_of_a_list_has_its_topic():
    assert find_topics("I hope she gets a puppy and a day off", WISH) == {"dogs", "rest"}


def test_phrase_can_require_the_end_of_the_statement():
    assert find_topics("she really listens") == {"listening"}


def test_phrase_that_requires_the_end_does_not_match_earlier():
    assert "listening" not in find_topics("she listens to the cricket")


def test_rejected_item_has_no_topic():
    assert "travel" not in find_topics("I wish her less travel", WISH)


def test_phrase_that_only_dates_a_story_has_no_topic():
    assert find_topics("she braided my hair before the school dance", MEMORY) == {"hair_care"}


def test_intended_act_has_no_topic():
    assert find_topics("she pretended to swim", MEMORY) == set()


def test_setting_is_no_topic_when_the_clause_has_an_object():
    assert find_topics("she brought a toaster to the library", MEMORY) == set()


@pytest.mark.parametrize("story", ["my uncle stood up for her", "I stood up for her"])
def test_act_of_another_person_has_no_topic(story):
    assert find_topics(story, MEMORY) == set()


def test_mishap_of_the_singer_keeps_its_topic():
    assert find_topics("I threw up in her car", MEMORY) == {"sickness_mishap"}


def test_quality_of_another_subject_has_no_topic():
    assert find_topics("I hope the wind is gentle", WISH) == set()


def test_topic_that_gives_thanks_matches_an_act_for_the_singer():
    assert find_topics("she peels my oranges") == {"cut_fruit"}


def test_topic_that_gives_thanks_requires_the_singer():
    assert find_topics("she peels oranges") == set()


def test_noun_has_its_topic_after_a_suitable_verb():
    assert "guitar" in find_topics("she played her guitar", MEMORY)


def test_noun_has_no_topic_after_an_unsuitable_verb():
    assert find_topics("she dusted her guitar", MEMORY) == set()


def test_negated_mention_is_no_side_topic():
    [statement] = list_statements("she never wanted a dog", TRAIT)
    assert "dogs" not in statement.side_topics


@pytest.mark.parametrize("tag", ["prayer", "cautious"])
def test_wish_has_no_topical_situation(tag):
    assert choose_situation(StoryKind.WISH, frozenset({tag})) is None


def test_later_trait_ends_the_topic_of_an_earlier_one():
    story = "She tells bad jokes at the dinner table. She carries mints in every pocket."
    statements = list_statements(story, TRAIT)
    assert len(statements) == 2
    assert list(list_recent_statements(statements)) == []


def test_side_topics_include_a_passing_mention():
    [statement] = list_statements("she waves when she passes a dog", TRAIT)
    assert "dogs" in statement.side_topics


def test_simile_is_no_side_topic():
    [statement] = list_statements("she snores like a tractor", TRAIT)
    assert "countryside" not in statement.side_topics


def test_every_parent_is_a_topic():
    assert list_parents(TOPIC_TABLES) - TOPIC_TABLES.keys() == set()


def test_no_topic_has_the_name_of_another_tag():
    assert TOPIC_TABLES.keys() & {*Occasion, *Mood, *BONDS, *SITUATIONS, *OTHER_TAGS} == set()


def test_every_header_starts_with_a_topic():
    conditions = [group.conditions[0] for group in load_groups(TOPIC_COLLECTION)]
    assert all(condition.present_tags <= TOPIC_TABLES.keys() for condition in conditions)


def test_second_condition_of_every_header_names_situations():
    conditions = [group.conditions[1] for group in load_groups(TOPIC_COLLECTION)]
    assert all(condition.present_tags <= SITUATIONS for condition in conditions)


@pytest.mark.parametrize("directory_name", ["topics", "themes"])
def test_no_name_is_defined_in_two_files(directory_name):
    paths = (DATA_DIRECTORY / directory_name).glob("*.toml")
    names = [name for path in paths for name in tomllib.loads(path.read_text(encoding="utf-8"))]
    assert sorted(names) == sorted(set(names))
