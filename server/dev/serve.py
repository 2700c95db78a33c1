"""Runs the API, the workers and the scheduler until one exits or a signal arrives."""

import argparse
import os
import signal
import sys
from contextlib import ExitStack

from dev.environment import create_temporary_settings
from dev.processes import (
    build_api_command,
    build_scheduler_command,
    build_worker_command,
    run_process,
)
from dev.settings import DevSettings
from keepsong.jobs import QueueName
from keepsong.settings import Settings

AUXILIARY_QUEUES = (QueueName.PREVIEWS, QueueName.MAINTENANCE)
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
# A paused version occupies a worker process, and parallel tests pause up to three each.
SCRIPTED_CONCURRENCY = 12


def exit_on_signal(*_: object) -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)  # A second signal must not abort the clean-up.
    sys.exit(0)


def run_commands(commands: list[list[str]], settings: Settings) -> None:
    with ExitStack() as processes:
        for command in commands:
            processes.enter_context(run_process(command, settings))
        process_id, _ = os.wait()
    sys.exit(f"Server process with process_id={process_id} exited")


def serve_development(port: int) -> None:
    commands = [
        [*build_api_command("dev.api", port), "--reload", "--reload-dir=keepsong"],
        build_worker_command("dev.worker", [QueueName.SONGS], concurrency=1),
        build_worker_command("dev.worker", AUXILIARY_QUEUES, concurrency=3),
        build_scheduler_command("dev.worker"),
    ]
    run_commands(commands, DevSettings())


def serve_tests(port: int) -> None:
    commands = [
        build_api_command("dev.scripted.api", port),
        build_worker_command("dev.scripted.worker", [QueueName.SONGS], SCRIPTED_CONCURRENCY),
        build_worker_command("dev.scripted.worker", AUXILIARY_QUEUES, concurrency=3),
    ]
    with create_temporary_settings() as settings:
        public_url = f"http://localhost:{port}"
        run_commands(commands, settings.model_copy(update={"public_url": public_url}))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--test", action="store_true", help="use a temporary database and accept generation scripts"
    )
    arguments = parser.parse_args()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    if arguments.test:
        serve_tests(arguments.port)
    else:
        serve_development(arguments.port)


if __name__ == "__main__":
    main()
