"""The text of each collection of the phrase bank.

Most collections are one file. Free ideas are filed by subject instead: each row of a file in
ideas/purposes or ideas/themes starts with a label, which selects its collections.
"""

from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
LABELED_FILE_PATTERN = "ideas/*/*.txt"
LABELS_BY_COLLECTION = {
    "ideas/choruses": ("chorus",),
    "ideas/chorus_tags": ("tag",),
    "ideas/openers": ("opener",),
    "ideas/verse_couplets": ("couplet", "pair"),
    "ideas/pairs": ("pair",),  # Two independent lines, so that a user's line can separate them.
    "ideas/tercets": ("tercet",),
    "ideas/ending_tercets": ("ending",),
    "ideas/bridge_couplets": ("bridge",),
    "ideas/outros": ("outro",),
    "answers/idea": ("answer",),
    "answers/idea_two_lines": ("reply",),
}


def read_collection(collection: str) -> str:
    """Return the headers and the unlabeled rows of collection."""
    path = DATA_DIRECTORY / f"{collection}.txt"
    if path.exists() or collection not in LABELS_BY_COLLECTION:
        return path.read_text(encoding="utf-8")
    groups = (
        (header, [text for label, text in rows if label in LABELS_BY_COLLECTION[collection]])
        for header, rows in load_labeled_groups()
    )
    return "\n".join(line for header, texts in groups if texts for line in (header, *texts))


@cache
def load_labeled_groups() -> list[tuple[str, list[tuple[str, str]]]]:
    """Return each header of the labeled files, with the label and the text of its rows."""
    groups: list[tuple[str, list[tuple[str, str]]]] = []
    for path in sorted(DATA_DIRECTORY.glob(LABELED_FILE_PATTERN)):
        for row in path.read_text(encoding="utf-8").splitlines():
            if row.startswith("["):
                groups.append((row, []))
            elif row and not row.startswith("#"):
                label, text = row.split(": ")
                groups[-1][1].append((label, text))
    return groups


def list_collections() -> list[str]:
    paths = {*DATA_DIRECTORY.rglob("*.txt")} - {*DATA_DIRECTORY.glob(LABELED_FILE_PATTERN)}
    names = {path.relative_to(DATA_DIRECTORY).with_suffix("").as_posix() for path in paths}
    return sorted(names | LABELS_BY_COLLECTION.keys())
