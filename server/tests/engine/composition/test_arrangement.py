import math
from itertools import pairwise, product
from statistics import fmean

import pytest

from benchmarks.composition_metrics import list_held_clashes, measure_overlap_seconds
from keepsong.engine.composition.arrangement.voicing import choose_voicing
from keepsong.engine.composition.limits import MIN_BASS_PITCH
from keepsong.engine.composition.style.data_files import load_drum_keys
from keepsong.engine.composition.style.schema import Voicing
from keepsong.engine.composition.theory import Key, Mode, parse_chord
from keepsong.engine.options import Genre
from tests.engine.composition.builders import (
    QUATRAIN_LYRICS,
    create_score,
    create_song,
    get_track,
    list_lines,
    list_pitches,
    list_sections,
    select_notes,
)

MAX_TIMING_OFFSET_SECONDS = 0.02


def list_first_bar_beats(score, track_name, drum=None):
    """Return the beats at which a track plays in the first bar of verse two, to a twelfth."""
    verse = list_sections(score, "verse")[1]
    beats = {
        round(12 * (note.start_seconds - verse.start_seconds) * score.beats_per_minute / 60) / 12
        for note in select_notes(get_track(score, track_name), verse)
        if drum is None or note.pitch == load_drum_keys()[drum]
    }
    return sorted(beat for beat in beats if beat < 4)


def count_playing_tracks(score, section):
    return sum(
        bool(select_notes(track, section)) for track in score.tracks if track.role != "melody"
    )


def measure_mean_velocity(score):
    return fmean(note.velocity for track in score.tracks for note in track.notes)


def test_electronic_has_four_on_the_floor():
    assert list_first_bar_beats(create_score(genre="electronic"), "drums", "kick") == [0, 1, 2, 3]


def test_reggae_drops_the_first_beat():
    assert list_first_bar_beats(create_score(genre="reggae"), "drums", "kick") == [1, 3]


def test_reggae_chords_fall_on_the_off_beats():
    assert list_first_bar_beats(create_score(genre="reggae"), "guitar chop") == [0.5, 1.5, 2.5, 3.5]


def test_jazz_ride_swings():
    beats = list_first_bar_beats(create_score(genre="jazz"), "drums", "ride")

    assert beats == pytest.approx([0, 1, 1 + 2 / 3, 2, 3, 3 + 2 / 3])


def test_jazz_bass_walks():
    score = create_score(genre="jazz")
    pitches = list_pitches(select_notes(get_track(score, "bass"), list_sections(score, "verse")[1]))

    assert list_first_bar_beats(score, "bass") == [0, 1, 2, 3]
    assert fmean(1 <= abs(second - first) <= 4 for first, second in pairwise(pitches)) > 0.8


@pytest.mark.parametrize("genre", ["blues", "gospel"])
def test_walking_bass_stays_within_the_range_of_a_bass(genre):
    tracks = [get_track(create_score(seed, genre=genre), "bass") for seed in range(4)]

    assert min(note.pitch for track in tracks for note in track.notes) >= MIN_BASS_PITCH


def test_blues_chorus_has_twelve_bars():
    song = create_song(genre="blues")
    chorus = next(section for section in song.sheet.sections if section.plan.kind == "chorus")

    roots = [(span.chord.root - song.context.key.tonic) % 12 for span in chorus.chords]

    assert roots[2:] == [0, 0, 5, 5, 0, 0, 7, 5, 0, 7]


@pytest.mark.parametrize("vocal", ["female", "instrumental_light"])
def test_slow_blues_verse_has_twelve_bars(vocal):
    song = create_song(approved_lyrics=QUATRAIN_LYRICS, genre="blues", tempo="slow", vocal=vocal)

    bar_counts = [section.bar_count for section in song.plan.sections if section.kind == "verse"]

    assert bar_counts == [12, 12]


def test_slow_blues_chorus_is_an_eight_bar_blues_with_a_turnaround():
    song = create_song(approved_lyrics=QUATRAIN_LYRICS, genre="blues", tempo="slow")
    chorus = next(section for section in song.sheet.sections if section.plan.kind == "chorus")

    roots = [(span.chord.root - song.context.key.tonic) % 12 for span in chorus.chords]

    assert roots[2:] == [5, 5, 0, 7, 0, 5, 0, 7]


@pytest.mark.parametrize("seed", range(5))
def test_bridge_opens_on_a_chord_of_its_own(seed):
    roots = {
        section.plan.kind: section.chords[0].chord.root
        for section in create_song(seed).sheet.sections
    }

    assert roots["bridge"] not in (roots["verse"], roots["chorus"])


