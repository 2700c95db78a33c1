"""Share work between the calling thread and a pool that may be busy."""

from collections.abc import Callable, Sequence
from concurrent.futures import Executor
from typing import TypeVar

Result = TypeVar("Result")


def share_tasks(tasks: Sequence[Callable[[], Result]], executor: Executor) -> list[Result]:
    """Return the results of tasks in order. The caller may be a thread of executor.

    The calling thread works from the first task, and idle threads of executor from the last.
    """
    # Queuing only after the first task lets work that starts with this call enter the queue first.
    results = [task() for task in tasks[:1]]
    queued = [(task, executor.submit(task)) for task in reversed(tasks[1:])]
    for task, future in reversed(queued):
        results.append(task() if future.cancel() else future.result())
    return results
