"""The layout of the media directory."""

import contextlib
import os
import shutil
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import structlog

from keepsong.errors import NotFoundError

logger = structlog.get_logger()


@dataclass(frozen=True)
class MediaStorage:
    root_directory: Path

    @property
    def users_directory(self) -> Path:
        return self.root_directory / "users"

    @property
    def staging_directory(self) -> Path:
        """Holds unfinished output, on the same file system so that a move is atomic."""
        return self.root_directory / "staging"

    @property
    def beats_directory(self) -> Path:
        return self.root_directory / "beats"

    @property
    def previews_directory(self) -> Path:
        return self.root_directory / "previews"

    def get_user_directory(self, user_id: UUID) -> Path:
        return self.users_directory / str(user_id)

    def get_cover_directory(self, user_id: UUID, cover_id: UUID) -> Path:
        return self.get_user_directory(user_id) / "covers" / str(cover_id)

    def get_song_directory(self, user_id: UUID, song_id: UUID) -> Path:
        return self.get_user_directory(user_id) / "songs" / str(song_id)

    def get_attempt_directory(self, version_id: UUID, attempt_number: int) -> Path:
        return self.staging_directory / f"{version_id}.{attempt_number}"


@contextlib.contextmanager
def report_missing_file(path: Path) -> Iterator[None]:
    """Raise NotFoundError if reading path fails because a deletion has just removed it."""
    try:
        yield
    except (FileNotFoundError, RuntimeError) as error:  # Starlette raises RuntimeError.
        if path.exists():
            raise
        logger.warning("media_file_missing", path=str(path))
        raise NotFoundError("file") from error


def read_media_file(path: Path) -> bytes:
    with report_missing_file(path):
        return path.read_bytes()


def remove_directory(directory: Path) -> None:
    with contextlib.suppress(FileNotFoundError):
        shutil.rmtree(directory)


def sync_path(path: Path) -> None:
    """Flush a file, or a directory's entries, to disk."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def move_files(source_directory: Path, target_directory: Path) -> None:
    """Move and flush each file, so that a commit may refer to it.

    Nothing is deleted from target_directory: the caller may have lost its row lock to a later
    attempt, whose files are already there.
    """
    source_paths = list(source_directory.iterdir())
    target_directory.mkdir(parents=True, exist_ok=True)
    for path in source_paths:
        sync_path(path)
        path.replace(target_directory / path.name)
    sync_path(target_directory)
    sync_path(target_directory.parent)
