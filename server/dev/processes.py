"""Starts and stops the server's processes."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from dev.environment import convert_to_environment
from keepsong.jobs import QueueName
from keepsong.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        port: int = server_socket.getsockname()[1]
        return port


def build_api_command(module_name: str, port: int) -> list[str]:
    return [
        sys.executable,
        "-m",
        "uvicorn",
        f"{module_name}:api",
        f"--port={port}",
        "--no-access-log",
    ]


def build_celery_command(module_name: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--quiet", f"--app={module_name}:celery", *arguments]


def build_worker_command(
    module_name: str, queue_names: Sequence[QueueName], concurrency: int
) -> list[str]:
    return build_celery_command(
        module_name,
        "worker",
        f"--queues={','.join(queue_names)}",
        f"--concurrency={concurrency}",
        f"--hostname={queue_names[0]}@%h",
        "--without-mingle",
        "--without-gossip",
    )


def build_scheduler_command(module_name: str) -> list[str]:
    return build_celery_command(module_name, "beat", "--scheduler=celery.beat.Scheduler")


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    command: Sequence[str], settings: Settings, log_file: IO[bytes] | int | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run command in a process group of its own, and kill the group when the block ends."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=os.environ | convert_to_environment(settings),
        stdin=subprocess.DEVNULL,
        stdout=log_file,
        stderr=log_file,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process_group(process)
