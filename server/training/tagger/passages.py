"""Training passages: sentences, fragments and lists, joined as people type them on phones."""

import random
from collections.abc import Sequence

from keepsong.engine.lyrics.writing.parsing.tagging.labels import Boundary, Tag
from keepsong.engine.lyrics.writing.parsing.vocabulary import CONTENT_WORDS, GIVEN_NAMES
from training.tagger.corpora import Corpora, Sentence
from training.tagger.treebank import COMMA, Word

CONJUNCTION = Word("and", Tag.CONJUNCTION)
PERSONAL_SUBJECTS = frozenset({"I", "we", "he", "she", "they"})
VOCATIVE_LISTS = (
    sorted(CONTENT_WORDS["endearments"] | CONTENT_WORDS["family_titles"]),
    sorted(map(str.capitalize, GIVEN_NAMES)),
)
NOUN_OPENINGS = ("", "", "she loves", "he loves", "loves", "he loved", "I wish you", "we had")
MAX_PASSAGE_SENTENCE_COUNT = 4
MAX_LIST_LENGTH = 4
NOUN_LIST_RATE = 0.03
RELATIVE_PHRASE_RATE = 0.025
VERB_LIST_RATE = 0.04
CONJUNCTION_RATE = 0.5
VOCATIVE_RATE = 0.03
SUBJECT_OMISSION_RATE = 0.15
COMMA_OMISSION_RATE = 0.7
COMMA_SPLICE_RATE = 0.8
LOWERCASE_RATE = 0.4


def draw_passage(corpora: Corpora, stream: random.Random) -> Sentence:
    passage: Sentence = []
    for _ in range(stream.randint(1, MAX_PASSAGE_SENTENCE_COUNT)):
        first, *rest = omit_subject(draw_sentence(corpora, stream), stream)
        if passage and stream.random() < COMMA_SPLICE_RATE:
            passage.append(COMMA)
        passage.extend([first._replace(boundary=Boundary.STOP), *rest])
        if stream.random() < VOCATIVE_RATE:
            passage.extend([COMMA, Word(stream.choice(stream.choice(VOCATIVE_LISTS)), Tag.NOUN)])
    if stream.random() < LOWERCASE_RATE:
        passage = list(map(lowercase_word, passage))
    return omit_commas(passage) if stream.random() < COMMA_OMISSION_RATE else passage


def draw_sentence(corpora: Corpora, stream: random.Random) -> Sentence:
    opening = map(Word, stream.choice(NOUN_OPENINGS).split())
    if stream.random() < NOUN_LIST_RATE:
        return [*opening, *draw_list(corpora.story_nouns, stream)]
    if stream.random() < RELATIVE_PHRASE_RATE:
        return [*opening, *stream.choice(corpora.relative_phrases)]
    if stream.random() < VERB_LIST_RATE:
        subject = Word(stream.choice(("he", "she")), Tag.SUBJECT)
        verbs = stream.choice((corpora.story_habits, corpora.story_events))
        return [subject, *draw_list(verbs, stream)]
    sources, weights = zip(*corpora.list_weighted_sources(), strict=True)
    sentence: Sentence = stream.choice(stream.choices(sources, weights)[0])
    return sentence


def draw_list(phrases: Sequence[Sentence], stream: random.Random) -> Sentence:
    first, *middle, last = stream.sample(phrases, stream.randint(2, MAX_LIST_LENGTH))
    last_separator = CONJUNCTION if stream.random() < CONJUNCTION_RATE else COMMA
    return [*first, *(word for item in middle for word in (COMMA, *item)), last_separator, *last]


def lowercase_word(word: Word) -> Word:
    return word if word.text == "I" else word._replace(text=word.text.lower())


def omit_subject(words: Sentence, stream: random.Random) -> Sentence:
    has_subject = len(words) > 1 and words[0].text in PERSONAL_SUBJECTS
    is_omissible = has_subject and words[1].text[0].isalpha()
    return words[1:] if is_omissible and stream.random() < SUBJECT_OMISSION_RATE else words


def omit_commas(words: Sentence) -> Sentence:
    return [
        word._replace(boundary=max(word.boundary, Boundary.COMMA)) if previous.text == "," else word
        for previous, word in zip([Word(""), *words], words, strict=False)
        if word.text != ","
    ]
