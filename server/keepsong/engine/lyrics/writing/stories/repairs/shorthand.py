"""Shorthand, layout and omitted words that span more than one word."""

SENTENCE_START = r"(?:^|(?<=[.!?\n]))[^\w\"“]{0,8}"

SHORTHAND_REPLACEMENTS = {
    rf"{SENTENCE_START}r\.?i\.?p\b\.?|(?<!it )(?<!er )(?<!\ba )\brip\W*$": " rest in peace, ",
    r"\b(born) (?=\d{4}\b(?! miles| km))": r"\1 in ",
    r"\b(?:(?<!\ba )(\d+)x|(?-i:x)(\d+))\b|(?<!\d) (?-i:x) (\d+)\b": r" \1\2\3 times",
    r"(?-i:\bX(\d+)\b)": r"X-\1",  # "BMW X5" at the end of a line would repeat the line.
    r"\b((?:more|less|fewer)(?: (?!(?:and|or|but|with|for|of|to|no|than|is)\b)\w+){1,2})"
    r" (?=(?:more|less|fewer) )": r"\1, ",
    r"\b(loves?|loved|likes?|liked|enjoys|hates|is|was|are) ?:(?![()DP]\B)": r"\1 ",
    r"(?m)^ ?\d[.)] |(?<= )[2-5]\) ": ". ",  # List numbers
    r"\b((big|good|bad|great|long) (?!and|or)\w+) (?=\2 )": r"\1, ",
    r"\b((?:my|our) (?:son|daughter|sister|brother|friend|niece|nephew|dog|cat))s"
    r"(?= (?:first(?= (?!aid)\w)|last (?:day|game)|\d+(?:st|nd|rd|th)|birthday|wedding|graduation"
    r"|new|face(?! down))\b)": r"\1's",
    r"\b(s[aiu]ng(?:s|ing)?|danc\w+ to) ((?-i:let it go|let it be|my way|my girl|stand by me"
    r"|lean on me|you are my sunshine|i will survive|shake it off|at last))"
    r"\b(?!'| home)": r'\1 "\2"',
    r"\b(?=r rated|u turn|v neck|t shirt|t rex|x ray)(\w) ": r"\1-",
    rf"{SENTENCE_START}known(?= (?:her|him|them|you|u)\b)": " I've known",
    rf"{SENTENCE_START}friends(?= for \w+ \w+,? (?:before|until|then))": " we were friends",
    rf"{SENTENCE_START}(?:been )?(best )?friends(?= since| for \d| \d+ y)": (
        r" we've been \1friends"
    ),
    rf"{SENTENCE_START}do(?= anything for (?!h[ie][mr]\b))": " would do",
    r"\b(\w*parents)(?= (?:\d+(?:st|nd|rd|th)|anniversary|wedding|golden|farm|house)\b)": r"\1'",
    r"\b((?:the|my|a|her|his|our)(?: [\w']+)?(?<! to) drive) thru\b(?! the\b)": r"\1-thru",
    r"\b((?:a|more|long|good) (?:lie|sleep)) (ins\b|in(?= (?:and|on|every|for)\b| ?[.,!]|$))": (
        r"\1-\2"
    ),
    rf"{SENTENCE_START}promise\W*$": " I promise",
    r"\b(under) (\d+s)\b": r"\1-\2",
    r"\b(one|left|right|single|empty|red) (handed(?:ly)?)\b(?! (?:me|us|it|him|her|the|a|out)\b)": (
        r"\1-\2"
    ),
    r"\b(a|my|our|best|big|little|lil|fav\w*) cuz\b(?=\W*$)|\b(my|our) cuz\b": r"\1\2 cousin",
    r"(?<!just),? cuz(?= ?[.!]|\W*$)": ", cousin",
    r"^(?=(?:hinge|tinder)(?: lol| haha)? ?(?:[.!]|,[^,]*$|$))": "on ",
    r"\b((?:her|his|your|their|the|a) never) (?=ending\b)": r"\1-",
    r"\b(?<!he )(colou?r) (?=coded \w+s\b)": r"\1-",
    r"\b((?:an?|her|his|with|for|of) (?:store|shop|home|hand)) "
    r"(?=(?:bought|cooked|grown|knitted|painted|sewn|written) (?!(?:a|the|by|in|me|us)\b))": r"\1-",
    r"\bwind up (?=merchant)": "wind-up ",
    r"\b(absent|bad|big|even|good|kind|light|mild|open|quick|soft|strong|warm) "
    r"(hearted|mannered|minded|natured|tempered|willed|witted)\b": r"\1-\2",
    r"\b(hen|buck)s(?= (?:night|party)\b)": r"\1's",
    r"\b((?:walk\w*|comes?|came) in) (?=the (?:\w+ )?room (?:just )?(?:lights|lit) up)": r"\1, ",
    r"(?<=\w) now (?=(?:s?he(?:'?s| is)|(?:you|they)(?:'?re| are)) retired\b)": " now that ",
    # An afterthought
    r"\b(?!(?:and|but|or|so|is|was|not)\b)(\w+)"
    r" (?=especially (?:the|his|her|their|my|your|me|when|at|on|in|with|after)\b)": r"\1, ",
    r"\b(?!(?:and|but|so|if|because|think|guess|hope|know|said|says|sure|maybe)\b)(\w+)"
    r" (?=that'?s all(?: ?[.!]|\W*$))": r"\1, ",
    # A question tag
    r", (?:did|does|is|was|has|can|will) s?he(?= ?(?:[.!?]|$))": "",
    r"(?<=\w\w)(?<!why),? (?:did|does|is|was|has|ai)n'?t s?he(?= ?(?:[.!?]|$))": "",
    r"\bpost (its(?= (?:on|in|all|and|everywhere)\b|\W*$)|it(?= notes?\b))": r"post-\1",
    r", like,? (?=really|actually|literally|properly)": ", ",
    r"\bin n out\b": "In-N-Out",
    r"\b((?:good|full|decent|proper) night)s(?= (?:sleep|rest)\b)": r"\1's",
    r"\beach others\b": "each other's",
    r"\b((?:at|out of|round|back to) (?:my )?(?:mum|mom|dad|nan|gran|grandma|nana|nonna))s"
    r"(?= ?[.,!]|$)": r"\1's",
    r"#1\b|\bno\. ?1\b": "number one",
    r",? \(?e\.?g\b\.?,?": ", like",
    r",? \(?i\.e\b\.?,?": ",",
    r"\bph\. ?d\b(?:\.(?= (?-i:[a-z])))?": "PhD",
    r"\b(move|drop|pick) (in|off|up)(?= (?:day|line)\b)": r"\1-\2",
    r"\b((?:school|daycare|nursery|at|after) (?:drop|pick)) (off|up)\b": r"\1-\2",
    r"\btrick or treating\b": "trick-or-treating",
    r"\bfarmers(?= market)": "farmers'",
    r"(?<![\w.&-])a's\b": "A's",
    r"(?-i:(?<=[a-z] )([A-DF])s\b)(?= (?:and|to|in)\b| ?[.,!]|$)": r"\1's",  # Grades
    r"(?<=straight )(?<!as straight )as(?= (?:in|all|and|while)\b| ?[.,!]|$)": "A's",
    r"\b(associate|bachelor|master)s(?= degree)": r"\1's",
    r"\bco (?=(?:op|worker|pilot|parent)s?\b)": "co-",
    r"\bslip (?:n|and) slide": "slip-and-slide",
    r"\band/or\b": "or",
    r"\b(an) rn\b": r"\1 RN",
    r"\b(in|from) hr\b": r"\1 HR",
    r"^ty(?= for\b| so much\b|\W*$)": "thank you",
    r"\bac/dc\b": "AC-DC",
    r"\b(?-i:([A-D]))\+(?!\w)": r"\1-plus",
    r"\b(an? (?-i:[A-D]))-(?!\w)": r"\1-minus",
    r"(?<=\d) - (?=\d)": "-",
    r"~ ?(?=\d)": "about ",
    r"(?<=\d) 1/2\b": " and a half",
    r"\b([4-7])(?:'| ?ft\.? ?)(\d\d?)\b(?:\"|''|”)?": r"\1 foot \2",
    r"\b((?:an?|my|our|her|his|the) \d\d?) ?(?:yo|y/o)\b": r"\1-year-old",
    r"(?<=\d) ?(?:yo|y/o)\b": " years old",
    r"\b(?!the |a year|one year)(\w+) (year|month|week) (olds?)\b": r"\1-\2-\3",
    r"\b((?:mother|father|sister|brother|son|daughter)s?) in law\b(?! school| enf)": r"\1-in-law",
    r"\b(mother|father|sister|brother|son|daughter) in laws\b": r"\1-in-law's",
    r"\b(my|our|the|her|his) in laws\b": r"\1 in-laws",
    r"\b(walk|check|drive|sit|push|pull|grown) (ins|ups)\b": r"\1-\2",
    r"\b((?:at|until|till|by) (?:two|three|four|five|six|seven|eight|nine|ten)) am\b": r"\1 a.m.",
    # An ellipsis or brackets inside a phrase
    r"\b(is|was|the|a|my|and|but|of)(?:\.{2,}|…) ?(?=(?-i:[a-z]))(?!(?:i|s?he|we|it)\b)": r"\1 ",
    r"\b(the|an?|my|our|his|their) \((\w+)\)": r"\1 \2",
    r"\ba[ -]levels\b": "A-levels",
    r"(?<=\d) ([ap])\.?m\b(?:\.(?= (?-i:[a-z])))?": r"\1m",
    r"(?<!\ba )\b(\d+) (min|hr)\b(?= "
    r"(?:later?|early|away|long|to|in|into|for|and|after|before|ago|of)\b|\W*$)": r"\1 \2s",
    r"\(?\bnot (?:jk|joking|kidding)\b\)?": " ",
    r"\bno cap(?= ?[.,!]|\W*$| s?he\b)|(?:^|, )on god\b": " ",
    rf"{SENTENCE_START}(?:just |really )?hoping(?= )": " I'm hoping",
    rf"{SENTENCE_START}(?:just |really )?praying(?= (?:for|that|s?he|they|you)\b)": " I'm praying",
    rf"{SENTENCE_START}(?=both (?:\w+ed|got|had|went|were|took)\b)": " we ",
}
