"""Beat examples: one for each genre and era, rendered once into the media directory."""

import hashlib
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from keepsong.context import Context, WorkerContext
from keepsong.engine.composition.composer import compose_beat_example
from keepsong.engine.options import Era, Genre
from keepsong.previews.schemas import BeatExample, BeatStyle

BEAT_STYLES = tuple(BeatStyle(genre=genre, era=era) for era in Era for genre in Genre)
# Keeps one run of render_missing_beats shorter than its interval.
BEATS_PER_RUN = 12


class BeatMetadata(NamedTuple):
    id: str  # Contains a digest of the score, so a changed arrangement is never served from cache.
    duration_seconds: float


@cache
def get_beat_metadata(style: BeatStyle) -> BeatMetadata:
    score = compose_beat_example(style.genre, style.era)
    digest = hashlib.sha256(repr(score).encode()).hexdigest()[:8]
    return BeatMetadata(f"{style.genre}-{style.era}-{digest}", score.duration_seconds)


def get_beat_path(context: Context, style: BeatStyle) -> Path:
    return context.storage.beats_directory / f"{get_beat_metadata(style).id}.m4a"


def serialize_beat(context: Context, style: BeatStyle) -> BeatExample:
    metadata = get_beat_metadata(style)
    return BeatExample(
        id=metadata.id,
        genre=style.genre,
        era=style.era,
        audio_url=f"{context.settings.public_url}/beats/{style.genre}/{style.era}/audio",
        duration_sec=round(metadata.duration_seconds),
    )


def render_beat(context: WorkerContext, style: BeatStyle) -> str:
    """Render the example unless it exists, and return its file name."""
    path = get_beat_path(context, style)
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=path.parent) as temporary_directory:
            temporary_path = Path(temporary_directory, path.name)
            context.generator.render_beat_example(style.genre, style.era, temporary_path)
            temporary_path.replace(path)
    return path.name


def render_missing_beats(context: WorkerContext) -> None:
    missing_styles = [style for style in BEAT_STYLES if not get_beat_path(context, style).exists()]
    for style in missing_styles[:BEATS_PER_RUN]:
        render_beat(context, style)
