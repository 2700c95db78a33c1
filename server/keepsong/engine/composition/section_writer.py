"""Writes the chords and melody of each section, in the home key and starting at beat 0."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import Passage, SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole
from keepsong.engine.composition.harmony import (
    add_turnaround,
    harmonize_build,
    harmonize_ending,
    harmonize_section,
    harmonize_solo,
    remove_clashing_extensions,
)
from keepsong.engine.composition.limits import MIN_HELD_NOTE_SECONDS
from keepsong.engine.composition.melody.instrumental import (
    compose_instrumental_phrase,
    compose_solo,
)
from keepsong.engine.composition.melody.pitch import Ending
from keepsong.engine.composition.melody.text_setting import set_rapped_section, set_sung_section
from keepsong.engine.composition.melody.tune import compose_tune
from keepsong.engine.composition.notation import (
    BEATS_PER_BAR,
    BeatNote,
    ChordChart,
    LineMelody,
    flatten_melodies,
)
from keepsong.engine.composition.patterns import parse_pattern
from keepsong.engine.composition.style.data_files import load_motifs
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.lyrics.model import SectionKind

TURNAROUND_BEATS = 2


@dataclass(frozen=True)
class SectionMusic:
    chart: ChordChart  # An ending's chart continues into the bar of the final chord.
    vocal_melodies: tuple[LineMelody, ...] = ()
    instrumental_melody: tuple[BeatNote, ...] = ()


class SectionWriter:
    def __init__(self, sections: Sequence[SectionPlan], context: SongContext) -> None:
        self._context = context
        self._model_sections = _choose_model_sections(sections)
        self._tunes = {
            theme: compose_tune(section, context) for theme, section in self._model_sections.items()
        }
        self._sung_sections: dict[SectionPlan, SectionMusic] = {}

    def write_section(self, section: SectionPlan) -> SectionMusic:
        match section.passage:
            case None:
                if section.texture is Texture.FINALE:  # It has the notes of any other chorus.
                    section = replace(section, texture=Texture.CHORUS, transposition=0)
                if section not in self._sung_sections:
                    self._sung_sections[section] = self._write_sung_section(section)
                return self._sung_sections[section]
            case Passage.HOOK:
                return self._quote_chorus(section)
            case Passage.SOLO:
                return self._write_solo(section)
            case Passage.BUILD | Passage.BREAK:
                return SectionMusic(harmonize_build(section.bar_count, self._context))
            case Passage.ENDING:
                return self._write_ending()

    def _write_sung_section(self, section: SectionPlan) -> SectionMusic:
        context = self._context
        chart = harmonize_section(section, context)
        if section.is_rapped:
            return SectionMusic(chart, set_rapped_section(section, chart, context))
        melodies = set_sung_section(section, self._tunes[section.theme], chart, context)
        held_notes = [
            note
            for note in flatten_melodies(melodies)
            if context.tempo_map.convert_note(note).duration_seconds >= MIN_HELD_NOTE_SECONDS
        ]
        last_notes = [melody[-1][-1] for melody in melodies]
        music = SectionMusic(remove_clashing_extensions(chart, held_notes + last_notes), melodies)
        is_resolved = chart.spans[-1].chord.root == context.key.tonic
        if context.style.genre.has_twelve_bar_form and is_resolved and not section.is_last_sung:
            return self._end_with_turnaround(music, section.beat_count - TURNAROUND_BEATS)
        return music

    def _end_with_turnaround(self, music: SectionMusic, start_beat: float) -> SectionMusic:
        """Release the last note at start_beat, unless that would leave it less than a beat."""
        *lines, (*syllables, notes) = music.vocal_melodies
        if start_beat - notes[-1].start_beat < 1:
            return music
        last_line = (*syllables, tuple(_truncate_notes(notes, start_beat)))
        return SectionMusic(
            add_turnaround(music.chart, start_beat, self._context), (*lines, last_line)
        )

    def _quote_chorus(self, section: SectionPlan) -> SectionMusic:
        model = self._model_sections[Theme.CHORUS]
        music = self.write_section(model)
        offsets = range(0, section.beat_count, model.beat_count)
        spans = (span.shift(offset) for offset in offsets for span in music.chart.spans)
        chart = ChordChart(span for span in spans if span.start_beat < section.beat_count)
        notes = [
            note.shift(offset)
            for offset in offsets
            for slot, melody in zip(model.slots, music.vocal_melodies, strict=True)
            if offset + slot.start_beat + BEATS_PER_BAR <= section.beat_count
            for note in flatten_melodies([melody])
        ]
        return SectionMusic(
            chart, instrumental_melody=tuple(_truncate_notes(notes, section.beat_count))
        )

    def _write_solo(self, section: SectionPlan) -> SectionMusic:
        chart = harmonize_solo(section.bar_count, self._context)
        notes = compose_solo(section.beat_count, chart, self._context)
        return SectionMusic(chart, instrumental_melody=tuple(notes))

    def _write_ending(self) -> SectionMusic:
        context = self._context
        stream = context.create_stream("ending melody")
        hits = parse_pattern(stream.choice(load_motifs().ending_rhythms)).hits
        chart = harmonize_ending(context)
        center_pitch = context.get_center_pitch(Theme.BRIDGE)
        notes = compose_instrumental_phrase(
            hits, chart, center_pitch, stream, context, Ending.TONIC
        )
        return SectionMusic(
            remove_clashing_extensions(chart, notes), instrumental_melody=tuple(notes)
        )


def _choose_model_sections(sections: Sequence[SectionPlan]) -> dict[Theme, SectionPlan]:
    """Return for each theme the first sung section that has the most phrase roles."""

    def rank_section(section: SectionPlan) -> tuple[int, bool]:
        return min(len(section.slots), len(PhraseRole)), section.kind is SectionKind(section.theme)

    sung = [section for section in sections if section.slots and not section.is_rapped]
    return {
        theme: max((section for section in sung if section.theme is theme), key=rank_section)
        for theme in dict.fromkeys(section.theme for section in sung)
    }


def _truncate_notes(notes: Sequence[BeatNote], end_beat: float) -> list[BeatNote]:
    return [
        note._replace(end_beat=min(note.end_beat, end_beat))
        for note in notes
        if note.start_beat < end_beat
    ]
