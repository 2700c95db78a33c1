"""The attributes through which words share weights: lemma, part of speech and class."""

import tomllib
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from lemminflect import getAllInflections, getAllInflectionsOOV, getAllLemmas

from keepsong.engine.safety.names import NAME_TOKEN
from training.safety import DATA_DIRECTORY


@dataclass(frozen=True)
class Word:
    text: str
    lemma: str
    tags: tuple[str, ...] = ()  # Every Penn Treebank tag that text can have.
    classes: tuple[str, ...] = ()
    superclasses: tuple[str, ...] = ()
    count: int = 0  # Occurrences in the abusive and innocent corpora.
    clusters: tuple[str, ...] = ()  # Computed groups of similar words, for a rare word.


class Lexicon:
    def __init__(self) -> None:
        document = tomllib.loads((DATA_DIRECTORY / "word_classes.toml").read_text(encoding="utf-8"))
        self.superclasses = {key: value.split() for key, value in document["superclasses"].items()}
        self.classes: defaultdict[str, set[str]] = defaultdict(set)
        for class_name, members in document["classes"].items():
            for member in members.split():
                for form in list_inflections(member) or guess_inflections(member):
                    self.classes[form].add(class_name)
        for class_name, members in document["uninflected_classes"].items():
            for member in members.split():
                self.classes[member].add(class_name)
        for name in [NAME_TOKEN, *document["given_names"].split()]:
            self.classes[name] = {"given_name"}
            self.classes[f"{name}s"] = {"given_name", "possessive"}

    def describe_word(self, text: str, count: int) -> Word:
        classes = self.classes.get(text, set())
        superclasses = tuple(
            name for name, members in self.superclasses.items() if classes.intersection(members)
        )
        if "given_name" in classes:
            return Word(text, NAME_TOKEN, (), tuple(sorted(classes)), superclasses)
        lemma, tags = find_lemma(text), list_tags(text)
        return Word(text, lemma, tags, tuple(sorted(classes)), superclasses, count)


@cache
def find_lemma(text: str) -> str:
    lemmas: list[str] = [forms[0] for forms in getAllLemmas(text).values()]
    return min(lemmas, key=len, default=text)


def list_tags(text: str) -> tuple[str, ...]:
    tags = {
        tag
        for part_of_speech, lemmas in getAllLemmas(text).items()
        for tag, forms in getAllInflections(lemmas[0], part_of_speech).items()
        if text in forms
    }
    return tuple(sorted(tags))


def list_inflections(lemma: str) -> set[str]:
    return {form for forms in getAllInflections(lemma).values() for form in forms if form.isalpha()}


def guess_inflections(text: str) -> set[str]:
    """Return the regular forms of a word that is not a lemma of the dictionary."""
    if getAllLemmas(text):
        return {text}
    return {text}.union(*getAllInflectionsOOV(text, "VERB").values())
