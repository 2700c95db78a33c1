"""Independent, reproducible random streams."""

import random
import secrets

SEED_BITS = 31  # A seed fits a signed 32-bit database column.


def create_seed() -> int:
    return secrets.randbits(SEED_BITS)


def create_random_stream(seed: int, *stream_key: str | int) -> random.Random:
    """Return a generator that depends only on seed and stream_key, such as ("melody", 2)."""
    return random.Random("/".join(map(str, (seed, *stream_key))))
