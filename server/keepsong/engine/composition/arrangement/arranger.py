"""Arranges a lead sheet for the style's band."""

from collections.abc import Sequence

from keepsong.engine.composition.arrangement.bass import play_bass
from keepsong.engine.composition.arrangement.comping import play_chords
from keepsong.engine.composition.arrangement.drums import play_drums
from keepsong.engine.composition.arrangement.melody_lines import (
    play_counter_line,
    play_lead,
    transpose_to_top_octave,
)
from keepsong.engine.composition.arrangement.part_rhythm import list_part_hits
from keepsong.engine.composition.arrangement.performance import Performer
from keepsong.engine.composition.arrangement.sung_pitches import SungPitches
from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.lead_sheet import LeadSheet
from keepsong.engine.composition.model import Track, TrackRole, VocalLine
from keepsong.engine.composition.notation import BeatNote
from keepsong.engine.composition.style.data_files import load_instruments
from keepsong.engine.composition.style.schema import Part, Player, Voicing


def arrange_tracks(
    sheet: LeadSheet, vocal_lines: Sequence[VocalLine], release_seconds: float, context: SongContext
) -> tuple[Track, ...]:
    """Return every track that has notes. The final chord stops at release_seconds."""
    performer = Performer(sheet, release_seconds, context)
    sung_pitches = SungPitches(vocal_lines, sheet.final_chord_beat, context.tempo_map)
    style = context.style

    def build_track(name: str, role: TrackRole, player: Player, notes: Sequence[BeatNote]) -> Track:
        instrument = load_instruments()[player.era_instruments.get(style.era_id, player.instrument)]
        if role is TrackRole.MELODY:
            notes = transpose_to_top_octave(notes, instrument.highest_melody_pitch)
        performed_notes = performer.perform_notes(notes, name, role)
        return Track(name, role, instrument.program, player.pan, performed_notes, player.gain_db)

    tracks = [
        build_track("drums", TrackRole.DRUMS, style.genre.drums, play_drums(sheet, context)),
        *(
            build_track(part.name, part.role, part, _play_part(part, sheet, sung_pitches, context))
            for part in style.parts
        ),
        build_track("lead", TrackRole.MELODY, style.genre.lead, play_lead(sheet)),
        build_track(
            "counter-line",
            TrackRole.MELODY,
            style.genre.counter_line,
            play_counter_line(sheet, context),
        ),
    ]
    return tuple(track for track in tracks if track.notes)


def _play_part(
    part: Part, sheet: LeadSheet, sung_pitches: SungPitches, context: SongContext
) -> list[BeatNote]:
    hits = list_part_hits(part, sheet, context)
    if part.voicing is Voicing.BASS_LINE:
        stream = context.create_stream("bass", part.name)
        return play_bass(hits, part.center_pitch, sheet.chart, sung_pitches, stream)
    return play_chords(part, hits, context.tempo_map.beat_seconds)
