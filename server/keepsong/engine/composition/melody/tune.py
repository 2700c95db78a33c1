"""Composes a theme's tune: a motif, its answer, its restatement and a cadence."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from keepsong.engine.composition.context import SongContext
from keepsong.engine.composition.form.line_size import measure_line
from keepsong.engine.composition.form.model import SectionPlan
from keepsong.engine.composition.form.phrase_roles import PhraseRole, assign_phrase_roles
from keepsong.engine.composition.harmony import harmonize_section
from keepsong.engine.composition.melody import phrase_costs
from keepsong.engine.composition.melody.figures import (
    Candidates,
    PitchRows,
    list_sequences,
    stretch_figures,
)
from keepsong.engine.composition.melody.phrase import Phrase, align_onsets
from keepsong.engine.composition.melody.phrase_forms import (
    Development,
    choose_phrase_form,
    choose_register_shape,
)
from keepsong.engine.composition.melody.pitch import Ending, PitchSearch
from keepsong.engine.composition.rhythm.model import LineRhythm, parse_rhythm_motif
from keepsong.engine.composition.rhythm.phrasing import time_section
from keepsong.engine.composition.rhythm.prosody import remove_hints
from keepsong.engine.composition.rhythm.section_fitting import fit_section_rhythms
from keepsong.engine.composition.search import Costs
from keepsong.engine.composition.style.data_files import load_figures, load_motifs
from keepsong.engine.composition.style.schema import Theme

RHYTHM_CANDIDATE_COUNT = 3
FITTED_CANDIDATE_COUNT = 4
SEQUENCE_COST = -1.0  # A new figure replaces a sequence only if that fits its chords badly.
REPEAT_FIT_WEIGHT = 0.7
REPEAT_SHAPE_WEIGHT = 0.4

Tune = dict[PhraseRole, Phrase]


def compose_tune(section: SectionPlan, context: SongContext) -> Tune:
    """Return a tune shaped by the words of section. No pronunciation hint affects it."""
    slots = tuple(replace(slot, line=remove_hints(slot.line)) for slot in section.slots)
    return _TuneComposer(replace(section, slots=slots), context).compose_phrases()


def choose_ending(section: SectionPlan, line_index: int) -> Ending:
    if section.ends_on_tonic and line_index == len(section.slots) - 1:
        return Ending.TONIC
    role = assign_phrase_roles(len(section.slots))[line_index]
    return Ending.QUESTION if role is PhraseRole.ANSWER else Ending.FREE


class _TuneComposer:
    def __init__(self, section: SectionPlan, context: SongContext) -> None:
        self._section = section
        self._context = context
        self._chart = harmonize_section(section, context)
        self._stream = context.create_stream("tune", section.theme)
        self._developments = choose_phrase_form(section, self._stream)
        self._center_pitches = [
            context.get_center_pitch(section.theme) + offset
            for offset in choose_register_shape(section.theme, self._stream)
        ]
        # A line that repeats the opening has the opening's role.
        self._roles = [
            PhraseRole.OPENING if self._developments[role] is Development.REPEAT else role
            for role in assign_phrase_roles(len(section.slots))
        ]
        self._rhythms = self._compose_rhythms()
        self._lines = time_section(section, self._rhythms, context)
        self._searches = [
            PitchSearch(syllables, self._chart, context, choose_ending(section, index))
            for index, syllables in enumerate(self._lines)
        ]

    def compose_phrases(self) -> Tune:
        tune: Tune = {}
        for role in sorted(set(self._roles)):
            tune[role] = self._compose_phrase(role, tune)
        return {
            role: tune.get(role) or tune[PhraseRole.OPENING]
            for role in assign_phrase_roles(len(self._roles))
        }

    def _list_line_indexes(self, role: PhraseRole) -> list[int]:
        """Return the lines that sing role's phrase, starting with the one that it is written for.

        A crowded story line is a poor model for the other verses, so it comes last.
        """
        section = self._section

        def is_crowded(index: int) -> bool:
            slot = section.slots[index]
            return measure_line(slot.line).natural_steps * section.step_beats >= slot.beat_count

        indexes = [index for index, line_role in enumerate(self._roles) if line_role is role]
        return sorted(indexes, key=is_crowded) if section.theme is Theme.VERSE else indexes

    def _compose_rhythms(self) -> list[LineRhythm]:
        """Let each new phrase choose a motif, then give its rhythm to the lines derived from it."""
        motif_roles = [
            role if self._developments[role] is Development.NEW else PhraseRole.OPENING
            for role in self._roles
        ]
        model_indexes = [self._list_line_indexes(role)[0] for role in motif_roles]
        motifs = {role: self._sample_rhythm_motifs() for role in PhraseRole}
        rhythms = self._fit_rhythms(
            [
                motifs[role] if index in model_indexes else motifs[role][:1]
                for index, role in enumerate(motif_roles)
            ]
        )
        return self._fit_rhythms([[rhythms[index]] for index in model_indexes])

    def _fit_rhythms(self, line_motifs: Sequence[Sequence[LineRhythm]]) -> list[LineRhythm]:
        return fit_section_rhythms(self._section, line_motifs, self._chart, self._context)

    def _sample_rhythm_motifs(self) -> list[LineRhythm]:
        motifs = load_motifs().rhythms[self._section.theme]
        texts = motifs.choose_group(self._context.style.genre.syncopation, self._stream)
        return list(map(parse_rhythm_motif, self._stream.sample(texts, RHYTHM_CANDIDATE_COUNT)))

    def _compose_phrase(self, role: PhraseRole, tune: Tune) -> Phrase:
        """Fit the candidates that already suit the chords best, and keep the best-rated result."""
        line_index = self._list_line_indexes(role)[0]
        search = self._searches[line_index]
        targets, costs = self._list_candidates(role, tune)
        estimates = costs + search.estimate_costs(targets) + self._rate_phrases(role, targets, tune)
        best_indexes = estimates.argsort(kind="stable")[:FITTED_CANDIDATE_COUNT]
        fit_costs, fits = zip(*map(search.fit_target, targets[best_indexes]), strict=True)
        totals = costs[best_indexes] + fit_costs + self._rate_phrases(role, np.array(fits), tune)
        return Phrase(self._rhythms[line_index], fits[totals.argmin()])

    def _list_candidates(self, role: PhraseRole, tune: Tune) -> Candidates:
        rhythm = self._rhythms[self._list_line_indexes(role)[0]]
        candidates = stretch_figures(
            self._get_figures(role),
            len(rhythm.onset_beats),
            self._center_pitches[role],
            self._stream,
            self._context,
        )
        if self._developments[role] is Development.NEW:
            return candidates
        sequences = list_sequences(tune[PhraseRole.OPENING].map_pitches(rhythm), self._context)
        return Candidates(
            np.vstack((candidates.pitches, sequences)),
            np.append(candidates.costs, [SEQUENCE_COST] * len(sequences)),
        )

    def _get_figures(self, role: PhraseRole) -> tuple[str, ...]:
        figures = load_figures()
        if role is PhraseRole.CADENCE:
            return figures.cadences if self._section.ends_on_tonic else figures.half_cadences
        if role is PhraseRole.ANSWER:
            return figures.answers
        if self._has_leap(role):
            return figures.hooks
        is_statement = self._section.theme is Theme.VERSE and role is PhraseRole.OPENING
        return figures.statements if is_statement else figures.departures

    def _has_leap(self, role: PhraseRole) -> bool:
        is_hook = self._section.theme is Theme.CHORUS and role is PhraseRole.OPENING
        return is_hook and self._context.style.mood.has_hook_leap

    def _rate_phrases(self, role: PhraseRole, pitches: PitchRows, tune: Tune) -> Costs:
        """Rate pitches on their own line, and on the words and chords of one that repeats them."""
        line_index, *repeat_indexes = self._list_line_indexes(role)
        syllables = self._lines[line_index]
        costs = self._rate_shapes(role, pitches, line_index)
        costs += phrase_costs.compute_register_costs(pitches, syllables, self._center_pitches[role])
        if tune:
            previous = tune[self._roles[self._roles.index(role) - 1]]
            costs += phrase_costs.compute_continuity_costs(pitches, previous.pitches[-1])
        for index in repeat_indexes[:1]:
            repeats = pitches[:, align_onsets(self._rhythms[line_index], self._rhythms[index])]
            costs += REPEAT_FIT_WEIGHT * self._searches[index].estimate_costs(repeats)
            costs += REPEAT_SHAPE_WEIGHT * self._rate_shapes(role, repeats, index)
        return costs

    def _rate_shapes(self, role: PhraseRole, pitches: PitchRows, line_index: int) -> Costs:
        costs = phrase_costs.compute_shape_costs(pitches, self._context.style.skip_share)
        costs += phrase_costs.compute_accent_costs(pitches, self._lines[line_index])
        if self._has_leap(role):
            costs += phrase_costs.compute_hook_costs(pitches, self._lines[line_index])
        return costs
