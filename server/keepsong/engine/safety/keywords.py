"""A cheap test of whether a pattern can match a text, which saves compiling most patterns."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass

TOKEN_PATTERN = re.compile(
    r"""
      (?P<ignored> \\x\w\w | \\. | \[.*?\] | [a-z](?=[?*]|\{0) )
    | (?P<open> \(\?<?[!=] | [(<] )
    | (?P<close> [)>] )
    | (?P<bar> \| )
    | (?P<optional> (?<=[)>}])(?:[?*]|\{0) )
    | \{(?P<term>[a-z_]+)\}
    | (?P<word> [a-z]+(?![?*]|\{0) )
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class Keywords:
    """The literal letters of a pattern. A match contains every item of one alternative."""

    alternatives: "list[list[str | Keywords]]"

    def are_in(self, text: str) -> bool:
        for items in self.alternatives:
            for item in items:
                if not (item in text if isinstance(item, str) else item.are_in(text)):
                    break
            else:
                return True
        return False


class KeywordParser:
    def __init__(self, terms: Mapping[str, str]) -> None:
        self.terms = terms
        self.keywords_by_pattern: dict[str, Keywords] = {}

    def parse_pattern(self, pattern: str) -> Keywords:
        if pattern not in self.keywords_by_pattern:
            self.keywords_by_pattern[pattern] = self.parse_group(TOKEN_PATTERN.finditer(pattern))
        return self.keywords_by_pattern[pattern]

    def parse_group(self, tokens: Iterator[re.Match[str]]) -> Keywords:
        """Consume tokens up to the group's end. Lookarounds and optional items require nothing."""
        alternatives: list[list[str | Keywords]] = [[]]
        for token in tokens:
            items = alternatives[-1]
            match token.lastgroup:
                case "word":
                    items.append(token[0].removesuffix("e"))  # "<choke>" matches "choking".
                case "term":
                    items.append(self.parse_pattern(self.terms[token["term"]]))
                case "open":
                    group = self.parse_group(tokens)
                    items.append("" if "?" in token[0] else group)
                case "optional":
                    items[-1] = ""
                case "bar":
                    alternatives.append([])
                case "close":
                    break
        return Keywords(alternatives)
