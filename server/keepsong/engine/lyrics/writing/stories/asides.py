"""Private notes to the app, such as "don't mention his ex", which the recipient must not hear."""

import re
from collections.abc import Sequence
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from keepsong.engine.lyrics.writing.stories.prognosis import remove_prognosis

CACHE_SIZE = 100
PLAIN_QUOTES = str.maketrans("’“”", '\'""')
# A bracketed note, or a sentence. A quotation and an abbreviation do not end a sentence.
SENTENCE_PATTERN = re.compile(
    r'(?i)\([^()]*\)[.!? ]*|(?:"[^"\n]*"|\b(?:mrs?|ms|dr|st)\.|\.(?=\d)|[^.!?;\n(])+[.!?;\n ]*|.',
    re.DOTALL,
)
PLEASE = r"(?:please|pl[sz])"
LINK = rf"(?:(?:so|but|and|also|just|oh|maybe|{PLEASE}),? )"
CLAUSE_START = rf"(?:^\W*|[,:] | [-–—] | (?=(?:so|but|{PLEASE}) )){LINK}*"
DO_NOT = (
    r"(?:don'?t|do not|(?:try|best|better|prefer) not(?: to)?|no need to|let'?s not"
    r"|(?:i'?d |i would )?rather (?:you |it |the song )?(?:didn'?t|not)|(?:can|could) (?:you|u) not"
    r"|(?:it|the song) (?:shouldn'?t|should not|mustn'?t|must not|can'?t))"
)
# With a subject before it, "don't" tells a story: "we don't talk about Vegas".
NO_SUBJECT = "".join(
    rf"(?<!\b{word} )"
    for word in "i we you u they who that he she still really say says said is was".split()
)
THE_SONG = r"(?:it|this|this one|the song|the lyrics|things)"
WORDING = r"(?:lines?|lyrics|mentions?|references?|jokes?|talk|stuff|language|cliche?é?s|words?)"
DELICATE_STYLE = (
    r"(?:romantic|religious|sad|gushy|mushy|soppy|sappy|heavy|morbid|depressing|sentimental"
    r"|emotional|preachy|dark|serious|deep|final)"
)
# These are instructions wherever they stand, even without punctuation.
CLEAR_DIRECTIVES = (
    rf"{DO_NOT} (?:\w+ly |even |ever )?(?:mention|include|refer\w*|hint|allude|touch on"
    r"|bring (?:\w+ )?up|dwell|focus on"
    r"|(?:talk|sing|write|joke|\w+ anything) about|go into (?:it|that|detail)|go there(?= though"
    r"|\W*$)"
    r"|(?:use|say) the (?:\w+ )?(?:words?|name|phrase)|put (?:that|this|it) in(?: the song|\W*$)"
    rf"|make {THE_SONG} (?:sound|about|a goodbye|(?:too |all )?{DELICATE_STYLE}))",
    rf"(?:no|without(?: any)?|avoid(?: any)?) {WORDING} (?:about|of|to|on|like)",
    r"(?:avoid|without) (?:mentioning|saying the|the words?)",
    r"leave (?:that|this|it|all that)(?: part| bit)? out(?: of the song|(?= ?[^\w ]|\W*$))",
    r"keep (?:that|this) (?:part|bit|out|vague|private|between)",
    r"(?:not|\w+n'?t (?:be|go|want (?:it|that|this))) (?:for|in) the (?:song|lyrics)",
    r"out of the (?:song|lyrics)|only mention|(?:stay|keep) (?:away from|off) (?:that"
    r"|the (?:subject|topic))",
    r"(?:it|this|the song) should(?:n'?t| not) (?:be|sound|feel|have)|(?:don'?t"
    rf"|do not) want {THE_SONG} "
    rf"(?:to (?:be |sound |feel ))?(?:about|too \w+|like a|{DELICATE_STYLE})",
)
# These are instructions only at the start of a clause: "he knows nothing about cars" is a story.
OPENING_DIRECTIVES = (
    rf"(?:{DO_NOT}|never|can'?t) (?:say|promise|imply|suggest)"
    r"(?! (?:yes|no|never|die|much|sorry|i didn'?t|(?:\w+ ){0,4}(?:enough|often))\b)",
    rf"{DO_NOT} (?:name|call (?:him|her|them|it)|tell (?:him|her|them)|let on|give it away"
    r"|use (?:his|her|their) \w*\s?name)",
    rf"nothing (?:about|with|on|like|that (?:sounds|says|mentions)|too \w+|{DELICATE_STYLE})"
    r"(?! (?:him|her|you|them|it) (?:is|was|has|ever)\b)",
    rf"no (?:[\w'-]+ ){{1,4}}{WORDING}(?= ?[^\w ]|\W*$| {PLEASE}| or )",
    r"no (?:angels?|heaven|god|religion|pity|battles?|demons|warrior|get well|clich[eé]s|'\w+)",
    r"(?:(?<=please )|(?<=pl[sz] ))no(?! more)",
    r"leave out|leave (?:[\w']+ ){1,3}out(?: of (?:it|this))?(?=\W*$|,)|steer clear of",
    r"avoid(?! (?:the|a|all|getting|being) )|(?:avoid|skip) (?:the (?:subject|topic|part)"
    r"|anything)",
    rf"go (?:easy|light) on (?:[\w']+ )+{WORDING}|go gentl[ey]|tread (?:carefully|lightly)",
    r"be (?:sensitive|tactful|careful (?:with|about) (?:the word|that|how))",
    rf"keep {THE_SONG} (?:\w+ )?(?:simple|gentle|vague|general|neutral|positive|light|short|calm"
    r"|soft|subtle|low[ -]key|about|in the present|upbeat|happy|hopeful|cheerful)",
    rf"make {THE_SONG} (?:sound|seem|look) (?:like|normal)",
)
DIRECTIVE_PATTERN = re.compile(
    rf"(?i)\W*\b{LINK}*{NO_SUBJECT}(?:{'|'.join(CLEAR_DIRECTIVES)})\b"
    rf"|{CLAUSE_START}(?:{'|'.join(OPENING_DIRECTIVES)})\b"
)
UNAWARE = r"(?:doesn'?t|don'?t|does not|do not) know"
# A sentence with one of these is a secret, or is about the song and its audience.
CONFIDENCES = (
    rf"(?<!\bi )(?<!\bwe )(?<=\w ){UNAWARE}(?: (?:it|this|that|about \w+))? yet(?! how| what)",
    r"(?:doesn'?t|don'?t) want (?:\w+ ){1,2}(?:to know|knowing)|(?:sensitive|touchy"
    r"|self.conscious) about",
    r"(?:sore|touchy|sensitive) (?:subject|topic|point)|(?:simple|easy|plain|short) (?:words"
    r"|language|lyrics) (?:would|please|pls|only|are best)",
    r"just so you know,? (?:s?he|my|her|his|they)|(?:doesn'?t like|hates) (?:to talk|talking"
    r"|being reminded) (?:about|of) (?:it|that)",
    rf"(?:s?he|they|kids|family|friends|parents) {UNAWARE}"
    r"(?: (?:that )?(?:i|we)(?:'?m|'?re| am| are| know| found)|(?: about)? this| how (?:bad|ill"
    r"|sick|long)"
    r"|(?=\W*$| so ))",
    r"(?:haven'?t|have not|not|hasn'?t) (?:been told|(?:told|telling) (?:him|her|them|anyone"
    r"|the \w+))"
    r"(?= yet|\W*$|,| so | about)",
    r"(?:nobody|no one) (?:else )?knows(?= yet| so |\W*$)|only told me|it'?s (?:still )?a (?:secret"
    r"|surprise)",
    r"fyi|for context|for background|for your info\w*|between (?:you and me|us),|off the record",
    r"^\W*(?:note|nb|context|background) ?[:-]|^\W*(?:mom|mum|dad) here",
    r"(?:will|'ll|gonna|going to|want to|plan to) (?:be )?(?:play(?:ing)?|hear(?:ing)?) "
    r"(?:this|the song|it (?:at|to|for|down|over|in))(?! but)",
    r"this (?:song )?is (?:only|just) for me|this song is (?:his|her|their) (?:present|gift)",
)
CONFIDENCE_PATTERN = re.compile(rf"(?i)(?:^|\b)(?:{'|'.join(CONFIDENCES)})(?![a-z])")
# "Don't mention it" and "he doesn't know yet" withhold what was told just before.
BACK_REFERENCE_PATTERN = re.compile(
    r"(?i)\b(?:(?:mention|include|refer to|bring|about|into|put|leave|say|on) (?:any of |all )?"
    r"(?:that|this|it)(?= (?:out|up|in|at all|part|bit|though|directly|please|pls)\b| ?[^\w ]|\W*$)"
    r"|keep (?:that|this) (?!one)|go there|(?:that|this) should|want (?:it|that|this) in"
    r"|not (?:for|in) the (?:song|lyrics)"
    r"|(?:know|knows|told|telling|tell)(?: him| her| them| anyone| it| this| that)?(?: yet)?\W*$)"
)
# After an aside, "it upsets him" explains it.
EXPLANATION_PATTERN = re.compile(
    r"(?i)\W*(?:(?:it|that)(?:'?s|'?ll| is| will| would)? (?:\w+ ){0,2}(?:upsets?|sore|raw"
    r"|sensitive"
    r"|touchy|painful|complicated|makes? (?:him|her|them))\b"
    r"|(?:s?he|they)(?:'?s|'?d| is| would)? (?:\w+ )?(?:hates? (?:it|that)|upset|livid|sensitive"
    r"|embarrassed|ashamed|mortified|private|sick of|(?:doesn'?t|don'?t) (?:like|want) (?:it"
    r"|that|to talk))"
    r"|long story|(?:thanks|thank you)\W*$)"
)
CONSEQUENCE_PATTERN = re.compile(r"(?i)\W*so\b")
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?i),? (?:(?:and|but) )?(?=(?:s?he|they|we|i)(?:'?s)?\b)")
REPORTED_SPEECH_PATTERN = re.compile(
    r'(?i)^[^"]*"[^"]*$|\b(?:says?|said|saying|motto|rule|advice|t(?:old|ells?|aught) (?:me|us))'
    r"(?: is| was)?\W*$"
)
MAX_REASON_WORD_COUNT = 18  # A longer text before an aside is a run-on story, not only its reason.
MAX_OPENING_WORD_COUNT = 4  # As in "but please do not". More words can hold the antecedent.


class SplitStory(NamedTuple):
    public_text: str
    private_text: str


def remove_asides(story: str) -> str:
    return remove_prognosis(split_asides(story).public_text.translate(PLAIN_QUOTES))


@lru_cache(CACHE_SIZE)
def split_asides(story: str) -> SplitStory:
    """Return the part of story that can be sung, and the part that is only for the app."""
    sentences = SENTENCE_PATTERN.findall(story.translate(PLAIN_QUOTES))
    parts = [
        SplitStory(sentence[:start], sentence[start:])
        for sentence, start in zip(sentences, list_aside_starts(sentences), strict=True)
    ]
    private_text = "\n".join(private for _, private in parts if private)
    public_text = "".join(
        f"{public}. " if public and private else public for public, private in parts
    )
    return SplitStory(public_text.strip() if private_text else story, private_text)


def list_aside_starts(sentences: Sequence[str]) -> list[int]:
    """Return the index from which each sentence is private, given the sentences around it."""
    starts = list(map(find_aside_start, sentences))
    for index, (previous, sentence) in enumerate(pairwise(sentences)):
        if starts[index] < len(previous) and EXPLANATION_PATTERN.match(sentence):
            starts[index + 1] = 0
        elif starts[index + 1] == 0 and refers_to_previous_sentence(sentence):
            starts[index] = find_reason_start(previous[: starts[index]])
    return starts


def find_aside_start(sentence: str) -> int:
    """Return the index of a directive or of the reason for it, or else the length of sentence."""
    if confidence := CONFIDENCE_PATTERN.search(sentence):
        return find_reason_start(sentence[: confidence.end()])
    directive = DIRECTIVE_PATTERN.search(sentence)
    if not directive or is_reported_speech(sentence, directive):
        return len(sentence)
    aside = sentence[directive.start() :]
    has_reason = CONSEQUENCE_PATTERN.match(aside) or BACK_REFERENCE_PATTERN.search(aside)
    return find_reason_start(sentence[: directive.start()]) if has_reason else directive.start()


def is_reported_speech(sentence: str, directive: re.Match[str]) -> bool:
    """Return True for "she always says, keep it simple"."""
    return '"' in directive[0] or bool(
        REPORTED_SPEECH_PATTERN.search(sentence[: directive.start()])
    )


def find_reason_start(text: str) -> int:
    """Return the index of the last clauses of text that are within MAX_REASON_WORD_COUNT."""
    starts = [0, *(match.start() for match in CLAUSE_BOUNDARY_PATTERN.finditer(text))]
    fitting_starts = (
        start for start in starts if len(text[start:].split()) <= MAX_REASON_WORD_COUNT
    )
    return next(fitting_starts, starts[-1])


def refers_to_previous_sentence(aside: str) -> bool:
    reference = BACK_REFERENCE_PATTERN.search(aside)
    return (
        reference is not None and len(aside[: reference.start()].split()) <= MAX_OPENING_WORD_COUNT
    )
