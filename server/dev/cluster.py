"""A whole server in child processes, with a Redis of its own, for fault tests and benchmarks."""

import subprocess
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx2
from pydantic import SecretStr
from sqlmodel import text

from dev.environment import create_temporary_settings
from dev.processes import (
    build_api_command,
    build_scheduler_command,
    build_worker_command,
    find_free_port,
    kill_process_group,
    run_process,
)
from dev.services import create_fake_services
from keepsong.context import create_context
from keepsong.jobs import QueueName
from keepsong.settings import Settings
from keepsong.songs.recovery import fetch_versions_in_flight

POLL_INTERVAL_SECONDS = 0.05
REQUEST_TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object], timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition} is false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


class Cluster:
    """Starts, kills and restarts named processes. package contains the api and worker entries."""

    def __init__(self, package: str, settings: Settings, exit_stack: ExitStack) -> None:
        redis_port, api_port = find_free_port(), find_free_port()
        redis_url = SecretStr(f"redis://127.0.0.1:{redis_port}")
        self.settings = settings.model_copy(update={"redis_url": redis_url})
        self.context = create_context(self.settings, create_fake_services())
        self.url = f"http://127.0.0.1:{api_port}"
        self.client = httpx2.Client(
            base_url=self.url,
            timeout=REQUEST_TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_keepalive_connections=0),
        )
        worker_module = f"{package}.worker"
        self.commands = {
            "redis": [
                "redis-server",
                "--bind",
                "127.0.0.1",
                "--port",
                str(redis_port),
                "--save",
                "",
            ],
            "api": build_api_command(f"{package}.api", api_port),
            "songs_1": build_worker_command(worker_module, [QueueName.SONGS], 1),
            "songs_2": build_worker_command(worker_module, [QueueName.SONGS], 1),
            "previews": build_worker_command(worker_module, [QueueName.PREVIEWS], 1),
            "maintenance": build_worker_command(worker_module, [QueueName.MAINTENANCE], 2),
            "scheduler": build_scheduler_command(worker_module),
        }
        self._processes: dict[str, subprocess.Popen[bytes]] = {}
        self._exit_stack = exit_stack
        exit_stack.callback(self.context.database.dispose)

    def get_log_path(self, name: str) -> Path:
        return self.settings.media_directory.with_name(f"{name}.log")

    def start_processes(self, *names: str, command_prefix: Sequence[str] = ()) -> None:
        for name in names:
            with self.get_log_path(name).open("ab") as log_file:
                command = [*command_prefix, *self.commands[name]]
                process = run_process(command, self.settings, log_file)
                self._processes[name] = self._exit_stack.enter_context(process)

    def kill_processes(self, *names: str) -> None:
        for name in names:
            kill_process_group(self._processes[name])

    def restart_processes(self, *names: str) -> None:
        self.kill_processes(*names)
        self.start_processes(*names)
        wait_until(self.is_serving)

    def is_serving(self, url: str = "/health") -> bool:
        try:
            return self.client.get(url).is_success
        except httpx2.TransportError:
            return False

    def wait_until_idle(self, timeout_seconds: float = 120) -> None:
        """Wait until no version is in flight and no unfinished output remains."""
        wait_until(lambda: not fetch_versions_in_flight(self.context), timeout_seconds)
        wait_until(lambda: not any(self.context.storage.staging_directory.glob("*")))

    def drop_database_connections(self) -> None:
        with self.context.database.connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND usename = current_user"
                    " AND pid <> pg_backend_pid()"
                )
            )

    @contextmanager
    def make_media_unwritable(self) -> Iterator[None]:
        """Put a file in the directory's place, because permissions do not restrict root."""
        directory = self.settings.media_directory
        moved_directory = directory.rename(directory.with_suffix(".moved"))
        directory.touch()
        try:
            yield
        finally:
            directory.unlink()
            moved_directory.rename(directory)


@contextmanager
def create_cluster(package: str, **setting_overrides: object) -> Iterator[Cluster]:
    with create_temporary_settings() as settings, ExitStack() as exit_stack:
        settings.media_directory.mkdir()
        yield Cluster(package, settings.model_copy(update=setting_overrides), exit_stack)
