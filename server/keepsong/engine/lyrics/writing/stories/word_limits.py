"""How many words of each story are parsed."""

from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.tokenizer import MAX_WORD_COUNT

SINGABLE_WORD_COUNT = 170  # More words of the stories than the longest song has room for.
MIN_WORD_LIMIT = 30


def list_word_limits(texts: Sequence[str]) -> list[int]:
    """Return the word count after which no further sentence of each text is parsed.

    The first is a narrative, whose ending matters. The other two share what it leaves.
    """
    first_count, second_count, third_count = (len(text.split()) for text in texts)
    shared_limit = max(SINGABLE_WORD_COUNT - first_count, 2 * MIN_WORD_LIMIT)
    second_limit = max(shared_limit // 2, shared_limit - third_count)
    third_limit = max(shared_limit // 2, shared_limit - second_count)
    return [MAX_WORD_COUNT, second_limit, third_limit]
