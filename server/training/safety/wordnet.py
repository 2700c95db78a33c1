"""The senses of words, read from the database files of WordNet."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path

FILE_SUFFIXES = {"n": "noun", "v": "verb", "a": "adj", "r": "adv"}
HYPERNYM_PATTERN = re.compile(r" @i? (\d{8}) ([nv])")
# The pointers for a similar word, a derived word, a pertainym, a topic and a usage.
RELATION_PATTERN = re.compile(r" (?:[&+\\]|;[cu]) (\d{8}) ([nvar])")
UNATTESTED_SENSE_WEIGHT = 0.3


@dataclass(frozen=True)
class Synset:
    supersense: str  # The number of a broad class, such as "18" for nouns that denote people.
    hypernym_ids: tuple[str, ...]
    related_ids: tuple[str, ...]
    gloss: str  # A definition, and then examples in double quotes.


@dataclass(frozen=True)
class WordNet:
    synsets: Mapping[str, Synset]
    sense_weights: Mapping[str, Mapping[str, float]]  # By lemma, then by synset ID.

    def find_supersense(self, lemma: str) -> str:
        """Return the supersense of the main sense of lemma, or "" if it has no sense."""
        weights = self.sense_weights.get(lemma)
        return self.synsets[max(weights, key=weights.__getitem__)].supersense if weights else ""

    def list_ancestors(self, synset_id: str) -> list[str]:
        """Return synset_id and its transitive hypernyms."""
        ancestor_ids = [synset_id]
        for ancestor_id in ancestor_ids:
            hypernym_ids = self.synsets[ancestor_id].hypernym_ids
            ancestor_ids += [id_ for id_ in hypernym_ids if id_ not in ancestor_ids]
        return ancestor_ids


def read_wordnet(directory: Path) -> WordNet:
    synsets = {}
    sense_weights: defaultdict[str, dict[str, float]] = defaultdict(dict)
    for part_of_speech, suffix in FILE_SUFFIXES.items():
        for offset, row in read_rows(directory / f"data.{suffix}"):
            synsets[offset + part_of_speech] = parse_synset(row)
        for lemma, row in read_rows(directory / f"index.{suffix}"):
            sense_weights[lemma].update(parse_sense_weights(row))
    return WordNet(synsets, dict(sense_weights))


def read_rows(path: Path) -> Iterator[list[str]]:
    """Yield the first field and the rest of each row, except the indented rows of the licence."""
    rows = path.read_text(encoding="utf-8").splitlines()
    return (row.split(maxsplit=1) for row in rows if not row.startswith(" "))


def parse_synset(row: str) -> Synset:
    fields, _, gloss = row.partition(" | ")
    return Synset(
        supersense=fields[:2],
        hypernym_ids=tuple(map("".join, HYPERNYM_PATTERN.findall(fields))),
        related_ids=tuple(map("".join, RELATION_PATTERN.findall(fields))),
        gloss=gloss,
    )


def parse_sense_weights(row: str) -> dict[str, float]:
    """Weight each sense by its rank. The row lists the most frequent sense first."""
    part_of_speech, sense_count, *fields = row.split()
    attested_count, *offsets = fields[-int(sense_count) - 1 :]
    weights = {}
    for rank, offset in enumerate(offsets, start=1):
        base_weight = 1 if rank <= int(attested_count) else UNATTESTED_SENSE_WEIGHT
        weights[offset + part_of_speech] = base_weight / rank
    return weights
