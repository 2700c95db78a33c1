"""The two melodic instruments: the lead, which plays hooks and solos, and the counter-line."""

import math
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.lead_sheet import LeadSheet, SheetSection
from keepsong.engine.composition.melody.instrumental import compose_instrumental_phrase
from keepsong.engine.composition.notation import EIGHTH, BeatNote
from keepsong.engine.composition.patterns import Hit, parse_pattern, repeat_pattern
from keepsong.engine.composition.style.data_files import load_motifs
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.composition.theory import OCTAVE, Key

MIN_ANSWER_SPACING_BEATS = 12  # Without call and response, at most every second line is answered.
PASSAGE_GAP_BEATS = 12
PHRASE_BEATS = 8

BeatRange = tuple[float, float]


def play_lead(sheet: LeadSheet) -> list[BeatNote]:
    """Return the instrumental melody. It stops when the voice enters, and starts at beat 0."""
    sung_ranges = _list_sung_ranges(sheet)
    entry_beats = [*(start_beat for start_beat, _ in sung_ranges), math.inf]
    notes = []
    for section in sheet.sections:
        line_index = bisect_right(entry_beats, section.start_beat)
        # A pickup into the section waits until the voice has finished the previous line.
        earliest_beat = min(section.start_beat, sung_ranges[line_index - 1][1]) if line_index else 0
        notes += [
            note._replace(end_beat=min(note.end_beat, entry_beats[line_index]))
            for note in section.instrumental_melody
            if earliest_beat <= note.start_beat < entry_beats[line_index]
        ]
    return _remove_overlaps(sorted(notes))


def play_counter_line(sheet: LeadSheet, context: SongContext) -> list[BeatNote]:
    """Return short answers in the gaps that the voice and the lead instrument leave."""
    busy_ranges = sorted(
        [
            *_list_sung_ranges(sheet),
            *((note.start_beat, note.end_beat) for note in play_lead(sheet)),
        ]
    )
    notes: list[BeatNote] = []
    for start_beat, end_beat in _list_gaps(busy_ranges):
        section = next(
            section for section in reversed(sheet.sections) if section.start_beat <= start_beat
        )
        hits = _choose_answer_rhythm(start_beat, end_beat)
        has_min_spacing = not notes or start_beat - notes[-1].end_beat >= MIN_ANSWER_SPACING_BEATS
        is_answered = has_min_spacing and section.plan.texture is not Texture.SOFT
        if hits and (is_answered or context.style.genre.has_call_and_response):
            notes += _compose_answer(hits, section, sheet, context)
    return notes


def transpose_to_top_octave(notes: Sequence[BeatNote], highest_pitch: int) -> list[BeatNote]:
    """Move each passage to the top octave within highest_pitch, clear of the accompaniment."""
    passages: list[list[BeatNote]] = []
    for note in notes:
        if not passages or note.start_beat - passages[-1][-1].end_beat >= PASSAGE_GAP_BEATS:
            passages.append([])
        passages[-1].append(note)
    raised = []
    for passage in passages:
        octave_count = (highest_pitch - max(note.pitch for note in passage)) // OCTAVE
        raised += [note.shift(semitones=octave_count * OCTAVE) for note in passage]
    return raised


def _list_sung_ranges(sheet: LeadSheet) -> list[BeatRange]:
    return [(melody[0][0].start_beat, melody[-1][-1].end_beat) for melody in sheet.vocal_melodies]


def _remove_overlaps(notes: list[BeatNote]) -> list[BeatNote]:
    shortened = (
        note._replace(end_beat=min(note.end_beat, following.start_beat))
        for note, following in pairwise(notes)
    )
    return [*(note for note in shortened if note.beat_count > 0), *notes[-1:]]


def _list_gaps(busy_ranges: list[BeatRange]) -> list[BeatRange]:
    """Return the whole eighths between busy_ranges, which are sorted and can overlap."""
    gaps = []
    free_beat = busy_ranges[0][1]
    for start_beat, end_beat in busy_ranges[1:]:
        if start_beat > free_beat:
            gaps.append((math.ceil(free_beat / EIGHTH) * EIGHTH, start_beat // EIGHTH * EIGHTH))
        free_beat = max(free_beat, end_beat)
    return gaps


def _choose_answer_rhythm(start_beat: float, end_beat: float) -> list[Hit]:
    """Return the longest rhythm that fits the gap, ending at end_beat."""
    lengths = {parse_pattern(text).beat_count: text for text in load_motifs().counter_line_rhythms}
    length = max((length for length in lengths if length <= end_beat - start_beat), default=0)
    return repeat_pattern(lengths[length], end_beat - length, end_beat) if length else []


def _compose_answer(
    hits: list[Hit], section: SheetSection, sheet: LeadSheet, context: SongContext
) -> list[BeatNote]:
    """An answer has the same shape wherever its position in a theme returns."""
    phrase_index = int(hits[0].start_beat - section.start_beat) // PHRASE_BEATS
    stream = context.create_stream("counter-line", section.plan.theme, phrase_index)
    center_pitch = context.get_center_pitch(Theme.CHORUS)
    key = Key((context.key.tonic + section.plan.transposition) % OCTAVE, context.key.mode)
    return compose_instrumental_phrase(
        hits, sheet.chart, center_pitch, stream, replace(context, key=key)
    )
