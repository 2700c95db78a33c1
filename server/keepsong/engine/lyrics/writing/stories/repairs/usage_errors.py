"""Common errors that only the adjacent words reveal: wrong words and learners' grammar."""

import re

from keepsong.engine.lyrics.writing.stories.vocabulary import DATA_DIRECTORY
from keepsong.engine.lyrics.writing.word_lists import load_table

# What each placeholder of the two data files stands for.
PLACEHOLDERS = {
    "<start>": r"(?:^|(?<=[.!?,] )|(?<=\n))",
    "<end>": r"(?= ?(?:[.,!?\n]|$))",
    "<subject>": r"(?:i|you|s?he|we|they)",
    "<person>": r"(?:me|us|you|him|her|them|everyone|everybody|people)",
    "<owner>": r"(?:my|our|his|her|their|your)",
    "<determiner>": r"(?:the|an?|my|our|his|her|their|your)",
    "<be>": r"(?:am|is|are|was|were|be|been|i'?m|s?he'?s|(?:you|they)'?re|we're)",
    "<count>": r"(?:\d+|many|two|three|four|five|six|seven|eight|nine|ten|twenty|thirty)",
}
PLACEHOLDER_PATTERN = re.compile("|".join(PLACEHOLDERS))


def load_replacements(file_name: str) -> dict[str, str]:
    return {
        PLACEHOLDER_PATTERN.sub(lambda match: PLACEHOLDERS[match[0]], pattern): replacement
        for pattern, replacement in load_table(DATA_DIRECTORY / file_name).items()
    }


HOMOPHONE_REPLACEMENTS = load_replacements("wrong_words.toml")
GRAMMAR_REPLACEMENTS = load_replacements("learner_errors.toml")
