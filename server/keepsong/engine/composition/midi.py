"""Export of a score as a Standard MIDI File."""

from collections.abc import Iterable

import mido

from keepsong.engine.composition.model import Note, Score, Track, TrackRole

TICKS_PER_BEAT = 480
DRUM_CHANNEL = 9
PITCHED_CHANNELS = tuple(channel for channel in range(16) if channel != DRUM_CHANNEL)
PAN_CONTROLLER = 10
VOICE_OOHS_PROGRAM = 53


def build_midi_file(score: Score) -> mido.MidiFile:
    """Return a type 1 file with a tempo track, the lead vocal melody and every backing track."""
    tempo = mido.bpm2tempo(score.beats_per_minute)
    midi_file = mido.MidiFile(type=1, ticks_per_beat=TICKS_PER_BEAT)
    midi_file.tracks.append(mido.MidiTrack([mido.MetaMessage("set_tempo", tempo=tempo)]))
    channels = iter(PITCHED_CHANNELS)
    for track in (_build_vocal_track(score), *score.tracks):
        channel = DRUM_CHANNEL if track.role is TrackRole.DRUMS else next(channels)
        midi_file.tracks.append(_convert_track(track, channel, tempo))
    return midi_file


def _build_vocal_track(score: Score) -> Track:
    notes = tuple(
        note for section in score.sections for line in section.lines for note in line.lead.notes
    )
    return Track("lead vocal", TrackRole.MELODY, VOICE_OOHS_PROGRAM, pan=0.0, notes=notes)


def _convert_track(track: Track, channel: int, tempo: int) -> mido.MidiTrack:
    pan_value = round(64 + 63 * track.pan)
    header = [
        mido.MetaMessage("track_name", name=track.name),
        mido.Message("program_change", channel=channel, program=track.program),
        mido.Message("control_change", channel=channel, control=PAN_CONTROLLER, value=pan_value),
    ]
    return mido.MidiTrack([*header, *_convert_notes(track.notes, channel, tempo)])


def _convert_notes(notes: Iterable[Note], channel: int, tempo: int) -> list[mido.Message]:
    events: list[tuple[int, int, int]] = []
    for note in notes:
        start_tick = mido.second2tick(note.start_seconds, TICKS_PER_BEAT, tempo)
        end_tick = max(start_tick + 1, mido.second2tick(note.end_seconds, TICKS_PER_BEAT, tempo))
        # Velocity 0 ends a note, and sorts before a note that starts on the same tick.
        events += [(start_tick, note.velocity, note.pitch), (end_tick, 0, note.pitch)]
    messages = []
    previous_tick = 0
    for tick, velocity, pitch in sorted(events):
        messages.append(
            mido.Message(
                "note_on", channel=channel, note=pitch, velocity=velocity, time=tick - previous_tick
            )
        )
        previous_tick = tick
    return messages