def test_calm_gospel_keeps_its_handclaps():
    assert (
        list_pitches(get_track(create_score(genre="gospel", mood="calm"), "drums").notes).count(
            load_drum_keys()["clap"]
        )
        > 20
    )


def test_bass_plays_only_the_chord_changes_in_the_last_bar():
    song = create_song()
    last_bar_beat = song.sheet.final_chord_beat - 4
    change_times = [
        song.plan.tempo_map.convert_beat(span.start_beat)
        for span in song.sheet.chart.spans
        if span.start_beat >= last_bar_beat
    ]

    notes = get_track(create_score(), "bass").notes[-len(change_times) :]

    assert [note.start_seconds for note in notes] == pytest.approx(
        change_times, abs=MAX_TIMING_OFFSET_SECONDS
    )


@pytest.mark.parametrize(
    ("genre", "tempo"), list(product(("blues", "gospel", "jazz"), ("slow", "medium")))
)
def test_passing_bass_notes_do_not_clash_with_held_voices(genre, tempo):
    assert list_held_clashes(create_score(genre=genre, tempo=tempo)) == []


def test_country_bass_alternates_root_and_fifth():
    score = create_score(genre="country")
    root, fifth, *_ = select_notes(get_track(score, "bass"), list_sections(score, "verse")[0])

    assert (fifth.pitch - root.pitch) % 12 == 7


def test_rock_guitar_plays_power_chords():
    pitches = sorted(list_pitches(get_track(create_score(genre="rock"), "rhythm guitar").notes[:3]))

    assert [pitch - pitches[0] for pitch in pitches] == [0, 7, 12]


def test_voicing_keeps_the_common_tone():
    subdominant = parse_chord("IV", Key(0, Mode.MAJOR))

    assert choose_voicing(subdominant, Voicing.CLOSE, 64, previous=(60, 64, 67)) == (60, 65, 69)


@pytest.mark.parametrize("genre", Genre)
def test_last_chorus_has_more_instruments_than_the_first_verse(genre):
    score = create_score(genre=genre)
    verse, chorus = list_sections(score, "verse")[0], list_sections(score, "chorus")[-1]

    assert count_playing_tracks(score, chorus) >= count_playing_tracks(score, verse) + 2


@pytest.mark.parametrize("genre", Genre)
def test_intro_quotes_the_hook(genre):
    score = create_score(genre=genre)
    chorus = list_sections(score, "chorus")[0]
    hook = [note.pitch % 12 for note in select_notes(chorus.lines[0].lead, chorus)]

    assert [note.pitch % 12 for note in get_track(score, "lead").notes[: len(hook)]] == hook


@pytest.mark.parametrize("genre", Genre)
def test_counter_line_plays_only_in_vocal_gaps(genre):
    score = create_score(genre=genre)
    sung_notes = [note for line in list_lines(score) for note in line.lead.notes]
    pairs = product(get_track(score, "counter-line").notes, sung_notes)

    assert max(measure_overlap_seconds(*pair) for pair in pairs) < MAX_TIMING_OFFSET_SECONDS


@pytest.mark.parametrize("genre", Genre)
def test_band_ends_on_a_held_tonic(genre):
    song = create_song(genre=genre)
    tonic = (song.context.key.tonic + song.plan.sections[-1].transposition) % 12
    bass = next(track for track in create_score(genre=genre).tracks if track.role == "bass")

    assert bass.notes[-1].pitch % 12 == tonic
    assert bass.notes[-1].duration_seconds > 2


def test_bittersweet_song_is_in_a_minor_key():
    assert create_song(mood="bittersweet").context.key.mode is Mode.MINOR


def test_calm_song_is_played_more_softly_than_a_joyful_one():
    calm_velocity = measure_mean_velocity(create_score(mood="calm"))

    assert calm_velocity < 0.85 * measure_mean_velocity(create_score(mood="joyful"))


def test_instrumental_light_has_fewer_instruments():
    assert len(create_score(vocal="instrumental_light").tracks) <= len(create_score().tracks) - 2


def test_drum_timing_is_humanized_within_20_milliseconds():
    score = create_score(genre="rock")
    sixteenth_seconds = 15 / score.beats_per_minute
    notes = select_notes(get_track(score, "drums"), list_sections(score, "verse")[0])

    offsets = [abs(math.remainder(note.start_seconds, sixteenth_seconds)) for note in notes]

    assert 0.002 < max(offsets) < MAX_TIMING_OFFSET_SECONDS
