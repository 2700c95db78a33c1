import pytest

from keepsong.engine.lyrics.writing.stories.instructions import remove_instructions
from keepsong.engine.lyrics.writing.stories.model import StoryKind


@pytest.mark.parametrize(
    "command", ["write about", "Can you write one about", "sing about", "I want it to be about"]
)
def test_command_without_the_word_song_is_removed_from_a_subject(command):
    assert remove_instructions(f"{command} 3 little pigs", StoryKind.SUBJECT) == "3 little pigs"


@pytest.mark.parametrize(
    "request_text", [", please mention", " and can you include", ", make sure to mention"]
)
def test_request_inside_a_sentence_leaves_only_its_object(request_text):
    story = f"she bakes{request_text} her pies"

    assert remove_instructions(story, StoryKind.TRAIT) == "she bakes, her pies"


@pytest.mark.parametrize(
    "story", ["we sit and talk about nothing", "she says we must talk about it"]
)
def test_talking_inside_a_story_is_kept(story):
    assert remove_instructions(story, StoryKind.TRAIT) == story
