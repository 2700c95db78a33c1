"""Conversion of numbers, dates, times, amounts and measures to the words that people say."""

import re
from collections.abc import Callable
from typing import Literal

from keepsong.engine.pronunciation.data_files import load_table

MONTHS = """january february march april may june july august september october november
    december""".split()
CURRENCIES = {"$": "dollar", "£": "pound", "€": "euro", "₹": "rupee"}
MAGNITUDES = {"k": "thousand", "m": "million", "b": "billion", "bn": "billion"}
FRACTIONS = {
    "1/2": "a half",
    "1/3": "a third",
    "1/4": "a quarter",
    "2/3": "two thirds",
    "3/4": "three quarters",
}
YEAR_RANGE = range(1100, 2100)
MAX_CARDINAL_DIGIT_COUNT = 15
# A longer number without separators is a code, such as a phone number.
MAX_SIGNIFICANT_DIGIT_COUNT = 4

NUMBER = r"(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?"
WORD_END = r"(?![a-z])"


def spell_integer(number: int, form: Literal["cardinal", "ordinal", "year"] = "cardinal") -> str:
    # Imported on first use, because the package loads all of its languages.
    from num2words import num2words

    return str(num2words(number, to=form))


def spell_digits(digits: str) -> str:
    return " ".join("oh" if digit == "0" else spell_integer(int(digit)) for digit in digits)


def spell_quantity(number: str) -> str:
    """Spell a match of NUMBER as an amount, never as a year."""
    digits, _, decimals = number.replace(",", "").partition(".")
    if len(digits) > MAX_CARDINAL_DIGIT_COUNT:
        return spell_digits(digits + decimals)
    words = spell_integer(int(digits))
    return f"{words} point {spell_digits(decimals)}" if decimals else words


def spell_number(number: str) -> str:
    """Spell a match of NUMBER as a year, a code or an amount, according to its form."""
    if not number.isdigit() or number == "0":
        return spell_quantity(number)
    if number.startswith("0") or len(number.rstrip("0")) > MAX_SIGNIFICANT_DIGIT_COUNT:
        return spell_digits(number)
    if len(number) == 4 and int(number) in YEAR_RANGE:
        return spell_integer(int(number), "year")
    return spell_quantity(number)


def spell_ordinal(digits: str) -> str:
    return spell_integer(int(digits.replace(",", "")), "ordinal")


def spell_iso_date(match: re.Match[str]) -> str:
    year, month, day = match.groups()
    return f"{MONTHS[int(month) - 1]} {spell_ordinal(day)} {spell_number(year)}"


def spell_local_date(match: re.Match[str]) -> str:
    """Name the month only if it is unambiguous: 3/4/1987 is "three four nineteen eighty-seven"."""
    first, second = int(match["first"]), int(match["second"])
    year = spell_number(match["year"]) if "year" in match.groupdict() else ""
    month, day = sorted((first, second))
    if 1 <= month <= len(MONTHS) and (day == month or len(MONTHS) < day <= 31):
        return f"{MONTHS[month - 1]} {spell_ordinal(str(day))} {year}"
    return f"{spell_integer(first)} {spell_integer(second)} {year}"


def spell_time(match: re.Match[str]) -> str:
    hour, minutes, meridiem = match["hour"], match["minutes"], match.groupdict().get("meridiem")
    words = [spell_quantity(hour)]
    if minutes and minutes != "00":
        words.append(spell_number(minutes))
    elif not meridiem:
        words.append("o'clock" if 1 <= int(hour) <= 12 else "hundred")
    if meridiem:
        words.append(f"{meridiem}.m.")
    return " ".join(words)


def spell_money(match: re.Match[str]) -> str:
    amount, unit = match["amount"], CURRENCIES[match["currency"]]
    if magnitude := match["magnitude"]:
        return f"{spell_quantity(amount)} {MAGNITUDES[magnitude.lower()]} {unit}s"
    whole, _, decimals = amount.partition(".")
    cents = spell_quantity(decimals.ljust(2, "0")) if decimals.strip("0") else ""
    if whole == "0" and cents:
        return f"{cents} {'pence' if unit == 'pound' else 'cents'}"
    return f"{spell_quantity(whole)} {unit}{'' if whole == '1' else 's'} {cents}"


