from functools import cache
from itertools import product

import pytest

from keepsong.engine.composition.composer import compose_beat_example, compose_name_preview
from keepsong.engine.composition.style.resolver import resolve_style
from keepsong.engine.options import Era, Genre, Mood, Tempo
from keepsong.engine.pronunciation.model import PronouncedLine
from keepsong.engine.pronunciation.pronouncer import pronounce_line
from tests.engine.composition.builders import (
    build_request,
    create_score,
    get_text,
    get_track,
    list_lines,
)

create_beat_example = cache(compose_beat_example)


def list_instruments(score):
    return frozenset((track.name, track.program) for track in score.tracks)


def create_preview(name, **fields):
    line = PronouncedLine(pronounce_line(f"Happy birthday, {name}", names=[name]))
    return compose_name_preview(line, build_request(**fields))


@pytest.mark.parametrize(("genre", "era"), list(product(Genre, Era)))
def test_beat_example_is_15_to_20_seconds_without_vocals(genre, era):
    example = create_beat_example(genre, era)

    assert 15 <= example.duration_seconds <= 20
    assert list_lines(example) == []


@pytest.mark.parametrize(("genre", "era"), list(product(Genre, Era)))
def test_beat_example_tune_ends_on_the_root_of_the_final_chord(genre, era):
    example = create_beat_example(genre, era)
    bass_note = next(track for track in example.tracks if track.role == "bass").notes[-1]
    lead_note = get_track(example, "lead").notes[-1]

    assert (lead_note.pitch - bass_note.pitch) % 12 == 0
    assert lead_note.end_seconds > bass_note.start_seconds + 1


def test_every_genre_and_era_has_its_own_instruments():
    examples = [create_beat_example(genre, era) for genre, era in product(Genre, Era)]

    assert len(set(map(list_instruments, examples))) == 72


@pytest.mark.parametrize("tempo", Tempo)
def test_every_genre_and_era_has_its_own_chorus_groove(tempo):
    styles = [resolve_style(genre, era, Mood.JOYFUL, tempo) for genre, era in product(Genre, Era)]

    assert len({frozenset(style.merge_grooves("chorus").items()) for style in styles}) == 72


@pytest.mark.parametrize("genre", Genre)
def test_beat_example_uses_the_instruments_of_a_song(genre):
    example = create_beat_example(genre, Era.MODERN)

    assert list_instruments(example) <= list_instruments(create_score(genre=genre))


@pytest.mark.parametrize(
    ("name", "tempo"), list(product(["Jo", "Mary-Kate O'Brien Alexandra"], Tempo))
)
def test_name_preview_sings_its_line_in_4_to_7_seconds(name, tempo):
    preview = create_preview(name, tempo=tempo)

    assert 4 <= preview.duration_seconds <= 7
    assert [get_text(line) for line in list_lines(preview)] == [f"Happy birthday, {name}"]


def test_name_preview_uses_the_requested_voice():
    assert list_lines(create_preview("Jo", vocal="male"))[0].lead.voice == "male"
