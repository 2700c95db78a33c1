"""The wording of private notes to the app."""

import re

from keepsong.engine.lyrics.writing.patterns.lazy_pattern import CompositePattern, LazyPattern

PLEASE = r"(?:please|pl[sz])"
LINK = (
    r"(?:(?:so|but|and|also|just|oh|maybe|obviously|definitely|ps|btw|whatever you do|best to"
    rf"|try (?:to|and)|{PLEASE}),? )"
)
CLAUSE_START = rf"(?:^\W*|[,:] | [-–—] | (?=(?:so|but|{PLEASE}) )){LINK}{{0,3}}"
CLAUSE_END = r"(?= ?[^\w ']|\W*$)"
DO_NOT = (
    r"(?:don'?t|do not|(?:try|best|better|prefer|careful) not(?: to)?|no need to|let'?s not"
    r"|(?:i'?d |i would )?(?:rather|prefer) (?:you |it |the song )?(?:didn'?t|not)"
    r"|(?:can|could) (?:you|u|we) not|i'?d (?:\w+ ){1,2}if (?:you|it|the song) didn'?t"
    r"|make sure (?:not to|(?:you|it) do(?:es)?n'?t)"
    r"|(?:it|the song) (?:shouldn'?t|should not|mustn'?t|must not|can'?t))"
)
# With a subject before it, "don't" tells a story: "we don't talk about Vegas".
NO_SUBJECT = "".join(
    rf"(?<!\b{word} )"
    for word in "i we you u they who that he she still really say says said is was".split()
)
THEM = r"(?:him|her|them)"
THE_SONG = r"(?:it|this|this one|the song|the lyrics|things)"
WORDING = (
    r"(?:lines?|lyrics|mentions?|references?|jokes?|talk|stuff|language|clich[eé]s|words?|wording"
    r"|images?|imagery|bits|metaphors?|platitudes|vibes?)"
)
SENSITIVE_STYLE = (
    r"(?:romantic|religious|sad|gushy|mushy|soppy|sappy|heavy|morbid|depressing|sentimental|jolly"
    r"|emotional|preachy|dark|serious|deep|final|babyish|patroni[sz]ing|obvious|weird|awkward)"
)
# These are instructions wherever they stand, even without punctuation.
CLEAR_DIRECTIVES = (
    rf"{DO_NOT} (?:\w+ly |even |ever )?(?:mention|include|refer\w*|hint|allude|touch on"
    r"|dwell on (?:it|that|his|her)"
    r"|bring (?:\w+ ){0,2}(?:up|into (?:it|this))|focus on (?:it|that|his|her)|(?:talk|sing"
    r"|write|joke|go on"
    r"|\w+ anything) about|sugar ?coat"
    r"|go into (?:it|that|detail)|go there(?= though|\W*$)|(?:word|phrase) (?:it|that|this)"
    r"|(?:use|say) the (?:\w+ )?(?:words?|name|phrase)|draw attention"
    rf"|put (?:any of )?(?:that|this|it)(?: part| bit)? in(?: the song| there| though|{CLAUSE_END})"
    rf"|make {THE_SONG} (?:about|a goodbye|(?:too |all )?{SENSITIVE_STYLE})"
    rf"|make (?:{THE_SONG}|{THEM}|me|us) (?:sound|seem|out to be))",
    rf"(?:(?:make )?no|without(?: any)?|avoid(?: any)?) {WORDING} (?:about|of|to|on|like)",
    r"(?:avoid|without) (?:mentioning|saying the|the (?:\w+ )?words?|going into)|only mention",
    rf"leave (?:that|this|it|all that)(?: part| bit)? out{CLAUSE_END}",
    r"keep (?:that|this) (?:part|bit|out|vague|private|between)",
    r"(?:(?:not|\w+n'?t (?:be|go|want (?:it|that|this))) (?:for|in)|out of) the (?:song|lyrics)",
    r"(?:stay|keep) (?:away from|off) (?:that(?! \w)|the (?:subject|topic)|anything about)",
    r"(?:it|this|the song) (?:should|can|must)(?:n?'?t| ?not) (?:be too|sound|feel like)",
    r"(?:omit|ignore|skip|cut) (?:the (?:bit|part)|what i (?:said|wrote|put)|that (?:bit|part))",
    r"use (?:easy|simple|plain|short) (?:words|language|english)|use (?:they|she|he)/\w+|(?:use"
    r"|say|repeat) (?:his|her|their) name (?:a lot|often|lots)",
    r"(?:i |we )?(?:don'?t|do not) want (?:anything about|any mention|(?:it"
    r"|the song) to (?:mention|say))",
    rf"(?:i |we )?(?:don'?t|do not) want {THE_SONG} (?:to (?:be |sound |feel ))?"
    rf"(?:about|too \w+|like a|mentioned|{SENSITIVE_STYLE})",
)
# These are instructions only at the start of a clause: "he knows nothing about cars" is a story.
OPENING_DIRECTIVES = (
    rf"(?:{DO_NOT}|never|can'?t) (?:say|promise|imply|suggest)"
    r"(?! (?:yes|no|never|die|much|sorry|i(?: didn'?t| never|'?m surprised)|\w+ without"
    r"|(?:\w+ ){0,4}(?:enough|often))\b)",
    rf"{DO_NOT} (?:name|(?:call|tell|remind|describe|compare|blame|upset|ask|wish) {THEM}"
    r"|call it|make (?:him|her|them) (?:cry|sad|feel (?:bad|old|guilty))"
    r"|let on|give it away|use (?:his|her|their) \w*\s?name)",
    rf"nothing (?:about|with|personal|like|that (?:sounds|says|mentions|\w+ {THEM})|too \w+"
    rf"|{SENSITIVE_STYLE})(?! (?:him|her|you|them|it) (?:is|was|has|ever)\b)",
    rf"no (?:[\w'-]+,? ){{1,7}}{WORDING}(?:{CLAUSE_END}|(?= (?:{PLEASE}|or|s?he|they|it)\b))",
    r"no (?:angels?|heaven|god|religion|pity|battles?|demons|warrior|get well|clich[eé]s|'\w+)",
    r"(?:(?<=please )|(?<=pl[sz] ))no(?! more)",
    r"leave out|(?:leave|keep) (?:[\w']+ ){1,3}out(?: of (?:it|this))?(?=\W*$|,)"
    r"|steer (?:clear of|away from)",
    r"avoid(?= (?!(?:the|a|all|getting|being) )\w+ \w)|(?:avoid|skip) (?:the (?:subject|topic"
    r"|part)|any\w*)",
    rf"go (?:easy|light) on (?:[\w']+ )+{WORDING}|go gentl[ey]|tread (?:carefully|lightly)",
    r"be (?:sensitive|tactful|subtle|vague|careful (?:with|about) (?:the word|that|how))",
    rf"keep {THE_SONG} (?:\w+ )?(?:simple|gentle|vague|general|neutral|positive|light|short|calm"
    r"|soft|subtle|low[ -]key|about|in the present|upbeat|happy|hopeful|cheerful|platonic"
    r"|clean)(?! and (?!don'?t|no\b|not))",
    rf"not {SENSITIVE_STYLE} {PLEASE}",
    rf"not too {SENSITIVE_STYLE}|be careful(?=, (?:s?he|they))|call me (?:his|her|their|a) friend",
    rf"(?<=so )(?:{PLEASE} )?don'?t(?=\W*$)|make {THE_SONG} (?:all )?about (?!you|(?:him|her)self)",
    rf"make {THE_SONG} (?:sound|seem|look) (?:like|normal)|not an? (?:\w+ ){{1,3}}song",
)
# These are usually instructions, but "no pain, no worries" is a wish.
LIKELY_DIRECTIVES = (
    rf"{DO_NOT} (?:use(?! (?:my|your|all|up|it|the)\b)|make {THE_SONG}(?! weird)"
    r"|call me (?:his|her|mom|mum|dad)|add|lecture|preach|lay it on|(?:be"
    rf"|get) too {SENSITIVE_STYLE})",
    r"(?:i|we) (?:can'?t|cannot|don'?t want to|won'?t|would rather not) say(?! (?:it|this|how)\b)",
    r"no(?! (?:more|one|matter|pressure|regrets?|idea|way|stress|drama|worries|work|alarms?)\b)"
    rf"(?:(?<=so no)|(?<=^no)(?=.* (?:or|no|{PLEASE})\b))",
    rf"(?:i )?(?:just )?want {THE_SONG} (?:to be )?(?:gentle|simple|soft)",
    rf"make {THEM} (?:laugh|smile|feel \w+){CLAUSE_END}|(?<=just )take the mick(?:ey)?",
)
UNAWARE = r"(?:doesn'?t|don'?t|does not|do not) know"
# A sentence with one of these is a secret, or is about the song and its audience.
PRIVACY_MARKERS = (
    rf"(?<!\bi )(?<!\bwe )(?<=\w ){UNAWARE}(?: (?:it|this|that|about \w+))? yet(?! how| what"
    r"|,? but s?he)",
    rf"(?:s?he|they|kids|family|friends|parents) {UNAWARE}(?:(?: about)? this|(?=\W*$| so )"
    r"| (?:that )?(?:i|we)(?:'?m|'?re| am| are| know| found)| how (?:bad|ill|sick|long))",
    rf"(?:haven'?t|not|hasn'?t) (?:been told|(?:told|telling) (?:{THEM}|anyone|the \w+))"
    r"(?= yet|\W*$|,| so | about)",
    r"(?:^\W*|(?:but|and) )(?:nobody|no one) (?:else )?knows(?= yet| so |\W*$)|only told me",
    r"(?:doesn'?t|don'?t) want (?:\w+ ){1,2}(?:to know|knowing)",
    r"(?:it|that|this)(?:'?s| is) (?:still |all )?(?:a secret|a surprise|private|confidential)",
    r"(?:s?he|they) ha(?:s|ve) no (?:idea|clue) (?:that )?(?:i|we)(?:'?m|'?re| am| are)",
    r"(?:not|isn'?t) out to|(?:doesn'?t|don'?t) like (?:people|anyone) (?:to know|knowing)",
    r"(?:hate|want) (?:for )?(?:that|this) to be in|not (?:very )?religious(?: at all)?(?: btw"
    r"| so|\W*$)",
    r"(?:^\W*|, |(?:please|but|just) )(?:keep|bear) in mind|(?:if|whether) (?:this|it"
    r"|that)(?:'?s| is) relevant",
    r"the (?:song|lyrics) (?:needs?|has|have) to|(?:language|words) (?:works?|would be|are) best",
    r"(?:sensitive|touchy|self.conscious) about|(?:sore|touchy|sensitive) (?:subject|topic|point)",
    r"(?:doesn'?t like|hates|can'?t stand|sick of) (?:(?:to talk|talking) about (?:it|that)"
    r"|being (?:reminded|pitied|(?:called|told s?he'?s) (?:an? )?(?:brave|strong|inspir\w+|hero"
    r"|special|angel))|the word|pity"
    r"|(?:\w+ ){0,3}(?:warrior|fighter|battle|journey|hero) (?:stuff|talk|language))",
    r"fyi|for context|for background|for your info\w*|between (?:you and me|us),|off the record",
    r"^\W*(?:note|context|background) ?[:-]|^\W*(?:nb|(?:mom|mum|dad) here)",
    r"just so you know,? (?:s?he|my|her|his|they)",
    r"(?:will|ll|gonna|going to|want to|plan to) (?:be listening|(?:be )?(?:play|hear)(?:ing)? "
    r"(?:this|the song|it (?:at|to|for|down|over|in))(?! (?:but|year|season|summer|week)))",
    r"this (?:song )?is (?:only|just) for me|this song is (?:his|her|their) (?:present|gift)",
    r"(?:i|we) (?:just )?need something (?:for|to play|that)",
)
PRIVACY_MARKER_PATTERN = CompositePattern(
    rf"(?:^|\b)(?:{'|'.join(PRIVACY_MARKERS)})(?![a-z])", PRIVACY_MARKERS, re.IGNORECASE
)
DIRECTIVE_PATTERN = CompositePattern(
    rf"\W{{0,3}}\b{LINK}{{0,3}}{NO_SUBJECT}(?:{'|'.join(CLEAR_DIRECTIVES)})\b"
    rf"|{CLAUSE_START}(?:{'|'.join(OPENING_DIRECTIVES)})\b",
    CLEAR_DIRECTIVES + OPENING_DIRECTIVES,
    re.IGNORECASE,
)
LIKELY_DIRECTIVE_PATTERN = CompositePattern(
    rf"{CLAUSE_START}(?:{'|'.join(LIKELY_DIRECTIVES)})\b", LIKELY_DIRECTIVES, re.IGNORECASE
)
CANDIDATE_WORD = (
    r"(?:avoid|skip|omit|ignore|delete|scra(?:p|tch)|leave|stick to|focus on|mention\w*|say(?:ing)?"
    r"|write|put|use|includ\w+|refer|talk|tell(?:ing)?|told|s[iou]ng|lyrics|words?|lines?|jokes"
    r"|tone|tense|sounds?|part|bit|context|background|note|(?:not|\w+n'?t|supposed to|you) know"
    r"|private|limits|quiet|upsets?|embarrass\w*|mortified|careful\w*|subtle|vague|discreet"
    rf"|(?:any|no)thing (?:about|on)|{SENSITIVE_STYLE}|{PLEASE})"
)
# The start of a clause with a word about wording or secrecy.
CANDIDATE_PATTERN = LazyPattern(
    rf"(?i){CLAUSE_START}(?=(?:(?! so | but )[^,])*\b{CANDIDATE_WORD}\b)"
)
# "Don't mention it" and "he doesn't know yet" withhold what was told just before.
BACK_REFERENCE_PATTERN = LazyPattern(
    r"(?i)\b(?:(?:mention|include|refer to|bring|about|into|put|leave|say|on|at|from|want) "
    r"(?:any of |all )?(?:that|this|it)"
    rf"(?:{CLAUSE_END}|(?= (?:out|up|in|at all|part|bit|though|directly|mentioned|{PLEASE})\b))"
    r"|keep (?:that|this) (?!one)|go there|(?:that|this) should|not (?:for|in) the (?:song|lyrics)"
    rf"|(?:knows?|told|telling|tell)(?: (?:{THEM}|anyone|it|this|that))?(?: yet)?\W*$)"
)
# After an aside, "it upsets him" explains it.
EXPLANATION_PATTERN = LazyPattern(
    r"(?i)\W*(?:(?:it|that)(?:'?s|'?ll| is| will| would)? (?:\w+ ){0,2}"
    rf"(?:upsets?|sore|raw|sensitive|touchy|painful|complicated|soon|makes? {THEM})\b"
    r"|(?:s?he|they)(?:'?s|'?d| is| would)? (?:\w+ )?(?:hates? (?:it|that)|upset|livid|sensitive"
    r"|embarrassed|ashamed|mortified|private|sick of|do(?:es)?n'?t (?:like|want) (?:it|that|to))"
    r"|long story|(?:thanks|thank you)\W*$)"
)
# "Don't say that. Just say I'm here"
SUBSTITUTE_PATTERN = LazyPattern(
    rf"(?i)(?:^|(?<=[.!] )){LINK}{{0,3}}say (?:that )?(?=(?:i|we|s?he)\b)"
)
# Beside an aside in the last answer, a fact that is no wish is the aside's background.
BACKGROUND_PATTERN = LazyPattern(
    r"(?i)\W*(?:(?:s?he|they|we|honestly)(?:'?s|'?re|'?ve)?"
    r"|(?:his|her|their|both|my) (?:\w+ ){1,2}(?:is|are|was|will|has|had|just|\w+n'?t))\b"
    r"(?!.*\b(?:hop(?:e|ing)|wish|wants?|deserves?|loves?|loved|proud|miss|dreams?|own)\b)"
)
# "Don't mention her age" and "it's a surprise" are no evidence of a hardship.
MINOR_ASIDE_PATTERN = LazyPattern(
    r"(?i)\b(?:(?:mention|say|about|up) (?:\S+ ){0,3}(?:age|old|\d+|(?:thir|for|fif|six)ty)"
    r"|it (?:\w+ )?(?:light|upbeat|short|clean|weird)|at (?:\w+ ){1,2}(?:party|dinner|do"
    r"|ceremony)|make \w+ cry|emotional|only \d|use (?:they|she|he)|make \w+ (?:laugh|smile"
    r"|feel)|surprise|no (?:idea|clue)|propos\w+"
    r"|chees\w+|s[ao]ppy|mushy|swear\w*)\b"
)
