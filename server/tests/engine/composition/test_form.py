from itertools import product
from statistics import median

import pytest

from benchmarks.composition_metrics import list_syllable_seconds, measure_longest_vocal_rest_seconds
from keepsong.engine.composition.form.phrase_roles import assign_phrase_roles
from keepsong.engine.options import Genre, Tempo
from tests.engine.composition.builders import (
    BRIDGE,
    CHORUS,
    FIRST_VERSE,
    LYRICS,
    QUATRAIN_LYRICS,
    SECOND_VERSE,
    create_score,
    create_song,
    get_text,
    list_lines,
    list_sections,
)

SHORT_LINES = ["Happy birthday to you, Anna", "We love you more than cake"]
DISTINCT_LINES = [
    f"{subject} {action} {location}"
    for subject, action, location in product(
        ("The robin", "My brother", "A sailor", "The baker", "Our teacher"),
        ("sang", "danced", "waited", "wandered"),
        ("by the river", "in the rain", "on the hill", "all night long", "in the garden"),
    )
]
LONG_LYRICS = "\n".join(DISTINCT_LINES)[:3000].rpartition("\n")[0]


def measure_instrumental_seconds(score):
    return sum(
        section.end_seconds - section.start_seconds
        for section in score.sections
        if not section.lines
    )


@pytest.mark.parametrize(
    ("phrase_count", "expected_roles"),
    [(1, [3]), (2, [0, 3]), (4, [0, 1, 2, 3]), (5, [0, 1, 2, 3, 3]), (6, [0, 1, 0, 1, 2, 3])],
)
def test_any_number_of_phrases_ends_with_the_cadence(phrase_count, expected_roles):
    assert assign_phrase_roles(phrase_count) == expected_roles


@pytest.mark.parametrize(("genre", "tempo"), list(product(Genre, Tempo)))
def test_written_lyrics_last_165_to_195_seconds(genre, tempo):
    assert 165 <= create_score(genre=genre, tempo=tempo).duration_seconds <= 195


@pytest.mark.parametrize(("genre", "tempo"), list(product(Genre, Tempo)))
def test_voice_enters_within_15_seconds(genre, tempo):
    first_line = list_lines(create_score(genre=genre, tempo=tempo))[0]

    assert first_line.lead.notes[0].start_seconds <= 15


def test_44_written_lines_fit_195_seconds_at_a_slow_tempo():
    lyrics = "\n".join(
        (SECOND_VERSE, CHORUS, SECOND_VERSE, CHORUS, SECOND_VERSE, BRIDGE, CHORUS, CHORUS)
    )

    assert 165 <= create_score(approved_lyrics=lyrics, tempo="slow").duration_seconds <= 195


@pytest.mark.parametrize("genre", Genre)
def test_each_tempo_is_at_least_a_tenth_faster_than_the_previous_one(genre):
    slow, medium, fast = (
        create_song(approved_lyrics=QUATRAIN_LYRICS, genre=genre, tempo=tempo).plan.tempo_map
        for tempo in Tempo
    )

    assert medium.beats_per_minute >= 1.1 * slow.beats_per_minute
    assert fast.beats_per_minute >= 1.1 * medium.beats_per_minute


def test_slow_song_has_longer_syllables_than_a_fast_one():
    slow_seconds, fast_seconds = (
        median(list_syllable_seconds(create_song(tempo=tempo))) for tempo in ("slow", "fast")
    )

    assert slow_seconds > 1.3 * fast_seconds


def test_short_fast_lyrics_are_repeated_to_fill_a_song():
    score = create_score(own_lyrics="\n".join(SHORT_LINES), tempo="fast")
    texts = [get_text(line) for line in list_lines(score)]

    assert 120 <= score.duration_seconds <= 240
    assert texts == SHORT_LINES * (len(texts) // 2)


@pytest.mark.parametrize("genre", ["blues", "folk", "pop"])
def test_short_slow_lyrics_are_not_padded_with_a_long_solo(genre):
    score = create_score(own_lyrics="\n".join(SHORT_LINES), genre=genre, tempo="slow")

    assert measure_longest_vocal_rest_seconds(score) < 25


def test_3000_slow_characters_are_sung_in_order_within_240_seconds():
    score = create_score(own_lyrics=LONG_LYRICS, tempo="slow")

    assert score.duration_seconds <= 240
    assert [get_text(line) for line in list_lines(score)] == LONG_LYRICS.splitlines()


def test_40_distinct_lines_end_before_the_outro():
    score = create_score(own_lyrics="\n".join(DISTINCT_LINES[:40]))
    lines = list_lines(score)

    assert [get_text(line) for line in lines] == DISTINCT_LINES[:40]
    assert lines[-1].lead.notes[-1].end_seconds < score.duration_seconds - 5


def test_lyrics_without_a_chorus_alternate_two_tunes():
    song = create_song(own_lyrics="\n".join([FIRST_VERSE, SECOND_VERSE] * 2))

    themes = [section.theme for section in song.plan.sections if section.slots]

    assert themes == ["verse", "chorus", "verse", "chorus"]


def test_requested_solo_is_played_at_its_position():
    lyrics = "\n".join((FIRST_VERSE, "(guitar solo)\n", SECOND_VERSE, CHORUS, CHORUS))

    kinds = [section.kind for section in create_score(own_lyrics=lyrics).sections]

    assert kinds[:4] == ["intro", "verse", "instrumental", "verse"]


def test_intensity_builds_from_the_first_verse_to_the_last_chorus():
    score = create_score()

    assert [section.intensity for section in list_sections(score, "verse")] == [0.3, 0.5]
    assert [section.intensity for section in list_sections(score, "chorus")] == [0.8, 0.8, 1.0]


def test_uplifting_song_starts_softly():
    assert create_score(mood="uplifting").sections[0].intensity == 0.3


@pytest.mark.parametrize(("mood", "expected_intensity"), [("uplifting", 0.8), ("heartfelt", 0.3)])
def test_mood_sets_the_intensity_of_a_sung_outro(mood, expected_intensity):
    score = create_score(approved_lyrics=f"{LYRICS}\n[Outro]\nThis day is yours", mood=mood)

    assert {section.intensity for section in list_sections(score, "outro")} == {expected_intensity}


@pytest.mark.parametrize("tempo", Tempo)
def test_instrumental_light_has_longer_instrumental_passages(tempo):
    light_score = create_score(vocal="instrumental_light", tempo=tempo)
    normal_score = create_score(tempo=tempo)

    assert measure_instrumental_seconds(light_score) > measure_instrumental_seconds(normal_score)
