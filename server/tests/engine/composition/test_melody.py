from difflib import SequenceMatcher
from itertools import cycle
from statistics import fmean

import pytest

from benchmarks import composition_metrics as metrics
from keepsong.engine.composition.composer import build_score, compose_score
from keepsong.engine.composition.theory import is_semitone_apart
from keepsong.engine.options import Genre, Mood, Tempo
from tests.engine.composition.builders import (
    LYRICS,
    SECOND_VERSE,
    build_request,
    create_score,
    create_song,
    describe_notes,
    get_text,
    list_lines,
    list_pitches,
    list_sections,
    pronounce_request,
)

SOUNDS = list(zip(Genre, cycle(Mood), cycle(Tempo)))


@pytest.fixture(params=SOUNDS, ids="-".join)
def song(request):
    genre, mood, tempo = request.param
    return create_song(genre=genre, mood=mood, tempo=tempo)


def list_lead_notes(section):
    return [note for line in section.lines for note in line.lead.notes]


def describe_melody(section):
    return describe_notes(list_lead_notes(section), section.start_seconds)


def measure_similarity(first_lines, second_lines):
    first, second = (
        [note.pitch for line in lines for note in line.lead.notes]
        for lines in (first_lines, second_lines)
    )
    return SequenceMatcher(a=first, b=second).ratio()


def test_stressed_syllables_fall_on_strong_positions(song):
    assert metrics.measure_strong_stress_share(song) >= 0.85


def test_names_are_stressed_on_the_pulse(song):
    assert metrics.measure_on_pulse_name_share(song) == 1


def test_name_in_the_hook_is_held(song):
    chorus = next(section for section in song.sheet.sections if section.plan.kind == "chorus")
    stress = next(syllable for syllable in metrics.list_syllables([chorus]) if syllable.is_stressed)

    assert stress.is_name
    assert stress.note.beat_count >= 1


def test_strong_beats_carry_chord_tones(song):
    assert metrics.measure_chord_tone_share(song) >= 0.8


def test_line_ends_do_not_clash_with_their_chords(song):
    for section in metrics.list_melodic_sections(song):
        for *_, (*_, note) in section.vocal_melodies:
            spans = song.sheet.chart.list_spans(note.start_beat, note.end_beat)
            tones = [tone for span in spans for tone in span.chord.tones]

            assert not any(is_semitone_apart(note.pitch, tone) for tone in tones), note


def test_melody_moves_mostly_by_step(song):
    assert metrics.measure_step_share(song) > 0.5


def test_chorus_sits_above_the_verse(song):
    assert metrics.measure_chorus_lift(song) >= 2


def test_every_section_has_three_note_lengths(song):
    assert metrics.count_fewest_note_lengths(song) >= 3


def test_chorus_of_short_even_lines_is_not_chanted():
    chorus = "[Chorus]\nSing it out for Dev\nSend it down the street\n" * 2
    lyrics = "\n".join((SECOND_VERSE, chorus, SECOND_VERSE, chorus, chorus))

    song = create_song(approved_lyrics=lyrics, genre="folk", tempo="slow")

    assert metrics.count_fewest_note_lengths(song) >= 3


def test_line_ends_are_held(song):
    assert metrics.measure_held_line_end_share(song) >= 0.9


def test_voice_ends_on_the_root_of_the_final_chord(song):
    last_note = list_lines(build_score(song))[-1].lead.notes[-1]

    assert last_note.pitch % 12 == song.sheet.chart.spans[-1].chord.root


def test_every_chorus_has_the_same_melody():
    first, second, last = map(describe_melody, list_sections(create_score(), "chorus"))

    assert first == second == last


@pytest.fixture
def varied_choruses():
    """The first and last choruses of a song whose last chorus has a new third line."""
    lyrics = "The candles are all aglow".join(LYRICS.rsplit("The candles start to glow", 1))
    first, _, last = list_sections(create_score(approved_lyrics=lyrics), "chorus")
    return first, last


