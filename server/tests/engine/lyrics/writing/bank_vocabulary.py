"""The slots and tags that the phrase bank may use."""

# Sample fillers, by the names of the slots that take them.
SLOT_TEXTS = {
    # From the request.
    "name": ("Al", "Anna", "Tom and Ann", "Grandma and Grandpa"),
    "relation": ("sister",),
    "a_relation": ("a sister",),
    "month": ("April",),
    "date": ("the 9th of April",),
    "age years": ("40",),
    # From motifs.
    "detail toast": ("Rome and waffles", "the way you sing to cats"),
    "quality": ("the way you hum songs",),
    "place title destination": ("Lisbon", "Argentina"),
    "pair things": ("Rome and waffles", "the bread van and tacos"),
    "thing other_thing episode trait food wished": ("the tractor",),
    "habit saying": ("sing to the cat",),
    "nickname keyword": ("Peanut",),
    "profession": ("a midwife",),
    # From a free idea.
    "subject": ("rain", "garlic bread", "missing the last train"),
    "hook refrain message": ("missing the last train",),
}

# The tags other than occasions, moods, bonds, purposes, topics and kinds of wish.
OTHER_TAGS = {
    # Of a song.
    "apart",
    "couple",
    "distant",
    "helped",
    "long_name",
    "pet",
    "solemn",
    "troubled",
    "young",
    # Of a song whose stories tell of a present hardship.
    "absent",
    "baby_loss",
    "bereaved",
    "caregiving",
    "distressed",
    "estranged",
    "heartbroken",
    "ill",
    "memory_loss",
    "recovering",
    "setback",
    "terminal",
    # Of a statement's tone.
    "apology",
    "comic",
    "death",
    "declaration",
    "favor",
    "hardship",
    "lesson",
    "meeting",
    "negative",
    "shared",
    "support",
    "third_party",
    # Of a free idea.
    "ending",
    "idea",
    "images",
    "subject",
    # Of a stanza.
    "deed",
    "first_verse",
    "hands_on",
    "hope",
    "later_verse",
    "joint",
    "memory",
    "nominal",
    "personal",
    "pleasant",
    "remarked",
    "trait",
    "wish",
}
