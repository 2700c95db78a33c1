"""Selection of the words that the classifier knows."""

from collections import Counter

from training.safety.corpora import Corpora
from training.safety.lexicon import Lexicon, Word, find_lemma, list_inflections

MIN_PUBLIC_WORD_COUNT = 12


def build_vocabulary(corpora: Corpora) -> list[Word]:
    """Return the words in index order, starting with PADDING_INDEX and UNKNOWN_INDEX."""
    counts, generated_counts, public_counts = (
        Counter(token for example in examples for token in example.tokens)
        for examples in (
            [*corpora.abusive, *corpora.innocent],
            [*corpora.templates, *corpora.lyric_lines],
            [*corpora.hate_speech, *corpora.sentences],
        )
    )
    lexicon = Lexicon()
    texts = {form for text in counts for form in list_inflections(find_lemma(text))}
    texts.update(counts, generated_counts, lexicon.classes)
    texts.update(text for text, count in public_counts.items() if count >= MIN_PUBLIC_WORD_COUNT)
    words = [lexicon.describe_word(text, counts[text]) for text in sorted(texts)]
    return [Word("<padding>", "<padding>"), Word("<unknown>", "<unknown>"), *words]
