"""Reads a publication date in the forms that spreadsheets write, and never guesses."""

import re
from contextlib import suppress
from datetime import datetime, timedelta, timezone

from dateutil import parser

from clipband.catalogue.options import parse_publication_time
from clipband.errors import InvalidInputError

YEAR_FIRST_DATE = re.compile(r"\d{4}\D|\d{8}")
NUMERIC_DATE = re.compile(r"\d+[-/. ] ?\d+[-/. ] ?\d+|^\d{6}")
# A date cell that is formatted as a number holds the days since SERIAL_DATE_EPOCH.
SERIAL_DATE = re.compile(r"[4-6]\d{4}(?:[.,]\d+)?")
SERIAL_DATE_EPOCH = datetime.fromisoformat("1899-12-30")
MINUTES_PER_DAY = 24 * 60
# dateutil fills absent fields from a default. These two differ in year, month and day.
DEFAULT_DATES = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-03"))
# dateutil reads GMT+7 as POSIX does, with the opposite sign.
OFFSET_PREFIX = re.compile(r"(?:GMT|UTC) ?(?=[+-]\d)", re.IGNORECASE)


def get_fixed_time_zone(name: str | None, offset_seconds: int | None) -> timezone | None:
    """Refuse an abbreviation, because one such as IST names several zones."""
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name:
        raise ValueError(f"unknown time zone: name={name!r}")
    return None


def parse_complete_date(text: str, day_first: bool, year_first: bool) -> datetime:
    first_time, second_time = (
        parser.parse(
            OFFSET_PREFIX.sub("", text),
            default=default,
            dayfirst=day_first,
            yearfirst=year_first,
            tzinfos=get_fixed_time_zone,
        )
        for default in DEFAULT_DATES
    )
    if first_time != second_time:
        raise ValueError(f"the year, month or day is missing: text={text!r}")
    return first_time


def list_interpretations(text: str) -> list[datetime]:
    if SERIAL_DATE.fullmatch(text):
        minute_count = round(float(text.replace(",", ".")) * MINUTES_PER_DAY)
        return [SERIAL_DATE_EPOCH + timedelta(minutes=minute_count)]
    field_orders = [(False, False)]
    if NUMERIC_DATE.search(text) and not YEAR_FIRST_DATE.match(text):
        field_orders += [(True, False), (False, True)]
    times = set()
    for day_first, year_first in field_orders:
        with suppress(ValueError, ArithmeticError):
            times.add(parse_complete_date(text, day_first, year_first))
    return sorted(times)


def parse_feed_date(text: str, time_zone: str) -> datetime:
    """A time without an offset is in `time_zone`, and a date without a time is its midnight."""
    times = list_interpretations(text)
    if not times:
        raise InvalidInputError(
            f"{text!r} is not a date such as 2027-03-01, 1 March 2027 or 2027-03-01 08:00"
        )
    if len(times) > 1:
        choices = " or ".join(f"{time:%Y-%m-%d} for {time.day} {time:%B %Y}" for time in times)
        raise InvalidInputError(f"the date {text!r} is ambiguous; write {choices}")
    return parse_publication_time(times[0].isoformat(), time_zone)
