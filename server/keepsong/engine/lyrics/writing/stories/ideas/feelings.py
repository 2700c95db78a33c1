"""A free idea's last answer that names the feeling to end on, and has no words to sing."""

import re

FEELING_WORDS = {
    "hope": "hope hopeful optimism optimistic positive uplifted uplifting inspired inspiring",
    "joy": "cheerful excited excitement good happiness happy joy joyful upbeat",
    "peace": "calm chill content contentment peaceful quiet relaxed relaxing serene soothing",
    "sorrow": "heartbroken lonely melancholic melancholy sad sadness somber",
    "strength": "confident determined empowered empowering motivated powerful proud triumphant",
    "gratitude": "blessed grateful gratitude lucky thankful",
    "longing": "bittersweet longing nostalgia nostalgic wistful yearning",
    "warmth": "comforted comforting cosy cozy fuzzy heartwarming loved safe warm warmth",
}
FEELINGS_BY_WORD = {word: name for name, words in FEELING_WORDS.items() for word in words.split()}
# "End on a hopeful note", "I want it to feel calm", "sad but kind of hopeful"
FILLER_WORDS = frozenset(
    """a also an and be bit but end ending feel feeling i it just kind kinda leave like listener
    little make maybe mostly note of on overall please pls pure really sense should somehow
    something still the to ultimately very vibe vibes want with yet""".split()
)


def find_named_feeling(ending: str) -> str:
    """Return the last feeling that ending names, or "" if it says anything else."""
    words = [word for word in re.findall(r"[\w']+", ending.lower()) if word not in FILLER_WORDS]
    is_only_feelings = bool(words) and all(word in FEELINGS_BY_WORD for word in words)
    return FEELINGS_BY_WORD[words[-1]] if is_only_feelings else ""
