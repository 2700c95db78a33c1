"""The vocabulary of performance directions, such as "Verse 2", "female" and "repeat twice"."""

import re
from dataclasses import dataclass

from keepsong.engine.lyrics.model import SectionKind, Singer

# Section names, with their frequent misspellings.
CHORUS = "chorus|chorous|chours|chrous|corus"
VERSE = r"verse|(?:vers|verce|vesre|vs?)(?= \d)"
BRIDGE = "bridge|brige|bridg"
# In order of precedence: "pre-chorus" is not a chorus, and "instrumental intro" is an intro.
KIND_PATTERNS = {
    SectionKind.PRE_CHORUS: "pre ?(?:chorus|hook)|build ?up",
    SectionKind.CHORUS: f"(?:post ?)?(?:{CHORUS})|^ch(?! ch)|^soc$|refrain|hook",
    SectionKind.BRIDGE: f"{BRIDGE}|middle (?:8|eight)|breakdown",
    SectionKind.INTRO: "intro|introduction",
    SectionKind.OUTRO: "outro|coda|ending",
    SectionKind.VERSE: f"{VERSE}|stanza|rap",
    SectionKind.INSTRUMENTAL: "instrumental|interlude|solo|break|riff",
}
SINGER_PATTERNS = {
    Singer.MALE: "male|man|men|boy|guy|him|he|m|groom|husband|his(?= part)|dad(?= sings)",
    Singer.FEMALE: "female|woman|women|girl|her|she|f|bride|wife|m[uo]m(?= sings)",
    Singer.BOTH: "both(?! lines)|duet|together|all|everyone|everybody|unison",
}
ANY_VOICE_LABEL = "Any voice"
INSTRUMENTS = """instrumental music musical guitar guitars piano keys organ synth sax saxophone
    trumpet horns brass fiddle violin cello strings banjo harmonica flute bass drum drums""".split()
DELIVERY_WORDS = """soft softly softer gentle gently quiet quietly loud loudly slow slowly slower
    faster spoken sung whisper whispered whispering shouted hum hums humming laugh laughs laughing
    sigh sighs claps clapping applause pause fade fades fading harmony harmonies falsetto acapella
    cappella crescendo acoustic electric upbeat modulation vocal vocals voice voices singer choir
    end repeat repeats repeated""".split()
# Words that are directions only beside one of the above.
MODIFIERS = """x times once twice thrice final last first second third fourth st nd rd th one two
    three four five six i ii iii iv v part double again reprise lead backing only any
    sing sings""".split()
FILLERS = "a the and with in out to till until by of line lines plays starts stops".split()
NUMBERS = {
    **dict.fromkeys(["one", "first", "i"], 1),
    **dict.fromkeys(["two", "second", "ii", "twice", "double"], 2),
    **dict.fromkeys(["three", "third", "iii", "thrice"], 3),
    **dict.fromkeys(["four", "fourth", "iv"], 4),
    "five": 5,
    "six": 6,
}

NUMBER = rf"\d{{1,9}}|{'|'.join(NUMBERS)}"
COUNT = rf"x (\d{{1,9}})|({NUMBER}) (?:x(?! \d)|times)|(twice|thrice|double)"
KEYWORD = "|".join(
    [*KIND_PATTERNS.values(), *SINGER_PATTERNS.values(), *INSTRUMENTS, *DELIVERY_WORDS]
)
VOCABULARY = "|".join([KEYWORD, *MODIFIERS, *FILLERS, r"\d+"])
# Terms that mark a direction whatever accompanies them, unless a LYRIC_WORD does.
TECHNICAL_TERM = (
    "chorus|verse|intro|outro|instrumental|interlude|riff|vocals?|tempo|bpm"
    r"|^(?:\w+ly |half |almost |then )?(?:repeat|sung|spoken)"  # Unlike "on repeat".
    f"|key change|ad libs?|beat drops?|(?:{'|'.join(INSTRUMENTS)}) (?:solo|break|fades?)"
    f"|(?:{'|'.join(INSTRUMENTS)}|band) (?:builds?|swells?|enters?|(?:kicks?|comes?) in)"
    r"|^big finish|^pause for|hold (?:the )?(?:\w+ )?note"
    "|^(?:bridge|refrain)(?! over| of| to| from)"
)
LYRIC_WORD = "i|im|ive|me|my|you|your|youre|youve|youll|shes|hes|we|weve|us|our|oh|yeah|baby"
REPEAT_OPENING = "^(?:repeat|rpt|(?:(?:go )?back|go|return) to(?= (?:the )?chorus(?! line)| verse))"
HEADER_TERM = (
    f"{TECHNICAL_TERM}|{CHORUS}|{VERSE}|{BRIDGE}|repeat|prechorus|^ch|refrain|hook|middle|coda"
    r"|stanza|male|female|x \d+|\d+ x"
)
AFTER_EACH_VERSE = "(?:after|between) (?:each|every) verse"
# Words that an undelimited header may have besides VOCABULARY: "Guitar solo here".
HEADER_REMARK = (
    r"^(?:same as|this is|then|next) (?:the )?(?=(?:\w+ )?(?:chorus|verse))|^the (?=chorus$)"
    r"|(?<=verse )no (?=\d)|(?:(?<=\d)|(?<=chorus)) \w+ sings$"
    r"| (?:here|now|\d+ bars|as above|as before|one more time|once more)$"
    rf"| (?:and |then |to )+(?:end|finish|fade(?: out)?)$| {AFTER_EACH_VERSE}$"
)


