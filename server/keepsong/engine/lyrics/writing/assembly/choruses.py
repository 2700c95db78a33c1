"""The chorus, and its changed words at the end of the song."""

from keepsong.engine.lyrics.writing.assembly.candidates import (
    UNEVEN_PAIR_COST,
    Candidate,
    get_fit_cost,
)
from keepsong.engine.lyrics.writing.assembly.catalog import PhraseCatalog
from keepsong.engine.lyrics.writing.assembly.picker import PhrasePicker
from keepsong.engine.lyrics.writing.bank.phrases import Lines
from keepsong.engine.lyrics.writing.prosody import have_similar_length

MOTIF_CHORUS_BONUS = 3.5
GOAL_BONUS = 1.5  # The last chorus follows the wish, so it prefers to toast what is wished for.


def write_choruses(catalog: PhraseCatalog, picker: PhrasePicker) -> tuple[Lines, Lines]:
    """Return the chorus and the last chorus, which differ at most in their slots."""
    motif_slots = [f"<{name}>" for name in catalog.context.motif_slots]
    chorus = picker.pick_candidate(
        item.add_cost(-MOTIF_CHORUS_BONUS * any(slot in item.template for slot in motif_slots))
        for item in catalog.list_candidates(f"{catalog.context.directory}/choruses")
    )
    last_chorus = min(list_variants(chorus, catalog), key=lambda item: item.cost, default=chorus)
    picker.record_facts(last_chorus.facts - chorus.facts)
    return chorus.lines, last_chorus.lines


def list_variants(chorus: Candidate, catalog: PhraseCatalog) -> list[Candidate]:
    """Return the wordings of chorus that have a new motif or refrain and still fit its tune."""
    slots = {**catalog.context.request_slots, **catalog.context.motif_slots}
    goals = [goal._replace(cost=goal.cost - GOAL_BONUS) for goal in slots.get("wished", ())]
    slots["toast"] = [*goals, *slots["toast"]]
    slots["refrain"] = slots.get("last_refrain", ())
    told_details = [item for item in slots["detail"] if item.facts & chorus.facts]
    for name in ("toast", "detail"):
        slots[name] = [filler for filler in slots[name] if filler not in told_details]
    return [
        variant
        for variant in catalog.expand_template(chorus.template, 0, slots)
        if get_fit_cost(variant.lines) < UNEVEN_PAIR_COST
        and all(map(have_similar_length, variant.lines, chorus.lines))
    ]
