import pytest

from benchmarks.recognition import format_transcript, transcribe_audio
from benchmarks.vocal_measures import cut_lines
from benchmarks.vocal_scores import build_vocal_score
from keepsong.engine.composition.model import Note
from keepsong.engine.pipeline import SongEngine, compose_song
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from keepsong.engine.vocals.renderer import render_vocals
from tests.engine.vocals.builders import build_word, render_lines, set_words
from tests.support.text_stages import build_request

STORIES = ("We drove to the ocean in a yellow truck", "She makes pancakes every Sunday morning", "")
STORY_WORDS = {"drove", "ocean", "yellow", "truck", "pancakes", "sunday", "morning"}


def compose_story_lines(vocal):
    request = build_request(stories=STORIES, vocal=vocal)
    score = compose_song(request, SongEngine().write_lyrics(request, seed=0), seed=0)
    return [
        line
        for section in score.sections
        for line in section.lines
        if STORY_WORDS & set(format_transcript(line.words).split())
    ]


@pytest.mark.parametrize("vocal", ["female", "male"])
def test_recognizer_finds_most_story_words_in_the_lead(vocal):
    score = build_vocal_score(compose_story_lines(vocal))

    clips = cut_lines(score, render_vocals(score, seed=0))

    recognized_words = {word for _, clip in clips for word in transcribe_audio(clip).split()}
    assert len(recognized_words & STORY_WORDS) > len(STORY_WORDS) / 2


def test_one_spelling_is_sung_with_each_of_its_pronunciations():
    words = [
        build_word("mika", "m ay", "k ax l"),
        *pronounce_line("and"),
        build_word("mika", "s uw", "z ax n"),
        *pronounce_line("are coming"),
    ]
    notes = [[Note(0.3 + 0.3 * index, 0.3, 50, 90)] for index in range(8)]

    transcript = transcribe_audio(render_lines(set_words(words, notes)).lead)

    assert {"michael", "susan"} <= set(transcript.split())
