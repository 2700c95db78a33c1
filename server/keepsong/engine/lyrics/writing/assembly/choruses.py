"""The chorus, and its changed words at the end of the song."""

from collections.abc import Iterable

from keepsong.engine.lyrics.writing.assembly.candidates import Candidate, Slots, list_slot_names
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.assembly.turns import write_turned_chorus
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import find_line_ending

NO_MOTIF_COST = 5.5
SECOND_MOTIF_COST = 1.2  # Without it, the few choruses with two motifs would always win.
# A thing tells less than an episode or a trait. The rare slots must win with few choruses.
SLOT_COSTS = {
    "prop": 1.2,
    "things": 2.3,
    "trademark": 0.6,
    "nickname": -4.5,
    "profession": -2.5,
    "saying": -2.0,
}
# Scales the specificity bonus, so that a chorus for the mood or the relationship usually wins.
TEMPLATE_COST_WEIGHTS = {"people/choruses": 2.2}
REPEATED_RHYME_COST = 20.0


def write_choruses(catalog: PhraseCatalog, picker: PhrasePicker) -> tuple[Lines, Lines]:
    """Return the chorus and the last chorus, which share a tune."""
    hook_choruses = catalog.list_unfilled_candidates(f"{catalog.context.directory}/hook_choruses")
    chorus = pick_chorus(hook_choruses, catalog, picker)
    has_hook = any(chorus.template == item.template for item in hook_choruses)
    turned_chorus = write_turned_chorus(chorus, catalog, picker) if has_hook else None
    return chorus.lines, turned_chorus or chorus.lines


def pick_chorus(
    hook_choruses: Iterable[Candidate], catalog: PhraseCatalog, picker: PhrasePicker
) -> Candidate:
    context = catalog.context
    collection = context.resolve_collection(f"{context.directory}/choruses")
    weight = TEMPLATE_COST_WEIGHTS.get(collection, 1.0)
    choruses = (
        chorus._replace(cost=weight * chorus.cost + get_motif_cost(chorus, context.motif_slots))
        for chorus in [*catalog.list_unfilled_candidates(collection), *hook_choruses]
    )
    return picker.pick_filled_candidate(choruses, catalog.slots)


def get_motif_cost(chorus: Candidate, motif_slots: Slots) -> float:
    names = motif_slots.keys() & list_slot_names(chorus.template)
    if not names:
        return NO_MOTIF_COST
    return sum(SLOT_COSTS.get(name, 0) for name in names) + SECOND_MOTIF_COST * (len(names) - 1)


def write_chorus_tag(
    chorus_lines: Iterable[str], catalog: PhraseCatalog, picker: PhrasePicker
) -> Lines:
    """Return a couplet to follow chorus_lines, preferably with none of their last words."""
    endings = set(map(find_line_ending, chorus_lines))
    tags = catalog.list_section_phrases("chorus_tags")
    return picker.pick_lines(
        [
            tag.add_cost(REPEATED_RHYME_COST * len(endings & set(map(find_line_ending, tag.lines))))
            for tag in tags
        ]
    )
