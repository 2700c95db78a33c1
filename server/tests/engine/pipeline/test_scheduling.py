from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Event

from keepsong.engine.scheduling import share_tasks

TIMEOUT_SECONDS = 10


def test_the_only_thread_of_a_pool_runs_every_task_itself():
    tasks = [partial(str, number) for number in range(3)]

    with ThreadPoolExecutor(1) as executor:
        results = executor.submit(share_tasks, tasks, executor).result(TIMEOUT_SECONDS)

    assert results == ["0", "1", "2"]


def test_an_idle_thread_runs_the_last_task_while_an_earlier_one_waits():
    event = Event()

    with ThreadPoolExecutor(1) as executor:
        results = share_tasks(
            [event.is_set, partial(event.wait, TIMEOUT_SECONDS), event.set], executor
        )

    assert results == [False, True, None]
