"""The bank phrases that suit one song."""

from collections.abc import Iterator, Sequence

from keepsong.engine.lyrics.writing.assembly.candidates import (
    Candidate,
    Slots,
    fill_slots,
    list_unfilled_candidates,
)
from keepsong.engine.lyrics.writing.assembly.length_costs import get_pairing_cost
from keepsong.engine.lyrics.writing.assembly.motif_slots import build_motif_slots
from keepsong.engine.lyrics.writing.assembly.song_context import SongContext
from keepsong.engine.lyrics.writing.assembly.stanza_tags import Tags
from keepsong.engine.lyrics.writing.bank.phrases import list_templates
from keepsong.engine.lyrics.writing.bank.rhyme_index import list_rhyming_templates
from keepsong.engine.lyrics.writing.prosody import RhymeQuality
from keepsong.engine.lyrics.writing.stories.motifs.model import Motif

RHYME_COSTS = {RhymeQuality.PERFECT: 0.0, RhymeQuality.NEAR: 1.4}

Motifs = tuple[Motif, ...]


class PhraseCatalog:
    def __init__(self, context: SongContext) -> None:
        self.context = context
        self.slots = {**context.request_slots, **context.motif_slots}
        self._is_past = "memorial" in context.tags
        self._candidates: dict[tuple[str, Tags, Motifs | None], list[Candidate]] = {}
        self._rhymes: dict[tuple[str, Tags, str], list[Candidate]] = {}

    def list_candidates(
        self, collection: str, tags: Tags = frozenset(), motifs: Motifs | None = None
    ) -> list[Candidate]:
        """Return the phrases for tags. Their slots take motifs, or else those of the whole song."""
        key = (collection, tags, motifs)
        if key not in self._candidates:
            motif_slots = self.context.motif_slots if motifs is None else build_motif_slots(motifs)
            slots = {**self.context.request_slots, **motif_slots}
            self._candidates[key] = [
                candidate
                for template, specificity in self._list_templates(collection, tags)
                for candidate in self._expand_template(template, specificity, slots)
            ]
        return self._candidates[key]

    def list_section_phrases(self, name: str, tags: Tags = frozenset()) -> list[Candidate]:
        """Return the phrases of people/name or, for a free idea, of ideas/name."""
        return self.list_candidates(f"{self.context.directory}/{name}", tags)

    def list_unfilled_candidates(self, collection: str) -> list[Candidate]:
        return [
            candidate
            for template, specificity in self._list_templates(collection)
            for candidate in list_unfilled_candidates(template, specificity, self._is_past)
        ]

    def _list_templates(
        self, collection: str, tags: Tags = frozenset()
    ) -> Iterator[tuple[str, int]]:
        return list_templates(self.context.resolve_collection(collection), self.context.tags | tags)

    def list_rhymes(self, collection: str, tags: Tags, line: str) -> list[Candidate]:
        """Return the phrases whose end rhymes with line, costed by rhyme and length as well."""
        collection = self.context.resolve_collection(collection)
        key = (collection, tags, line)
        if key not in self._rhymes:
            all_tags = self.context.tags | tags
            matches = list_rhyming_templates(collection, all_tags, line, self._is_past)
            self._rhymes[key] = [
                candidate.add_cost(
                    get_pairing_cost(line, candidate.lines[-1]) + RHYME_COSTS[quality]
                )
                for template, specificity, quality in matches
                for candidate in list_unfilled_candidates(template, specificity, self._is_past)
            ]
        return self._rhymes[key]

    def _expand_template(
        self, template: str, specificity: int, slots: Slots
    ) -> Sequence[Candidate]:
        candidates = list_unfilled_candidates(template, specificity, self._is_past)
        if "<" not in template:
            return candidates
        return [filled for candidate in candidates for filled in fill_slots(candidate, slots)]
