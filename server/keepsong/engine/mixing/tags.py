"""Metadata tags of an m4a file. This module loads no audio library."""

# mypy: allow-untyped-calls

from pathlib import Path
from typing import BinaryIO

from mutagen.mp4 import MP4, MP4Cover

ARTIST = "Keepsong"


def write_tags(
    m4a_file: Path | BinaryIO, title: str, lyrics: str | None, cover_jpeg: bytes | None = None
) -> None:
    """Replace the tags of m4a_file in place. The audio and its faststart layout are unchanged."""
    container = MP4(m4a_file)
    container.clear()
    container.update({"\xa9nam": title, "\xa9ART": ARTIST})
    if lyrics:
        container["\xa9lyr"] = lyrics
    if cover_jpeg:
        container["covr"] = [MP4Cover(cover_jpeg, MP4Cover.FORMAT_JPEG)]
    if not isinstance(m4a_file, Path):
        m4a_file.seek(0)
    container.save(m4a_file)
