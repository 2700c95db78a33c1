from itertools import pairwise, product

import pytest

from keepsong.engine.composition.arrangement.bass import BASS_SYMBOLS
from keepsong.engine.composition.arrangement.comping import CHORD_SYMBOLS
from keepsong.engine.composition.arrangement.drums import DRUM_VELOCITIES
from keepsong.engine.composition.harmony import split_bars
from keepsong.engine.composition.melody.figures import parse_figure
from keepsong.engine.composition.melody.pitch_costs import MIN_LEAP
from keepsong.engine.composition.melody.tune import RHYTHM_CANDIDATE_COUNT
from keepsong.engine.composition.patterns import parse_pattern
from keepsong.engine.composition.style import data_files
from keepsong.engine.composition.style.resolver import resolve_style
from keepsong.engine.composition.style.schema import Palette, Theme, Voicing
from keepsong.engine.composition.theory import Key, Mode, parse_chord
from keepsong.engine.options import Era, Genre, Mood, Tempo

GENRES = [data_files.load_genre(genre) for genre in Genre]
STYLES = [*GENRES, *data_files.load_eras().values()]
PARTS = [part for style in STYLES for part in style.parts]
GROOVES = [layer.lanes for style in STYLES for layer in style.grooves]
FILLS = [lanes for genre in GENRES for lanes in (*genre.drums.fills, genre.drums.build)]
MOTIFS = data_files.load_motifs()
FIGURES = data_files.load_figures()
SOLO_RHYTHMS = [
    rhythm
    for motifs in (MOTIFS.solo_lick_rhythms, MOTIFS.solo_run_rhythms)
    for rhythm in motifs.straight + motifs.syncopated
]
TONIC, DOMINANT, RELATIVE_MINOR_TONIC = 0, 7, 9


@pytest.fixture(
    params=list(product(sorted({genre.harmony for genre in GENRES}), Palette)), ids="-".join
)
def progressions(request):
    harmony_name, palette = request.param
    return data_files.load_harmony(harmony_name)[palette]


def parse_roots(progression):
    key = Key(TONIC, Mode.MAJOR)
    return [[parse_chord(symbol, key).root for symbol in bar] for bar in split_bars(progression)]


def list_symbols(pattern):
    return {hit.symbol for hit in parse_pattern(pattern).hits}


def list_patterns(parts):
    return [pattern for part in parts for options in part.patterns.values() for pattern in options]


def test_every_sound_has_one_bass_and_room_for_drums_and_two_melody_tracks():
    for options in product(Genre, Era, Mood, Tempo):
        roles = [part.role for part in resolve_style(*options).parts]

        assert roles.count("bass") == 1, options
        assert len(roles) <= 9, options


def test_tempos_rise_from_slow_to_fast():
    for genre in GENRES:
        slow, medium, fast = (genre.beats_per_minute[tempo] for tempo in Tempo)

        assert slow + 10 < medium < fast - 10


def test_instrument_list_matches_the_instruments_in_use():
    players = [
        *PARTS,
        *(player for genre in GENRES for player in (genre.lead, genre.counter_line, genre.drums)),
    ]
    names = {
        name for player in players for name in (player.instrument, *player.era_instruments.values())
    }

    assert names == set(data_files.load_instruments())


def test_drum_list_matches_the_drums_in_use():
    names = {name for lanes in GROOVES + FILLS for name in lanes}
    cymbal_names = {genre.drums.accent_cymbal for genre in GENRES}

    assert names | cymbal_names == set(data_files.load_drum_keys())


def test_looped_patterns_fill_whole_bars():
    patterns = list_patterns(PARTS) + [pattern for lanes in GROOVES for pattern in lanes.values()]

    assert [pattern for pattern in patterns if parse_pattern(pattern).beat_count % 4] == []


def test_lanes_of_a_fill_have_one_length():
    for lanes in FILLS:
        assert len({parse_pattern(pattern).beat_count for pattern in lanes.values()}) == 1, lanes


def test_parts_use_the_symbols_of_their_voicing():
    for part in PARTS:
        symbols = BASS_SYMBOLS if part.voicing is Voicing.BASS_LINE else CHORD_SYMBOLS

        assert all(list_symbols(pattern) <= symbols for pattern in list_patterns([part])), part


def test_drum_lanes_use_drum_symbols():
    patterns = [pattern for lanes in GROOVES + FILLS for pattern in lanes.values()]

    assert set().union(*map(list_symbols, patterns)) == set(DRUM_VELOCITIES)


def test_themes_have_eight_bars_of_one_or_two_chords(progressions):
    for progression in progressions.verse + progressions.chorus + progressions.bridge:
        assert [len(bar) in (1, 2) for bar in parse_roots(progression)] == [True] * 8, progression


def test_choruses_end_on_a_bar_of_the_tonic(progressions):
    assert all(parse_roots(progression)[-1] == [TONIC] for progression in progressions.chorus)


def test_bridges_end_on_a_bar_of_the_dominant(progressions):
    assert all(parse_roots(progression)[-1] == [DOMINANT] for progression in progressions.bridge)


def test_endings_reach_the_tonic_after_two_bars(progressions):
    assert all(parse_roots(progression)[2:] == [[TONIC]] for progression in progressions.ending)


@pytest.mark.parametrize("palette", Palette)
def test_blues_has_twelve_and_sixteen_bar_forms(palette):
    forms = data_files.load_harmony("blues")[palette].fixed_forms

    assert {len(parse_roots(form)) for form in forms} == {12, 16}


@pytest.mark.parametrize("theme", Theme)
def test_theme_has_enough_rhythms_of_a_pickup_and_two_bars(theme):
    for rhythms in (MOTIFS.rhythms[theme].straight, MOTIFS.rhythms[theme].syncopated):
        assert len(rhythms) >= RHYTHM_CANDIDATE_COUNT
        assert {parse_pattern(rhythm).beat_count for rhythm in rhythms} == {9}


def test_every_hook_figure_leaps_up():
    for figure in FIGURES.hooks:
        assert (
            max(second - first for first, second in pairwise(parse_figure(figure))) >= MIN_LEAP
        ), figure


def test_cadence_figures_end_on_the_major_or_the_minor_tonic():
    assert {parse_figure(figure)[-1] % 12 for figure in FIGURES.cadences} == {
        TONIC,
        RELATIVE_MINOR_TONIC,
    }


def test_solo_rhythms_have_two_bars():
    assert {parse_pattern(rhythm).beat_count for rhythm in SOLO_RHYTHMS} == {8}


def test_instrumental_rhythms_have_no_more_notes_than_a_run():
    rhythms = (*MOTIFS.counter_line_rhythms, *MOTIFS.ending_rhythms, *SOLO_RHYTHMS)
    run_length = min(len(parse_figure(run)) for run in FIGURES.runs)

    assert max(len(parse_pattern(rhythm).hits) for rhythm in rhythms) <= run_length
