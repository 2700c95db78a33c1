"""The job that turns a queued version into audio."""

import shutil
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

import structlog
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.exc import OperationalError

from keepsong.context import Context, WorkerContext
from keepsong.database import open_transaction
from keepsong.engine.composition.limits import MAX_DURATION_SECONDS, MIN_DURATION_SECONDS
from keepsong.engine.errors import RequestRefusedError
from keepsong.engine.options import LyricsMode
from keepsong.engine.request import SongRequest
from keepsong.songs.files import write_timings
from keepsong.songs.models import Song, SongVersion, VersionStatus
from keepsong.songs.transitions import (
    Attempt,
    StaleAttemptError,
    advance_version,
    claim_version,
    complete_version,
    fail_version,
    get_current_attempt,
    lock_attempt,
    renew_lease,
)

RENEWALS_PER_LEASE = 3
# The version's progress at the start and end of each stage.
LYRICS_START_PROGRESS, RENDER_START_PROGRESS, RENDER_END_PROGRESS = 0.03, 0.1, 0.99

logger = structlog.get_logger()


def generate_version(context: WorkerContext, version_id: str) -> None:
    structlog.contextvars.bind_contextvars(version_id=version_id)
    with open_transaction(context.database) as session:
        version = claim_version(context, session, UUID(version_id))
    if version is None:
        return
    attempt = get_current_attempt(version)
    output_directory = context.storage.get_attempt_directory(attempt.version_id, attempt.number)
    try:
        with maintain_lease(context, attempt):
            render_or_fail(context, version, output_directory)
    except StaleAttemptError:
        logger.info("attempt_superseded", attempt_number=attempt.number)
    finally:
        # recover_versions removes whatever this call cannot.
        shutil.rmtree(output_directory, ignore_errors=True)


def render_or_fail(context: WorkerContext, version: SongVersion, output_directory: Path) -> None:
    try:
        render_version(context, version, output_directory)
    except (StaleAttemptError, OperationalError):
        # After a database outage the lease expires and another attempt starts.
        raise
    except Exception as error:
        logger.exception("generation_failed")
        with open_transaction(context.database) as session:
            fail_version(context, session, get_current_attempt(version), get_error_code(error))


def get_error_code(error: Exception) -> str:
    if isinstance(error, RequestRefusedError):
        return error.code
    return "timeout" if isinstance(error, SoftTimeLimitExceeded) else "generation_failed"


def load_request(context: Context, version: SongVersion) -> SongRequest:
    with open_transaction(context.database) as session:
        return session.get_one(Song, version.song_id).build_request(version.approved_lyrics)


def load_parsed_lyrics(context: Context, version: SongVersion) -> str | None:
    """Return the parsed form of the same verbatim lyrics from another version, if any.

    Parsing omits a row that repeats the song's title, which may have changed since.
    """
    with open_transaction(context.database) as session:
        versions = session.get_one(Song, version.song_id).versions
        texts = (
            other.lyrics for other in versions if other.approved_lyrics == version.approved_lyrics
        )
        return next(filter(None, texts), None)


def write_lyrics(context: WorkerContext, version: SongVersion, request: SongRequest) -> str:
    attempt = get_current_attempt(version)
    if request.lyrics_mode is LyricsMode.GENERATED:
        with open_transaction(context.database) as session:
            status = VersionStatus.WRITING_LYRICS
            advance_version(context, session, attempt, status, LYRICS_START_PROGRESS)
    parsed_lyrics = load_parsed_lyrics(context, version) if request.verbatim_lyrics else None
    lyrics = parsed_lyrics or context.generator.write_lyrics(request, version.seed)
    with open_transaction(context.database) as session:
        status = VersionStatus.GENERATING
        locked_version = advance_version(context, session, attempt, status, RENDER_START_PROGRESS)
        locked_version.lyrics = lyrics
    return lyrics


def check_duration(duration_seconds: float) -> None:
    if not MIN_DURATION_SECONDS <= round(duration_seconds) <= MAX_DURATION_SECONDS:
        raise ValueError(f"duration_seconds={duration_seconds} is outside the accepted range")


def render_version(context: WorkerContext, version: SongVersion, output_directory: Path) -> None:
    attempt = get_current_attempt(version)

    def report_progress(fraction: float) -> None:
        progress = RENDER_START_PROGRESS + fraction * (RENDER_END_PROGRESS - RENDER_START_PROGRESS)
        with open_transaction(context.database) as session:
            advance_version(context, session, attempt, VersionStatus.GENERATING, progress)

    request = load_request(context, version)
    lyrics = write_lyrics(context, version, request)
    output_directory.mkdir(parents=True)
    rendered_song = context.generator.render_song(
        request, lyrics, version.seed, output_directory, report_progress
    )
    check_duration(rendered_song.duration_seconds)
    write_timings(output_directory, rendered_song.timings)
    with open_transaction(context.database) as session:
        complete_version(context, session, attempt, rendered_song.duration_seconds)
    logger.info("version_ready", attempt_number=attempt.number)


@contextmanager
def maintain_lease(context: Context, attempt: Attempt) -> Iterator[None]:
    """Renew the attempt's lease on a background thread while the block runs."""
    stop_event = threading.Event()

    def renew_periodically() -> None:
        while not stop_event.wait(context.settings.lease_seconds / RENEWALS_PER_LEASE):
            try:
                with open_transaction(context.database) as session:
                    renew_lease(context, lock_attempt(session, attempt))
            except StaleAttemptError:
                return
            except OperationalError:
                logger.warning("lease_renewal_failed", version_id=str(attempt.version_id))

    thread = threading.Thread(target=renew_periodically, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