def test_changed_line_of_the_last_chorus_keeps_the_tune(varied_choruses):
    first, last = varied_choruses

    assert measure_similarity(first.lines[2:3], last.lines[2:3]) > 0.7


def test_other_lines_of_a_changed_chorus_keep_their_pitches(varied_choruses):
    first, last = (
        [list_pitches(chorus.lines[index].lead.notes) for index in (0, 1, 3)]
        for chorus in varied_choruses
    )

    assert first == last


def test_playful_tune_skips_more_than_a_calm_one():
    playful_share, calm_share = (
        fmean(metrics.measure_step_share(create_song(seed, mood=mood)) for seed in range(3))
        for mood in ("playful", "calm")
    )

    assert playful_share < calm_share - 0.1


def test_blues_melody_keeps_to_the_minor_pentatonic_scale():
    song = create_song(genre="blues")
    intervals = [
        (note.pitch - song.context.key.tonic) % 12 for note in metrics.list_melody_notes(song)
    ]

    assert fmean(interval in (0, 3, 5, 7, 10) for interval in intervals) > 0.9


def test_uplifting_song_raises_the_last_chorus_by_a_tone():
    first, _, last = map(describe_melody, list_sections(create_score(mood="uplifting"), "chorus"))

    assert last == [(seconds, pitch + 2) for seconds, pitch in first]


@pytest.mark.parametrize("genre", Genre)
def test_hook_leaps_up(genre):
    assert metrics.has_hook_leap(create_song(genre=genre))


def test_hook_returns_within_the_chorus(song):
    assert metrics.measure_hook_repetition(song) >= 2 / 3


def test_name_with_a_weak_ending_falls_in_most_hooks():
    lyrics = LYRICS.replace("Siobhan, this day is yours", "Happy birthday, Sarah")
    scores = [
        create_score(seed, approved_lyrics=lyrics, recipient_name="Sarah") for seed in range(10)
    ]

    hooks = [list_sections(score, "chorus")[0].lines[0] for score in scores]
    endings = [list_pitches(hook.lead.notes[-2:]) for hook in hooks]

    assert fmean(last_pitch < stress_pitch for stress_pitch, last_pitch in endings) > 0.5


def test_verses_with_different_syllable_counts_share_a_tune():
    first_verse, second_verse = list_sections(create_score(), "verse")

    assert measure_similarity(first_verse.lines, second_verse.lines[:4]) > 0.6


def test_same_request_and_seed_give_the_same_score():
    request = build_request()

    assert compose_score(pronounce_request(request), request, seed=1) == create_score(seed=1)


def test_new_seed_gives_a_new_chorus():
    choruses = [list_sections(create_score(seed, vocal="male"), "chorus")[0] for seed in range(10)]

    assert len({tuple(describe_melody(chorus)) for chorus in choruses}) == 10


@pytest.mark.parametrize("genre", ["pop", "hip_hop"])
def test_new_seed_changes_the_intervals_of_the_shortest_own_lyrics(genre):
    def list_intervals(seed):
        lyrics = "Happy birthday to you my dear old friend, love you"
        score = create_score(seed, genre=genre, lyrics_mode="own", own_lyrics=lyrics)
        pitches = [note.pitch for line in list_lines(score) for note in line.lead.notes]
        return tuple(pitch - pitches[0] for pitch in pitches)

    assert len(set(map(list_intervals, range(8)))) == 8


def test_changing_a_hint_leaves_lines_without_the_name_alone():
    def list_other_pitches(score):
        return [
            list_pitches(line.lead.notes)
            for line in list_lines(score)
            if "Siobhan" not in get_text(line)
        ]

    hinted_score = create_score(hint="see-OH-ban")

    assert hinted_score != create_score()
    assert list_other_pitches(hinted_score) == list_other_pitches(create_score())


@pytest.mark.parametrize("tempo", Tempo)
def test_rnb_ends_a_quarter_of_its_lines_with_a_melisma(tempo):
    lines = list_lines(create_score(genre="rnb", tempo=tempo))

    assert fmean(len(line.lead.syllable_notes[-1]) == 3 for line in lines) >= 0.25
