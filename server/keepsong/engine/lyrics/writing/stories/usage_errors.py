"""Common errors that only the adjacent words reveal: wrong homophones and learners' grammar."""

CLAUSE_END = r"(?= ?(?:[.,!?]|$))"
PERSON = r"(?:me|us|him|her|them|everyone|everybody|people)"
ROLE = r"(?:boy|father|friend|girl|husband|lady|man|mother|person|teacher|wife|woman)"
OWNER = r"(?:my|our|his|her|their|your)"

HOMOPHONE_REPLACEMENTS = {
    r"\b(?-i:a) (?=(?-i:[aei]|o(?!n[ec])|u(?:[glmp]|n[^i]))\w\w)(?!and\b|eu)": "an ",
    rf"\ban (?=(?:i|s?he|we|they|then|the|{OWNER}) )": "and ",
    r"\b(met|got|get|gets|went|go|goes|going|been|came|drove|halfway) threw\b": r"\1 through",
    rf"\b(i|we|you|u|to|always) no(?= (?:how|that|s?he|i)\b|{CLAUSE_END})": r"\1 know",
    r"\b(never|to|not|don'?t|ever|won'?t) loose\b": r"\1 lose",
    r"\b(a|so|very|and) quite\b(?=(?: (?:wo)?man\b| life\b| night\b)|\W*$)": r"\1 quiet",
    rf"(?<!ed )(?<!s )\bto (fast|much|soon|young){CLAUSE_END}": r"too \1",
    r"\byour (?=(?:my|our|the|a|an|so|such|gonna) )": "you're ",
    r"\b(?:w/?|with) out\b": "without",
    rf"\bthe dr{CLAUSE_END}": "the doctor",
    r"\b(s?he|to|will|gonna|always|never) (?-i:b)(?= )": r"\1 be",
    r"\b(s?he|we|i|they|and me) use to\b": r"\1 used to",
    r"\b(s?he|we|i|they|never) new\b": r"\1 knew",
    r"\b(could|can|still|to|wanna|i) here (?=(?:him|his|her|you|your|them)\b)": r"\1 hear ",
    r"\b(can'?t|couldn'?t|barely|hardly) breath\b": r"\1 breathe",
    rf"\b(the|a|{OWNER}) hole (?=day|family|life|night|thing|time|way|world|year)": r"\1 whole ",
    r"\b(at|rest in) piece\b(?! of)": r"\1 peace",
    r"\b(got|gets?|getting|was) excepted\b": r"\1 accepted",
    r"\b(s?he(?: was| is|'?s)) are\b": r"\1 our",
    r"^are (?=(?:first|last|trip|wedding|honeymoon|holiday|vacation|road|kids)\b)": "our ",
    r"\b(more|better|kinder|harder|rather) then (?=any|ever|me\b|most|words)": r"\1 than ",
    r"\balong time\b": "a long time",
    r"\b(wher)e ever\b": r"\1ever",
    r"\b(what|when|who) ever\b(?= (?:i|s?he|we|you|they|life)\b)": r"\1ever",
    r"\bover (come|came|coming)\b(?= (?:so|a|every|all|his|her))": r"over\1",
    rf"\beveryday(?={CLAUSE_END}| (?:and|for|i|s?he|since|after|at)\b)": "every day",
    r"\b(was|were|am|is|are) suppose to\b": r"\1 supposed to",
}
GRAMMAR_REPLACEMENTS = {
    rf"\b((?:makes?|made|lets?) {PERSON}) to (?=feel|laugh|smile|cry|be\b|believe)": r"\1 ",
    r"\bsince (?=(?:\d+|many|two|three|five|ten) (?:years|months)\b(?! (?:old|ago|of)))": "for ",
    r"\b(s?he) not (?=(?:care|have|know|like|say|speak|talk|want)\b)": r"\1 doesn't ",
    r"\bin (?=(?:afternoon|evening|morning|village|world)(?: ?[.,!]| (?:and|with|s?he|we|i) |$))": (
        "in the "
    ),
    r"\b(i|we) wish (him|her|them) to\b": r"\1 want \2 to",
    r"\b(i|we) wish to (him|her|them)\b": r"\1 wish \2",
    r"\b(i|we) want (?=(?:be|buy|give|go|make|say|see|take|tell|thank)\b)": r"\1 want to ",
    r"\b(s?he) (has|had) always (?=an? |the )": r"\1 always \2 ",
    r"\b(person|man|woman|friend) what (?=i )": r"\1 that ",
    r"\bwe know each other (?=since|for)": "we've known each other ",
    rf"\b(s?he(?: is| was|'?s)) (?=(?:very \w+|good|great|kind|strong) {ROLE}\b)": r"\1 a ",
    r"\b(ha(?:s|ve|d)) (?=(?:very \w+|beautiful|big|good|kind) (?:heart|job|smile|soul)\b"
    r"(?! (?!and|but)))": r"\1 a ",
    # "I want that she passes" and "I wish she will pass" are hopes.
    r"\b(i|we) want (?:that )?(s?he|we|they)(?: should)?\b": r"\1 hope \2",
    rf"\b(i|we) want that (?={OWNER} )": r"\1 hope ",
    r"\bwish(?= (?:that )?(?:s?he|they|you|we|(?:his|her|their|your) \w+) (?:will|can)\b"
    r"| (?:that )?s?he (?:(?!was)\w+s|have|get|find)\b)": "hope",
}
