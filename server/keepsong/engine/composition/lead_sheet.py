"""Joins the sections into a lead sheet: the song's melody and chords on one timeline."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import accumulate, pairwise

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import SectionPlan, SongPlan
from keepsong.engine.composition.notation import (
    BeatNote,
    ChordChart,
    ChordSpan,
    LineMelody,
    flatten_melodies,
)
from keepsong.engine.composition.rhythm.phrasing import find_breath_beat, holds_last_syllable
from keepsong.engine.composition.section_writer import SectionMusic, SectionWriter
from keepsong.engine.composition.style.schema import Theme
from keepsong.engine.composition.theory import OCTAVE, is_semitone_apart

SUSTAIN_BEATS = 2  # How far a section's last note carries into an instrumental passage.
MAX_SUSTAINED_SECONDS = 3.6


@dataclass(frozen=True)
class SheetSection:
    """Beats count from the start of the song, and pitches include the key change."""

    plan: SectionPlan
    start_beat: int
    chords: tuple[ChordSpan, ...]
    vocal_melodies: tuple[LineMelody, ...]
    instrumental_melody: tuple[BeatNote, ...]

    @property
    def end_beat(self) -> int:
        return self.start_beat + self.plan.beat_count


@dataclass(frozen=True)
class LeadSheet:
    sections: tuple[SheetSection, ...]
    chart: ChordChart

    @property
    def final_chord_beat(self) -> int:
        return self.sections[-1].end_beat

    @property
    def vocal_melodies(self) -> list[LineMelody]:
        return [melody for section in self.sections for melody in section.vocal_melodies]

    def is_before_chorus(self, section_index: int) -> bool:
        """Return whether a louder, sung chorus follows the section at section_index."""
        if section_index + 1 == len(self.sections):
            return False
        current, following = (
            section.plan for section in self.sections[section_index : section_index + 2]
        )
        is_chorus = following.theme is Theme.CHORUS and following.passage is None
        return is_chorus and following.intensity > current.intensity


def write_lead_sheet(plan: SongPlan, context: SongContext) -> LeadSheet:
    writer = SectionWriter(plan.sections, context)
    start_beats = accumulate((section.beat_count for section in plan.sections[:-1]), initial=0)
    sections = [
        _position_section(section, writer.write_section(section), start_beat)
        for section, start_beat in zip(plan.sections, start_beats, strict=True)
    ]
    joined = [
        _join_section(section, following, context) for section, following in pairwise(sections)
    ]
    chart = ChordChart(span for section in sections for span in section.chords)
    return LeadSheet((*joined, sections[-1]), chart)


def convert_vocals_to_instrumental(sheet: LeadSheet) -> LeadSheet:
    sections = tuple(
        replace(
            section,
            vocal_melodies=(),
            instrumental_melody=tuple(flatten_melodies(section.vocal_melodies)),
        )
        for section in sheet.sections
    )
    return replace(sheet, sections=sections)


def end_on_last_bar(sheet: LeadSheet) -> LeadSheet:
    """Make the last bar of an instrumental sheet, which has the tonic, its final chord."""
    *sections, last = sheet.sections
    plan = replace(last.plan, bar_count=last.plan.bar_count - 1)
    *notes, tonic = last.instrumental_melody
    tonic = tonic._replace(start_beat=min(tonic.start_beat, last.start_beat + plan.beat_count))
    melody = (*(note for note in notes if note.start_beat < tonic.start_beat), tonic)
    return replace(
        sheet, sections=(*sections, replace(last, plan=plan, instrumental_melody=melody))
    )


def _position_section(plan: SectionPlan, music: SectionMusic, start_beat: int) -> SheetSection:
    def shift_notes(notes: Sequence[BeatNote]) -> tuple[BeatNote, ...]:
        return tuple(note.shift(start_beat, plan.transposition) for note in notes)

    return SheetSection(
        plan,
        start_beat,
        chords=tuple(span.shift(start_beat, plan.transposition) for span in music.chart.spans),
        vocal_melodies=tuple(tuple(map(shift_notes, melody)) for melody in music.vocal_melodies),
        instrumental_melody=shift_notes(music.instrumental_melody),
    )


def _join_section(
    section: SheetSection, following: SheetSection, context: SongContext
) -> SheetSection:
    """End section's last syllable before the next pickup, or sustain it into an instrumental."""
    if not section.vocal_melodies:
        return section
    *earlier_lines, (*earlier_syllables, notes) = section.vocal_melodies
    if following.vocal_melodies:
        notes = _shorten_syllable(notes, following.vocal_melodies[0][0][0].start_beat)
    elif holds_last_syllable(section.plan, section.plan.slots[-1]):
        notes = (
            *notes[:-1],
            _sustain_note(notes[-1], section, following, context.tempo_map.beat_seconds),
        )
    return replace(section, vocal_melodies=(*earlier_lines, (*earlier_syllables, notes)))


def _shorten_syllable(notes: tuple[BeatNote, ...], next_entry_beat: float) -> tuple[BeatNote, ...]:
    """Leave a breath before next_entry_beat, and drop a melisma that has no beat left to land."""
    *run, note = notes
    if next_entry_beat - note.start_beat < 1:
        run, note = [], note._replace(start_beat=notes[0].start_beat)
    end_beat = min(note.end_beat, find_breath_beat(note.start_beat, next_entry_beat))
    return (*run, note._replace(end_beat=end_beat))


def _sustain_note(
    note: BeatNote, section: SheetSection, following: SheetSection, beat_seconds: float
) -> BeatNote:
    sustained = note._replace(end_beat=following.start_beat + SUSTAIN_BEATS)
    spans = [span for span in section.chords if span.start_beat >= note.end_beat]
    is_consonant = all(
        note.pitch % OCTAVE in span.chord.triad
        and not any(is_semitone_apart(note.pitch, tone) for tone in span.chord.tones)
        for span in (*spans, following.chords[0])
    )
    is_singable = sustained.beat_count * beat_seconds <= MAX_SUSTAINED_SECONDS
    return sustained if is_consonant and is_singable else note
