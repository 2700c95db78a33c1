import pytest

from tests.support.text_stages import format_spellings


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7", "seven"),
        ("0", "zero"),
        ("365", "three hundred and sixty five"),
        ("1,000,000", "one million"),
        ("26.2", "twenty six point two"),
        ("21st", "twenty first"),
        ("100TH", "one hundredth"),
        ("#1", "number one"),
        ("our No. 1", "our number one"),
        ("No. 1 dad", "number one dad"),
        ("no 1 like you", "no one like you"),
        ("1/2 a cake", "half a cake"),
        ("my other 1/2", "my other half"),
        ("room 101", "room one oh one"),
        ("F-150", "f one fifty"),
        ("a $5 ring", "a five dollar ring"),
        ("£10 notes", "ten pound notes"),
        ("-5", "minus five"),
        ("2½", "two and a half"),
        ("24/7", "twenty four seven"),
        ("a 100 times", "a hundred times"),
        ("40-year-old", "forty year old"),
        ("４０", "forty"),
        ("4️⃣0️⃣", "forty"),
        ("007", "oh oh seven"),
        ("555-0123", "five five five oh one two three"),
    ],
)
def test_numbers_are_sung_as_spoken(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1987", "nineteen eighty seven"),
        ("1905", "nineteen oh five"),
        ("2000", "two thousand"),
        ("2024", "twenty twenty four"),
        ("'05", "oh five"),
        ("'90s", "nineties"),
        ("100s of times", "hundreds of times"),
        ("her 21 st birthday", "her twenty first birthday"),
        ("the U14s", "the under fourteens"),
        ("80’s", "eighties"),
        ("1960s", "nineteen sixties"),
        ("1950–2020", "nineteen fifty to twenty twenty"),
        ("1950 - 2020", "nineteen fifty to twenty twenty"),
    ],
)
def test_years_and_decades_are_sung_as_spoken(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mar 3", "march third"),
        ("3am-5am", "three a m to five a m"),
        ("Ft. Worth", "fort worth"),
        ("6 ft 2", "six foot two"),
        ("Apt. 4", "apartment four"),
        ("R&B", "r and b"),
        ("A+", "a plus"),
        ("M&Ms", "m and m's"),
        ("Rev. Jones", "reverend jones"),
        ("Henry V", "henry the fifth"),
        ("221B Baker St", "two twenty one b baker street"),
    ],
)
def test_abbreviation_is_read_from_its_context(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("May 5", "may fifth"),
        ("Sat 12 Jun", "saturday twelfth of june"),
        ("Sep 9", "september ninth"),
        ("25/12", "december twenty fifth"),
        ("9/11", "nine eleven"),
        ("Dec. 25", "december twenty fifth"),
        ("the 14th March", "the fourteenth of march"),
        ("3/14/1987", "march fourteenth nineteen eighty seven"),
        ("14.03.87", "march fourteenth eighty seven"),
        ("2027-03-04", "march fourth twenty twenty seven"),
        ("in May 5 years ago", "in may five years ago"),
        ("Happy 30th April", "happy thirtieth april"),
        ("Happy 18th Jan", "happy eighteenth jan"),
        ("You're 21 May all go well", "you're twenty one may all go well"),
        ("the sun 93 million miles away", "the sun ninety three million miles away"),
    ],
)
def test_dates_are_sung_as_spoken(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    "text",
    ["Rev It Up", "LET IT RIP", "I believe in US", "I LOVE LA LA LA", "my friend Raf", "my x"],
)
def test_word_that_resembles_an_abbreviation_is_not_expanded(text):
    assert format_spellings(text) == text.lower()


def test_ambiguous_date_names_no_month():
    assert format_spellings("03/04/1987") == "three four nineteen eighty seven"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5:30", "five thirty"),
        ("6:05", "six oh five"),
        ("9:00", "nine o'clock"),
        ("5.30pm", "five thirty p m"),
        ("3 am", "three a m"),
        ("9-5", "nine to five"),
        ("$1", "one dollar"),
        ("£2.50", "two pounds fifty"),
        ("$0.99", "ninety nine cents"),
        ("20€", "twenty euros"),
        ("$5k", "five thousand dollars"),
        ("$2 million", "two million dollars"),
        ("100%", "one hundred percent"),
        ("7lbs", "seven pounds"),
        ("at 6.30", "at six thirty"),
        ("5:00 o'clock", "five o'clock"),
        ("9:15-5:30", "nine fifteen to five thirty"),
        ("$5-10", "five to ten dollars"),
        ("20 €", "twenty euros"),
        ("a 2hr drive", "a two hour drive"),
        ("our 40-km ride", "our forty kilometer ride"),
        ("20 min late", "twenty minutes late"),
        ("5ft 2in", "five foot two"),
        ("-10°C", "minus ten degrees"),
        ("10 000 steps", "ten thousand steps"),
        ("1825 days", "one thousand eight hundred and twenty five days"),
        ("6'2\"", "six foot two"),
    ],
)
def test_times_amounts_and_measures_are_sung_as_spoken(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dr. Lee", "doctor lee"),
        ("Elm Dr.", "elm drive"),
        ("at St. Mary's", "at saint mary's"),
        ("on Main St.", "on main street"),
        ("Mr & Mrs", "mister and missus"),
        ("5 & 6", "five and six"),
        ("Xmas", "christmas"),
        ("U.S.A.", "u s a"),
        ("the US", "the u s"),
        ("just US", "just us"),
        ("in LA", "in l a"),
        ("NHS", "n h s"),
        ("BFFs", "b f f's"),
        ("NASA", "nasa"),
        ("the RAF", "the r a f"),
        ("RIP Dad", "r i p dad"),
        ("L-O-V-E", "l o v e"),
    ],
)
def test_abbreviations_are_sung_as_spoken(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("u r gr8", "you are great"),
        ("bday", "birthday"),
        ("4ever!", "forever"),
        ("w/ ppl", "with people"),
        ("I ❤️ you", "i love you"),
        ("love you x100", "love you times one hundred"),
        ("w/you", "with you"),
        ("love you xxx", "love you"),
        ("🎂 x", "x"),
        ("Generation X", "generation x"),
    ],
)
def test_chat_spellings_are_sung_as_words(text, expected):
    assert format_spellings(text) == expected


@pytest.mark.parametrize(
    "symbol", ["🎣😂", "👨‍👩‍👧", "🇮🇪", "❤️", ":)", ":D", ";-P", "<3", "xD", "™", "—"]
)
def test_emoji_and_emoticons_are_not_sung(symbol):
    assert format_spellings(f"cake {symbol} time") == "cake time"
