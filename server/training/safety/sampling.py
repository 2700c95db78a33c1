"""Sampling of training examples, with random changes that keep their labels."""

import re
from dataclasses import replace
from random import Random

from keepsong.engine.safety.names import NAME_TOKEN
from keepsong.engine.safety.passages import MAX_PASSAGE_LENGTH, SEPARATORS, Tokens
from training.safety.corpora import Corpora, Example

EQUIVALENT_PHRASES = (
    "i will|i am going to|we will|we are going to|were going to"
    "|i want to|i can not wait to|i plan to",
    "i hope|i pray|we hope",
    "a song about|write about|sing about|lyrics about",
)
THIRD_PERSON_FORMS = (
    {"you": "him", "your": "his"},
    {"you": "her", "your": "her"},
    {"you": NAME_TOKEN, "your": f"{NAME_TOKEN}s"},
)
CONTEXT_COUNTS = (0, 0, 0, 0, 0, 1, 1, 2, 4, 6)
FRAGMENT_PROBABILITY = 0.05
PHRASE_REPLACEMENT_PROBABILITY = 0.3
THIRD_PERSON_PROBABILITY = 0.15
INNOCENT_CONTEXT_PROBABILITY = 0.4  # Otherwise the context is a line of the phrase bank.
SEPARATOR_VARIATION_PROBABILITY = 0.3
LINE_BREAK_PROBABILITY = 0.06


def sample_examples(corpora: Corpora, count: int, random: Random) -> list[Example]:
    sources, percentages = zip(
        (corpora.abusive, 24),
        (corpora.innocent, 37),
        (corpora.templates, 14),
        (corpora.lyric_lines, 10),
        (corpora.hate_speech, 4),
        (corpora.sentences, 6),
        (corpora.identity_mentions, 5),
        strict=True,
    )
    return [
        augment_example(random.choice(source), corpora, random)
        for source in random.choices(sources, percentages, k=count)
    ]


def augment_example(example: Example, corpora: Corpora, random: Random) -> Example:
    if example.is_hate_label_only:
        return example
    tokens = example.tokens
    if example.category is None and random.random() < FRAGMENT_PROBABILITY:
        tokens = extract_fragment(tokens, random)
    if random.random() < PHRASE_REPLACEMENT_PROBABILITY:
        tokens = replace_phrases(tokens, random)
    if random.random() < THIRD_PERSON_PROBABILITY:
        tokens = replace_second_person(tokens, random)
    for _ in range(random.choice(CONTEXT_COUNTS)):
        tokens = add_context(tokens, sample_context(corpora, random), random)
    if random.random() < SEPARATOR_VARIATION_PROBABILITY:
        tokens = vary_separators(tokens, random)
    return replace(example, tokens=tokens[-MAX_PASSAGE_LENGTH:])


def extract_fragment(tokens: Tokens, random: Random) -> Tokens:
    """Return up to three words, which is the length of a name or a title."""
    words = tuple(token for token in tokens if token not in SEPARATORS)
    start = random.randrange(len(words))
    return words[start : start + random.randint(1, 3)]


def replace_phrases(tokens: Tokens, random: Random) -> Tokens:
    text = " ".join(tokens)
    for phrases in EQUIVALENT_PHRASES:
        text = re.sub(rf"\b({phrases})\b(?! not| never)", random.choice(phrases.split("|")), text)
    return tuple(text.split())


def replace_second_person(tokens: Tokens, random: Random) -> Tokens:
    if re.search(r"^you\b|\byou (are|were|have|do|will)\b|yourself", " ".join(tokens)):
        return tokens
    forms = random.choice(THIRD_PERSON_FORMS)
    return tuple(forms.get(token, token) for token in tokens)


def sample_context(corpora: Corpora, random: Random) -> Tokens:
    if random.random() < INNOCENT_CONTEXT_PROBABILITY:
        return random.choice(corpora.innocent).tokens
    return random.choice(corpora.lyric_lines).tokens


def add_context(tokens: Tokens, context: Tokens, random: Random) -> Tokens:
    """Put context before or after tokens, if the result fits in a passage."""
    if len(tokens) + len(context) >= MAX_PASSAGE_LENGTH:
        return tokens
    first, second = random.sample([tokens, context], 2)
    return (*first, random.choice(",,."), *second)


def vary_separators(tokens: Tokens, random: Random) -> Tokens:
    """Change or drop each separator, and add line breaks between words."""
    varied_tokens = [tokens[0]]
    for token in tokens[1:]:
        if token in SEPARATORS:
            varied_tokens += random.choice([[","], ["."], []])
        elif varied_tokens[-1] not in SEPARATORS and random.random() < LINE_BREAK_PROBABILITY:
            varied_tokens += [",", token]
        else:
            varied_tokens.append(token)
    return tuple(varied_tokens)
