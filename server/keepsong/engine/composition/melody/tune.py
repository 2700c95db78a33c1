"""Composes a theme's tune: a motif, its answer, its restatement and a cadence."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import product

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole, assign_phrase_roles
from keepsong.engine.composition.harmony import harmonize_section
from keepsong.engine.composition.melody.contour import (
    list_contour_scales,
    move_along_scale,
    stretch_contour,
)
from keepsong.engine.composition.melody.phrase import (
    Phrase,
    choose_hook_leap_index,
    compute_continuity_cost,
    compute_name_cost,
    compute_register_cost,
    compute_shape_cost,
)
from keepsong.engine.composition.melody.phrase_forms import Development, choose_phrase_form
from keepsong.engine.composition.melody.pitch import Ending, PitchSearch
from keepsong.engine.composition.notation import ChordChart
from keepsong.engine.composition.rhythm.model import LineRhythm, parse_rhythm_motif
from keepsong.engine.composition.rhythm.phrasing import TimedSyllable, time_section
from keepsong.engine.composition.rhythm.prosody import remove_hints
from keepsong.engine.composition.rhythm.section_fitting import fit_section_rhythms
from keepsong.engine.composition.style.data_files import load_motifs
from keepsong.engine.composition.style.schema import Contour, Theme

RHYTHM_CANDIDATE_COUNT = 5
CONTOUR_CANDIDATE_COUNT = 6
STRETCH_COUNT = 2  # Ways of spreading each contour over the syllables.
SCALE_STEP_SHIFTS = (-2, -1, 0, 1, 2)
FITTED_TARGET_COUNT = 8
FIT_COST_WEIGHT = 0.7  # Below 1, because the cheapest fit alone is the blandest phrase.
REPEAT_FIDELITY = 2.5
FIDELITIES = {Development.NEW: 1.5, Development.SEQUENCE: 2.0, Development.REPEAT: REPEAT_FIDELITY}
CLIMAX_SEMITONES = 2
# How far the center of a closing phrase lies above or below the tonic, in semitones.
MAX_CADENCE_HEIGHT = 5
MAX_CADENCE_DEPTH = 2
MIN_PHRASE_SPANS = {Theme.VERSE: 5, Theme.PRE_CHORUS: 5, Theme.CHORUS: 7, Theme.BRIDGE: 7}

Tune = dict[PhraseRole, Phrase]


def compose_tune(section: SectionPlan, context: SongContext) -> Tune:
    """Return a tune shaped by the words of section. No pronunciation hint affects it."""
    slots = tuple(replace(slot, line=remove_hints(slot.line)) for slot in section.slots)
    return _TuneComposer(replace(section, slots=slots), context).compose_phrases()


def create_pitch_search(
    section: SectionPlan,
    line_index: int,
    syllables: Sequence[TimedSyllable],
    chart: ChordChart,
    context: SongContext,
) -> PitchSearch:
    """Return the search for one line of section. The hook is the first line of a chorus."""
    has_opening_words = section.slots[line_index].line.words == section.slots[0].line.words
    is_hook = section.theme is Theme.CHORUS and has_opening_words
    leap_index = choose_hook_leap_index(syllables) if is_hook else None
    return PitchSearch(syllables, chart, context, _choose_ending(section, line_index), leap_index)


def _choose_ending(section: SectionPlan, line_index: int) -> Ending:
    if section.ends_on_tonic and line_index == len(section.slots) - 1:
        return Ending.TONIC
    role = assign_phrase_roles(len(section.slots))[line_index]
    return Ending.QUESTION if role is PhraseRole.ANSWER else Ending.FREE


class _TuneComposer:
    def __init__(self, section: SectionPlan, context: SongContext) -> None:
        self._section = section
        self._context = context
        self._chart = harmonize_section(section, context)
        self._roles = assign_phrase_roles(len(section.slots))
        self._stream = context.create_stream("tune", section.theme)
        self._developments = choose_phrase_form(section, self._chart, self._stream)
        self._scales = list_contour_scales(context.key, context.style.genre.melody_scale)

    def compose_phrases(self) -> Tune:
        rhythms = self._compose_rhythms()
        timed_lines = time_section(self._section, rhythms, self._context.tempo_map.beat_seconds)
        tune: Tune = {}
        for role in sorted(set(self._roles)):
            index = self._roles.index(role)
            tune[role] = self._compose_phrase(role, rhythms[index], timed_lines[index], tune)
        return tune

    def _compose_rhythms(self) -> list[LineRhythm]:
        """Let each line choose a motif, then give derived phrases the opening's rhythm."""
        candidates = {role: self._sample_rhythm_motifs() for role in PhraseRole}
        chosen = self._fit_rhythms([candidates[role] for role in self._roles])
        motif_indexes = (
            self._roles.index(role) if self._developments[role] is Development.NEW else 0
            for role in self._roles
        )
        return self._fit_rhythms([[chosen[index]] for index in motif_indexes])

    def _fit_rhythms(self, line_motifs: Sequence[Sequence[LineRhythm]]) -> list[LineRhythm]:
        return fit_section_rhythms(self._section, line_motifs, self._chart, self._context)

    def _sample_rhythm_motifs(self) -> list[LineRhythm]:
        motifs = load_motifs().rhythms[self._section.theme]
        is_syncopated = self._stream.random() < self._context.style.genre.syncopation
        texts = self._stream.sample(
            motifs.syncopated if is_syncopated else motifs.straight, RHYTHM_CANDIDATE_COUNT
        )
        return [parse_rhythm_motif(text) for text in texts]

    def _compose_phrase(
        self, role: PhraseRole, rhythm: LineRhythm, syllables: list[TimedSyllable], tune: Tune
    ) -> Phrase:
        """Fit the targets that already suit the chords best, and keep the best-rated result."""
        search = create_pitch_search(
            self._section, self._roles.index(role), syllables, self._chart, self._context
        )
        development = self._developments[role]
        if development is Development.NEW:
            targets = self._list_contour_targets(role, syllables)
        else:
            targets = self._list_motif_targets(
                development, tune[PhraseRole.OPENING].map_pitches(rhythm)
            )
        ratings = [self._rate_phrase(role, target, syllables, tune) for target in targets]
        ranking = (search.estimate_costs(targets) + ratings).argsort(kind="stable")
        fits = (
            search.fit_target(targets[index], FIDELITIES[development])
            for index in ranking[:FITTED_TARGET_COUNT]
        )
        _, pitches = min(
            (FIT_COST_WEIGHT * cost + self._rate_phrase(role, pitches, syllables, tune), pitches)
            for cost, pitches in fits
        )
        return Phrase(rhythm, pitches)

    def _list_contour_targets(
        self, role: PhraseRole, syllables: list[TimedSyllable]
    ) -> list[list[int]]:
        stresses = [syllable.prosody.is_stressed for syllable in syllables]
        contours = self._stream.sample(self._get_contours(role), CONTOUR_CANDIDATE_COUNT)
        stretched = [
            stretch_contour(contour, stresses, self._stream) for contour in contours * STRETCH_COUNT
        ]
        center_pitch = self._get_center_pitch(role)
        return [
            [move_along_scale(center_pitch, step + shift, scale) for step in contour]
            for contour, scale, shift in product(stretched, self._scales, SCALE_STEP_SHIFTS)
        ]

    def _list_motif_targets(self, development: Development, motif: list[int]) -> list[list[int]]:
        if development is Development.REPEAT:
            return [motif]
        return [
            [move_along_scale(pitch, shift, scale) for pitch in motif]
            for scale, shift in product(self._scales, SCALE_STEP_SHIFTS)
        ]

    def _get_contours(self, role: PhraseRole) -> tuple[Contour, ...]:
        motifs = load_motifs()
        if role is PhraseRole.CADENCE and not self._section.ends_on_tonic:
            return motifs.half_cadence_contours
        return {
            PhraseRole.OPENING: motifs.opening_contours[self._section.theme],
            PhraseRole.ANSWER: motifs.answer_contours,
            PhraseRole.RESTATEMENT: motifs.climax_contours,
            PhraseRole.CADENCE: motifs.cadence_contours,
        }[role]

    def _get_center_pitch(self, role: PhraseRole) -> int:
        """The third phrase is the climax, and a chorus's last phrase lies near its final tonic."""
        center_pitch = self._context.get_center_pitch(self._section.theme)
        if role is PhraseRole.CADENCE and self._section.theme is Theme.CHORUS:
            tonic_pitch = self._context.tonic_pitch
            return min(
                max(center_pitch, tonic_pitch - MAX_CADENCE_DEPTH), tonic_pitch + MAX_CADENCE_HEIGHT
            )
        return center_pitch + (CLIMAX_SEMITONES if role is PhraseRole.RESTATEMENT else 0)

    def _rate_phrase(
        self, role: PhraseRole, pitches: Sequence[int], syllables: list[TimedSyllable], tune: Tune
    ) -> float:
        cost = compute_shape_cost(pitches, MIN_PHRASE_SPANS[self._section.theme])
        cost += compute_register_cost(pitches, self._get_center_pitch(role), self._section.theme)
        cost += compute_name_cost(pitches, syllables)
        if tune:
            cost += compute_continuity_cost(pitches, previous=tune[max(tune)])
        return cost