@dataclass(frozen=True)
class Direction:
    """The effect of a direction. One that cannot be followed, such as "softly", has none."""

    kind: SectionKind | None = None
    number: int | None = None  # The 2 of "Verse 2".
    is_post_chorus: bool = False
    follows_each_verse: bool = False  # "Chorus (after each verse)"
    is_instrumental: bool = False
    sets_singer: bool = False
    singer: Singer | None = None
    is_repeat: bool = False  # "Repeat" or "Repeat chorus"
    repeated_line_count: int | None = None  # The 2 of "Repeat last two lines".
    play_count: int | None = None  # The 3 of "x3".


def parse_direction(text: str) -> Direction:
    """Return the effect of text that is known to be a direction. Unknown words are ignored."""
    words = normalize_words(text)
    singers = [
        singer for singer, pattern in SINGER_PATTERNS.items() if search_words(pattern, words)
    ]
    kind = next(
        (kind for kind, pattern in KIND_PATTERNS.items() if search_words(pattern, words)), None
    )
    if singers and kind is SectionKind.INSTRUMENTAL:  # "Female solo"
        kind = None
    return Direction(
        kind=kind,
        number=find_number(f"({NUMBER})", re.sub(rf"\b(?:{COUNT})\b", "", words)) if kind else None,
        is_post_chorus=bool(search_words("post ?chorus", words)),
        follows_each_verse=bool(search_words(AFTER_EACH_VERSE, words)),
        is_instrumental=kind is SectionKind.INSTRUMENTAL
        or bool(search_words("instrumental", words)),
        sets_singer=bool(singers) or words == ANY_VOICE_LABEL.lower(),
        singer=Singer.BOTH if len(singers) > 1 else next(iter(singers), None),
        is_repeat=bool(search_words(REPEAT_OPENING if kind else "repeat(?:s|ed)?", words)),
        repeated_line_count=find_repeated_line_count(words),
        play_count=find_number(COUNT, words),
    )


def find_repeated_line_count(words: str) -> int | None:
    return 1 if search_words("last line", words) else find_number(f"last ({NUMBER}) lines", words)


def is_direction(text: str) -> bool:
    """Return whether delimited text is a direction, like "guitar solo" and unlike "oh yeah"."""
    words = normalize_words(text)
    if search_words(TECHNICAL_TERM, words) and not has_lyric_word(words):
        return True
    return is_in_vocabulary(words) and bool(
        search_words(rf"{KEYWORD}|x \d+|\d+ (?:x|times)|twice", words)
    )


def is_bare_header(text: str) -> bool:
    """Return whether an undelimited row is a direction, like "Chorus" and unlike "The bridge"."""
    words = re.sub(HEADER_REMARK, "", re.sub(REPEAT_OPENING, "repeat", normalize_words(text)))
    if search_words("|".join(FILLERS), words) and not words.startswith(("repeat", "last line")):
        return False
    if set(words.split()) <= {"repeat", "and"}:
        return False
    return is_in_vocabulary(words) and bool(search_words(HEADER_TERM, words))


def is_bracketed_lyric(text: str) -> bool:
    """Return whether a row in brackets is sung, like "I love you" and unlike "Verse 2: My town"."""
    words = normalize_words(text)
    is_header = search_words(rf"^(?:\w+ )?(?:{HEADER_TERM})|^(?:title|ti|ar|al)", words)
    return has_lyric_word(words) and not is_header and not is_in_vocabulary(words)


def has_lyric_word(text: str) -> bool:
    return search_words(LYRIC_WORD, normalize_words(text)) is not None


def is_in_vocabulary(words: str) -> bool:
    return not re.sub(rf"\b(?:{VOCABULARY})\b", "", words).strip()


def normalize_words(text: str) -> str:
    """Return the lowercase words and numbers of text, space-separated and without apostrophes."""
    return " ".join(re.findall(r"[^\W\d_]+|\d+", text.lower().replace("×", " x").replace("'", "")))


def search_words(pattern: str, words: str) -> re.Match[str] | None:
    return re.search(rf"\b(?:{pattern})\b", words)


def find_number(pattern: str, words: str) -> int | None:
    """Return the number that a group of pattern captures in words, if pattern matches."""
    match = search_words(pattern, words)
    if not match:
        return None
    number = next(filter(None, match.groups()))
    return NUMBERS.get(number) or int(number)
