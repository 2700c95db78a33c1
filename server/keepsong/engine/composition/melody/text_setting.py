"""Sets the lines of a section to their theme's tune."""

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole, assign_phrase_roles
from keepsong.engine.composition.melody.ornaments import add_melisma
from keepsong.engine.composition.melody.pitch import PitchSearch
from keepsong.engine.composition.melody.tune import Tune, choose_ending
from keepsong.engine.composition.notation import BeatNote, ChordChart, LineMelody
from keepsong.engine.composition.rhythm.model import parse_rhythm_motif
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable, time_section
from keepsong.engine.composition.rhythm.section_fitting import fit_section_rhythms
from keepsong.engine.composition.style.data_files import load_motifs
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.pronunciation.model import Word

VELOCITIES = {
    Texture.SOFT: 76,
    Texture.VERSE: 82,
    Texture.BRIDGE: 88,
    Texture.CHORUS: 98,
}
RAPPED_VELOCITY = 90
STRESS_VELOCITY = 4
NAME_VELOCITY = 4

RAP_FLOW_COUNT = 3
RAP_REGISTER_OFFSET = 1  # Semitones above the lowest singable pitch.
RAP_STRESS_SEMITONES = 2
RAP_DECLINATION_SEMITONES = 2


def set_sung_section(
    section: SectionPlan, tune: Tune, chart: ChordChart, context: SongContext
) -> tuple[LineMelody, ...]:
    """Return a melody for each line, in beats from the start of section.

    Each line is fitted to tune alone, so equal words get equal notes, and a change to one line
    reaches the others only by taking time from its neighbors.
    """
    roles = assign_phrase_roles(len(section.slots))
    rhythms = fit_section_rhythms(section, [[tune[role].rhythm] for role in roles], chart, context)
    timed_lines = time_section(section, rhythms, context)
    melodies = []
    for index, (role, syllables) in enumerate(zip(roles, timed_lines, strict=True)):
        search = PitchSearch(syllables, chart, context, choose_ending(section, index))
        _, pitches = search.fit_target(tune[role].map_pitches(rhythms[index]))
        melody = _build_melody(syllables, pitches, VELOCITIES[section.texture])
        if _has_melisma(section.slots[index].line.words[-1], section.theme, role, context):
            melody = add_melisma(melody, chart, context, is_cadence=role is PhraseRole.CADENCE)
        melodies.append(melody)
    return tuple(melodies)


def set_rapped_section(
    section: SectionPlan, chart: ChordChart, context: SongContext
) -> tuple[LineMelody, ...]:
    """Return lines that share a few flows, with the falling intonation of speech."""
    texts = context.create_stream("flows").sample(load_motifs().rap_rhythms, RAP_FLOW_COUNT)
    flows = [parse_rhythm_motif(text) for text in texts]
    rhythms = fit_section_rhythms(section, [flows] * len(section.slots), chart, context)
    lowest_pitch = context.pitch_range.start + RAP_REGISTER_OFFSET
    return tuple(
        _build_melody(syllables, _list_spoken_pitches(syllables, lowest_pitch), RAPPED_VELOCITY)
        for syllables in time_section(section, rhythms, context)
    )


def _has_melisma(last_word: Word, theme: Theme, role: PhraseRole, context: SongContext) -> bool:
    """One draw covers every line with the same phrase. A name or a weak word is never decorated."""
    draw = context.create_stream("melisma", theme, role).random()
    is_eligible = last_word.syllables[-1].is_stressed and not last_word.is_name
    return is_eligible and draw < context.style.genre.melisma_probability


def _list_spoken_pitches(syllables: list[TimedSyllable], lowest_pitch: int) -> tuple[int, ...]:
    return tuple(
        lowest_pitch
        + RAP_STRESS_SEMITONES * syllable.prosody.is_stressed
        + round(RAP_DECLINATION_SEMITONES * (1 - number / len(syllables)))
        for number, syllable in enumerate(syllables, start=1)
    )


def _build_melody(
    syllables: list[TimedSyllable], pitches: tuple[int, ...], velocity: int
) -> LineMelody:
    melody = []
    for (start_beat, end_beat, prosody), pitch in zip(syllables, pitches, strict=True):
        accent = STRESS_VELOCITY if prosody.is_stressed else -STRESS_VELOCITY
        accent += NAME_VELOCITY * prosody.is_name_stress
        melody.append((BeatNote(start_beat, end_beat, pitch, velocity + accent),))
    return tuple(melody)
