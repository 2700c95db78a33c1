"""Surrounds the sung sections with instrumental passages, and shapes the song's energy."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from keepsong.engine.composition.form.model import Passage, SectionPlan
from keepsong.engine.composition.style.resolver import Style
from keepsong.engine.composition.style.schema import Texture, Theme
from keepsong.engine.lyrics.model import SectionKind
from keepsong.engine.options import Tempo

ENDING_BAR_COUNT = 2
MIN_REQUESTED_SOLO_BAR_COUNT = 2
FULL_SOLO_BAR_COUNT = 8
BLUES_BAR_COUNT = 12
TEXTURES = {
    Theme.VERSE: Texture.VERSE,
    Theme.PRE_CHORUS: Texture.VERSE,
    Theme.CHORUS: Texture.CHORUS,
    Theme.BRIDGE: Texture.BRIDGE,
}


@dataclass(frozen=True)
class PassageLengths:
    """Bar counts; 0 omits the passage."""

    intro: int
    build: int
    interlude: int
    solo: int
    outro: int


def assign_textures(sections: Sequence[SectionPlan], style: Style) -> list[SectionPlan]:
    """Start softly, and make the last of several choruses the finale."""
    textures = [TEXTURES[section.theme] for section in sections]
    for index, section in enumerate(sections):
        is_opening_verse = index == 0 and section.theme is Theme.VERSE
        if is_opening_verse or section.kind in (SectionKind.INTRO, SectionKind.OUTRO):
            textures[index] = Texture.SOFT
    chorus_indexes = [index for index, texture in enumerate(textures) if texture is Texture.CHORUS]
    if len(chorus_indexes) > 1:
        textures[chorus_indexes[-1]] = Texture.FINALE
    if style.mood.has_loud_ending and textures[-2:] == [Texture.FINALE, Texture.SOFT]:
        textures[-1] = Texture.CHORUS
    last_sung_index = max(index for index, section in enumerate(sections) if section.slots)
    return [
        replace(section, texture=textures[index], is_last_sung=index == last_sung_index)
        for index, section in enumerate(sections)
    ]


def insert_passages(
    sections: Sequence[SectionPlan], lengths: PassageLengths, style: Style
) -> list[SectionPlan]:
    """Return the whole form. A section without slots is a solo that the lyrics request."""
    solo_index = _find_solo_index(sections) if lengths.solo else None
    form = [_plan_intro(lengths.intro, style), sections[0]]
    for index, (previous, section) in enumerate(pairwise(sections), start=1):
        if not section.slots:
            form.append(_plan_solo(max(lengths.solo, MIN_REQUESTED_SOLO_BAR_COUNT), style))
            continue
        if index == solo_index:
            form.append(_plan_solo(lengths.solo, style))
        elif previous.texture is Texture.CHORUS and section.theme is Theme.VERSE:
            form.append(_plan_passage(Passage.HOOK, lengths.interlude, Texture.CHORUS))
        if section.texture is Texture.FINALE:
            form.append(_plan_passage(Passage.BREAK, 1, Texture.CHORUS))
        elif section.texture is Texture.CHORUS and previous.theme is Theme.VERSE:
            form.append(_plan_passage(Passage.BUILD, lengths.build))
        form.append(section)
    form += _plan_outro(lengths.outro, form[-1].texture)
    return [section for section in form if section.bar_count]


def apply_key_change(form: Sequence[SectionPlan], semitones: int) -> tuple[SectionPlan, ...]:
    """Transpose every section from the break before the finale onwards."""
    passages = [section.passage for section in form]
    break_index = passages.index(Passage.BREAK) if Passage.BREAK in passages else len(form)
    transposed = (replace(section, transposition=semitones) for section in form[break_index:])
    return (*form[:break_index], *transposed)


def _find_solo_index(sections: Sequence[SectionPlan]) -> int | None:
    """Return the index of the section after the solo: the bridge, or else the finale."""
    if not all(section.slots for section in sections):
        return None
    textures = [section.texture for section in sections]
    for texture in (Texture.BRIDGE, Texture.FINALE):
        if texture in textures[1:]:
            return textures.index(texture, 1)
    return len(sections) - 1


def _plan_intro(bar_count: int, style: Style) -> SectionPlan:
    is_soft = style.tempo_id is Tempo.SLOW or style.mood.has_soft_intro
    texture = Texture.SOFT if is_soft else Texture.VERSE
    return _plan_passage(Passage.HOOK, bar_count, texture, SectionKind.INTRO)


def _plan_solo(bar_count: int, style: Style) -> SectionPlan:
    if style.genre.has_twelve_bar_form and bar_count >= FULL_SOLO_BAR_COUNT:
        bar_count = BLUES_BAR_COUNT
    return _plan_passage(Passage.SOLO, bar_count, Texture.CHORUS)


def _plan_outro(hook_bar_count: int, previous_texture: Texture) -> list[SectionPlan]:
    texture = Texture.CHORUS if previous_texture is Texture.FINALE else previous_texture
    return [
        _plan_passage(Passage.HOOK, hook_bar_count, texture, SectionKind.OUTRO),
        _plan_passage(Passage.ENDING, ENDING_BAR_COUNT, texture, SectionKind.OUTRO),
    ]


def _plan_passage(
    passage: Passage,
    bar_count: int,
    texture: Texture = Texture.VERSE,
    kind: SectionKind = SectionKind.INSTRUMENTAL,
) -> SectionPlan:
    return SectionPlan(kind, Theme.CHORUS, bar_count, texture, passage=passage)
