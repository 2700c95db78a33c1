"""Casts each line of the lead sheet: who sings it, how, and with which harmonies."""

from collections.abc import Sequence

from keepsong.engine.composition.context import LEAD_VOICES, VOICE_TRANSPOSITIONS, SongContext
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.lead_sheet import LeadSheet
from keepsong.engine.composition.limits import VOICE_RANGES
from keepsong.engine.composition.melody.vocal_harmony import harmonize_line
from keepsong.engine.composition.model import Delivery, VocalLine, VocalPart, Voice
from keepsong.engine.composition.notation import ChordChart, LineMelody
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.composition.tempo_map import TempoMap
from keepsong.engine.lyrics.model import SectionKind, Singer
from keepsong.engine.options import Vocal

HARMONY_RANGE_EXTENSION = 2  # Semitones below the lead range.
SOLO_CHORUS_LINE_COUNT = 2  # The name is first heard from one voice.
# The lead, the first harmony and the second harmony.
VOICES = {
    Singer.FEMALE: (Voice.FEMALE, Voice.FEMALE, Voice.MALE),
    Singer.MALE: (Voice.MALE, Voice.FEMALE, Voice.MALE),
    Singer.BOTH: (Voice.FEMALE, Voice.MALE, Voice.FEMALE),
}
DUET_SINGERS = (Singer.FEMALE, Singer.MALE)


def cast_vocal_lines(
    sheet: LeadSheet, vocal: Vocal, context: SongContext
) -> list[tuple[VocalLine, ...]]:
    """Return the vocal lines of each section of sheet."""
    plans = [section.plan for section in sheet.sections]
    section_lines = []
    for section_index, section in enumerate(sheet.sections):
        lines = []
        for line_index, melody in enumerate(section.vocal_melodies):
            line = section.plan.slots[line_index].line
            singer = Singer(LEAD_VOICES[vocal][0])
            if vocal is Vocal.DUET:
                singer = line.singer or _choose_duet_singer(plans, section_index, line_index)
            harmony_count = _count_harmonies(plans, section_index, line_index, context)
            # A duet partner counts as a harmony.
            voices = VOICES[singer][: 1 + max(harmony_count, singer is Singer.BOTH)]
            delivery = _choose_delivery(section.plan, vocal)
            lead, *harmonies = _write_parts(
                melody, voices, delivery, sheet.chart, context.tempo_map
            )
            lines.append(VocalLine(line.words, singer, lead, tuple(harmonies)))
        section_lines.append(tuple(lines))
    return section_lines


def _choose_duet_singer(
    plans: Sequence[SectionPlan], section_index: int, line_index: int
) -> Singer:
    """Singers alternate verses, or the couplets of a single verse, and the lines of a bridge."""
    theme = plans[section_index].theme
    if theme is Theme.CHORUS:
        return Singer.BOTH
    verse_indexes = [
        index
        for index, plan in enumerate(plans)
        if plan.kind is SectionKind.VERSE and plan.theme is Theme.VERSE
    ]
    if section_index not in verse_indexes:
        return DUET_SINGERS[line_index % 2]
    turn = verse_indexes.index(section_index) if len(verse_indexes) > 1 else line_index // 2
    return DUET_SINGERS[turn % 2]


def _count_harmonies(
    plans: Sequence[SectionPlan], section_index: int, line_index: int, context: SongContext
) -> int:
    """A harmony joins on the third line of the first chorus, and a second one in the finale."""
    plan = plans[section_index]
    follows_chorus = any(
        earlier.slots and earlier.texture is Texture.CHORUS for earlier in plans[:section_index]
    )
    if not follows_chorus and line_index < SOLO_CHORUS_LINE_COUNT < len(plan.slots):
        return 0
    harmony_count = {Texture.CHORUS: 1, Texture.FINALE: 2}.get(plan.texture, 0)
    if context.style.is_light:
        return harmony_count // 2
    return 2 if harmony_count and context.style.genre.has_choir else harmony_count


def _choose_delivery(plan: SectionPlan, vocal: Vocal) -> Delivery:
    if vocal is Vocal.INSTRUMENTAL_LIGHT:
        return Delivery.SOFT
    return Delivery.RAPPED if plan.is_rapped else Delivery.SUNG


def _write_parts(
    melody: LineMelody,
    voices: Sequence[Voice],
    delivery: Delivery,
    chart: ChordChart,
    tempo_map: TempoMap,
) -> list[VocalPart]:
    melodies = [_transpose_for_voice(melody, voices[0])]
    for voice in voices[1:]:
        if delivery is Delivery.RAPPED:
            melodies.append(_transpose_for_voice(melody, voice))
            continue
        voice_range = VOICE_RANGES[voice]
        pitch_range = range(voice_range.start - HARMONY_RANGE_EXTENSION, voice_range.stop)
        is_above_lead = voices[0] is Voice.MALE and voice is Voice.FEMALE
        melodies.append(
            harmonize_line(melodies, pitch_range, chart, tempo_map, is_above_lead=is_above_lead)
        )
    return [
        VocalPart(
            voice, delivery, tuple(tuple(map(tempo_map.convert_note, notes)) for notes in part)
        )
        for voice, part in zip(voices, melodies, strict=True)
    ]


def _transpose_for_voice(melody: LineMelody, voice: Voice) -> LineMelody:
    semitones = VOICE_TRANSPOSITIONS[voice]
    return tuple(tuple(note.shift(semitones=semitones) for note in notes) for notes in melody)
