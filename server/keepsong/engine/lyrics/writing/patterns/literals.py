"""The literal strings that a regular expression requires, found without compiling it."""

import re
from collections.abc import Iterator

QUANTIFIER = r"(?:[?*+]|\{[\d,]+\})[?+]?"
TOKEN_PATTERN = re.compile(
    r"(?P<literal>(?:[\w ',-](?![?*+{]))+)"
    r"|(?P<separator>\|)"
    r"|(?P<group_start>\((?:\?:|\?P<\w+>|(?!\?)))"
    r"|(?P<extension_start>\()"  # A lookaround, a back reference or flags.
    r"|(?P<group_end>\)(?![?*{]))"
    r"|(?P<optional_group_end>\))"
    rf"|\[\^?\]?(?:\\.|[^\]\\])*\]|\\.|{QUANTIFIER}"
)
# The verbose flag, conditional groups and character codes, which TOKEN_PATTERN would misread.
UNSUPPORTED_SYNTAX_PATTERN = re.compile(r"\(\?[a-z]*x|\(\?\(|\\[xuUN0]")

Literals = tuple[str, ...]
UNCONSTRAINED: Literals = ("",)  # Every text contains the empty string.


def find_required_literals(expression: str) -> Literals:
    """Return strings of which every match of expression contains at least one."""
    if UNSUPPORTED_SYNTAX_PATTERN.search(expression):
        return UNCONSTRAINED
    return parse_group(TOKEN_PATTERN.finditer(expression))


def parse_group(tokens: Iterator[re.Match[str]]) -> Literals:
    """Consume tokens to the end of their group, and return the literals of its alternatives."""
    alternatives = [UNCONSTRAINED]
    for token in tokens:
        match token.lastgroup:
            case "literal":
                alternatives[-1] = select_rarer_literals(alternatives[-1], (token[0],))
            case "separator":
                alternatives.append(UNCONSTRAINED)
            case "group_start":
                alternatives[-1] = select_rarer_literals(alternatives[-1], parse_group(tokens))
            case "extension_start":
                parse_group(tokens)
            case "group_end":
                break
            case "optional_group_end":
                return UNCONSTRAINED
    return sum(alternatives, ())


def select_rarer_literals(first: Literals, second: Literals) -> Literals:
    """Return the literals whose shortest string is longer, since fewer texts contain them."""
    if first is UNCONSTRAINED or min(map(len, second)) > min(map(len, first)):
        return second
    return first
