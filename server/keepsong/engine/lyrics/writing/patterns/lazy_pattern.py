"""Regular expressions that are compiled only for a text that they could match.

The writer has hundreds of patterns and a request matches few, so the command line skips most
compilation. A server compiles them all at start-up, and skips most searches.
"""

import re
from collections.abc import Callable, Iterable
from functools import cached_property
from weakref import WeakSet

from keepsong.engine.lyrics.writing.patterns.literals import (
    UNCONSTRAINED,
    Literals,
    find_required_literals,
)

LAZY_PATTERNS: "WeakSet[LazyPattern]" = WeakSet()


class LazyPattern:
    def __init__(self, expression: str, flags: re.RegexFlag = re.NOFLAG) -> None:
        self.expression = expression
        self._flags = flags
        LAZY_PATTERNS.add(self)

    @cached_property
    def compiled(self) -> re.Pattern[str]:
        return re.compile(self.expression, self._flags)

    @cached_property
    def literals(self) -> Literals:
        """Lowercase strings of which every match contains at least one."""
        if self._flags & re.VERBOSE:
            return UNCONSTRAINED
        return tuple(dict.fromkeys(map(str.lower, find_required_literals(self.expression))))

    def could_match(self, text: str) -> bool:
        lowercase_text = text.lower()
        return any(literal in lowercase_text for literal in self.literals)

    def match(self, text: str) -> re.Match[str] | None:
        return self.compiled.match(text) if self.could_match(text) else None

    def search(self, text: str) -> re.Match[str] | None:
        return self.compiled.search(text) if self.could_match(text) else None

    def list_matches(self, text: str) -> list[re.Match[str]]:
        return list(self.compiled.finditer(text)) if self.could_match(text) else []

    def sub(self, replacement: str | Callable[[re.Match[str]], str], text: str) -> str:
        return self.compiled.sub(replacement, text) if self.could_match(text) else text


class CompositePattern(LazyPattern):
    """A long expression, which is compiled and searched only if one of its parts matches."""

    def __init__(
        self, expression: str, parts: Iterable[str], flags: re.RegexFlag = re.NOFLAG
    ) -> None:
        """Every text that expression matches must also have a match of one of parts."""
        super().__init__(expression, flags)
        self._parts = [LazyPattern(part, flags) for part in parts]

    @cached_property
    def _literal_parts(self) -> list[tuple[str, LazyPattern]]:
        return [(literal, part) for part in self._parts for literal in part.literals]

    def could_match(self, text: str) -> bool:
        lowercase_text = text.lower()
        parts = {part for literal, part in self._literal_parts if literal in lowercase_text}
        return any(part.compiled.search(text) for part in parts)


def compile_lazy_patterns() -> None:
    """Fill the cached properties of every LazyPattern that exists."""
    for pattern in LAZY_PATTERNS:
        _ = pattern.compiled, pattern.literals