def spell_plural(match: re.Match[str]) -> str:
    """Spell a decade such as "90s", or another plural number."""
    words = spell_number("2000" if match[1] == "00" else match[1])
    if words.endswith("y"):
        return f"{words.removesuffix('y')}ies"
    return f"{words}es" if words.endswith("x") else f"{words}s"


def spell_measure(match: re.Match[str]) -> str:
    """A hyphenated unit is singular: "10-min" is "ten minute"."""
    amount, hyphen, unit = match.groups()
    singular, plural = load_table("units.txt")[unit.lower()].split(", ")
    return f"{spell_quantity(amount)} {singular if amount == '1' or hyphen else plural}"


CURRENCY = f"(?P<currency>[{''.join(CURRENCIES)}])"
AMOUNT = f"(?P<amount>{NUMBER})(?:(?P<magnitude>{'|'.join(MAGNITUDES)}){WORD_END})?"
UNIT = "|".join(map(re.escape, load_table("units.txt")))

# Applied in order. The last reading takes every remaining digit.
READINGS: tuple[tuple[str, Callable[[re.Match[str]], str]], ...] = (
    (r"(\d{4})[-/.](0?[1-9]|1[0-2])[-/.]([0-3]?\d)(?!\d)", spell_iso_date),
    (r"(?P<first>\d\d?)([-/.])(?P<second>\d\d?)\2(?P<year>\d{4}|\d\d)(?!\d)", spell_local_date),
    (r"^[-−](?=\d)", lambda _: "minus"),
    (r"(\d\d?:\d\d)[-–](?=\d)", lambda match: f"{match[1]} to"),
    (r"(?<=\d[ap]m)[-–](?=\d)", lambda _: "to"),
    (rf"(?P<hour>\d\d?)(?:[:.](?P<minutes>\d\d))?(?P<meridiem>[ap])\.?m{WORD_END}", spell_time),
    (r"(?P<hour>\d\d?):(?P<minutes>[0-5]\d)(?!\d)", spell_time),
    (CURRENCY + AMOUNT, spell_money),
    (AMOUNT + CURRENCY, spell_money),
    (r"(?:\d{3}-){1,2}\d{4}(?!\d)(?<!00)", lambda match: spell_digits(match[0].replace("-", ""))),
    (rf"(\d{{1,9}}(?:,000)?)(?:st|nd|rd|th){WORD_END}", lambda match: spell_ordinal(match[1])),
    (r"([3-7])(?:'|ft)(?=\d)", lambda match: f"{spell_number(match[1])} foot"),
    (rf"(\d+)'?s{WORD_END}", spell_plural),
    (rf"(?:{'|'.join(FRACTIONS)})(?![\d/])", lambda match: FRACTIONS[match[0]]),
    (r"(?<!/)(?P<first>\d\d?)/(?!\1\b)(?P<second>\d\d?)(?![\d/])", spell_local_date),
    (r"(\d+)[x×](?=\d)", lambda match: f"{match[1]} by"),
    # A range has two different numbers, unlike "50-50" and "1-2-3".
    (r"(?<!-)(\d+)[-–](?!\1\b)(?=\d++(?!-\d))", lambda match: f"{spell_number(match[1])} to"),
    (rf"({NUMBER})(-?)({UNIT}){WORD_END}", spell_measure),
    (r"#(?=\d)", lambda _: "number"),
    (NUMBER, lambda match: spell_number(match[0])),
)


def spell_numerals(token: str) -> str:
    """Return token with each numeric expression replaced by words. Digits must be ASCII."""
    for pattern, spell in READINGS:
        token = replace_numerals(token, pattern, spell)
    return token


def replace_numerals(token: str, pattern: str, spell: Callable[[re.Match[str]], str]) -> str:
    flags = re.ASCII | re.IGNORECASE
    return re.sub(rf"(?<!\d){pattern}", lambda match: f" {spell(match)} ", token, flags=flags)
