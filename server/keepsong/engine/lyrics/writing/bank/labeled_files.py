"""The phrases of free ideas, which are filed by purpose or theme instead of by collection.

Each row of these files starts with a label, such as "chorus: ", which selects its collections.
"""

from functools import cache
from pathlib import Path

LABELED_DIRECTORY = Path(__file__).parent / "idea_data"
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

RowsByLabel = dict[str, list[str]]


def read_labeled_text(collection: str) -> str:
    """Return the headers and rows of collection without their labels, or "" if it has none."""
    return "\n".join(
        line
        for label in LABELS_BY_COLLECTION.get(collection, ())
        for header, rows in load_labeled_groups()
        if label in rows
        for line in (header, *rows[label])
    )


@cache
def load_labeled_groups() -> list[tuple[str, RowsByLabel]]:
    groups: list[tuple[str, RowsByLabel]] = []
    for path in sorted(LABELED_DIRECTORY.rglob("*.txt")):
        for row in path.read_text(encoding="utf-8").splitlines():
            if row.startswith("["):
                groups.append((row, {}))
            elif row and not row.startswith("#"):
                label, text = row.split(": ")
                groups[-1][1].setdefault(label, []).append(text)
    return groups
