"""Independent, reproducible random streams."""

import random


def create_random_stream(seed: int, *stream_key: str | int) -> random.Random:
    """Return a generator that depends only on seed and stream_key, such as ("melody", 2)."""
    return random.Random("/".join(map(str, (seed, *stream_key))))
