"""The phrases of free ideas, which are filed by purpose or theme instead of by collection.

Each row of these files starts with a label, such as "chorus: ", which selects its collections.
"""

import re
from functools import cache
from pathlib import Path

LABELED_DIRECTORY = Path(__file__).parent / "idea_data"
THEME_HEADER_PATTERN = re.compile(r"\[theme_(?!of_)")  # "theme_of_hope" is a closing feeling.
LABELS_BY_COLLECTION = {
    "ideas/choruses": ("chorus",),
    "ideas/chorus_tags": ("tag",),
    "ideas/openers": ("opener",),
    "ideas/verses": ("verse",),
    "ideas/verse_couplets": ("couplet", "pair"),
    "ideas/pairs": ("pair",),  # Two independent lines, so that a user's line can separate them.
    "ideas/subject_tercets": ("subject", "tercet"),
    "ideas/images_tercets": ("images", "tercet"),
    "ideas/ending_tercets": ("ending",),
    "ideas/bridge_couplets": ("bridge",),
    "ideas/outros": ("outro",),
}

LabeledRows = list[tuple[str, str]]


def read_labeled_text(collection: str) -> str:
    """Return the headers and rows of collection without their labels, or "" if it has none."""
    labels = LABELS_BY_COLLECTION.get(collection, ())
    return "\n".join(
        line
        for header, rows in load_labeled_groups()
        for label in labels
        if (texts := [text for row_label, text in rows if row_label == label])
        for line in (restrict_header(header, label), *texts)
    )


def restrict_header(header: str, label: str) -> str:
    """A theme that is only the background of an idea contributes only its pairs of images."""
    is_restricted = THEME_HEADER_PATTERN.match(header) and label != "pair"
    return header.replace("]", " !background]") if is_restricted else header


@cache
def load_labeled_groups() -> list[tuple[str, LabeledRows]]:
    groups: list[tuple[str, LabeledRows]] = []
    for path in sorted(LABELED_DIRECTORY.rglob("*.txt")):
        for row in path.read_text(encoding="utf-8").splitlines():
            if row.startswith("["):
                groups.append((row, []))
            elif row and not row.startswith("#"):
                label, text = row.split(": ")
                groups[-1][1].append((label, text))
    return groups
