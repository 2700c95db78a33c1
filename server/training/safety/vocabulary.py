"""Selection of the words that the classifier knows. It reads any other word as a given name."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import replace

from keepsong.engine.safety.names import NAME_TOKEN
from training.safety.corpora import Corpora
from training.safety.lexicon import Lexicon, Word, find_lemma, list_inflections
from training.safety.wordnet import WordNet

NAME_SUPERSENSES = ("", "15", "18")  # No sense, places and people.
MAX_NAME_COUNT = 3
MAX_CLUSTERED_WORD_COUNT = 150  # A more frequent word has enough examples of its own.
NUMBERS = tuple(map(str, [*range(101), *range(1900, 2051)]))


def build_vocabulary(
    corpora: Corpora, wordnet: WordNet, clusters: Mapping[str, tuple[str, ...]]
) -> list[Word]:
    """Return the words in index order, starting with PADDING_INDEX and UNKNOWN_INDEX."""
    examples = [*corpora.abusive, *corpora.innocent]
    counts = Counter(token for example in examples for token in example.tokens)
    lexicon = Lexicon()
    texts = {*counts, *clusters, *lexicon.classes, *NUMBERS}
    texts.update(*(list_inflections(find_lemma(text)) for text in texts))
    words = [Word("<padding>", "<padding>")]
    words.append(replace(lexicon.describe_word(NAME_TOKEN, count=0), text="<unknown>"))
    for text in sorted(texts):
        word = lexicon.describe_word(text, counts[text])
        supersense = wordnet.find_supersense(word.lemma)
        if not is_probable_name(word, supersense):
            words.append(add_clusters(word, supersense, clusters.get(word.lemma, ())))
    return words


def is_probable_name(word: Word, supersense: str) -> bool:
    if word.classes or word.tags or not word.text.isalpha():
        return False
    return word.count <= MAX_NAME_COUNT and supersense in NAME_SUPERSENSES


def add_clusters(word: Word, supersense: str, clusters: tuple[str, ...]) -> Word:
    if word.lemma == NAME_TOKEN or word.count > MAX_CLUSTERED_WORD_COUNT:
        return word
    if supersense and not word.classes:
        clusters = (f"supersense:{supersense}", *clusters)
    return replace(word, clusters=clusters)
