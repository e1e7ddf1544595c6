"""Reads and replaces the dictionary tables."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import cast

import psycopg
from sqlalchemy import any_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.database import Base
from clipband.dictionary.entries import EntriesByForm, Entry, FormsByEntry
from clipband.dictionary.models import DictionaryEntryRecord, DictionaryFormRecord

ENTRIES_QUERY = (
    select(
        DictionaryFormRecord.form, *(getattr(DictionaryEntryRecord, name) for name in Entry._fields)
    )
    .join(
        DictionaryEntryRecord,
        (DictionaryEntryRecord.word == DictionaryFormRecord.word)
        & (DictionaryEntryRecord.part_of_speech == DictionaryFormRecord.part_of_speech),
    )
    .where(DictionaryFormRecord.form == any_(bindparam("forms")))
)


async def find_entries(connection: AsyncConnection, forms: Iterable[str]) -> EntriesByForm:
    """Return the entries of each form. A form with no entry is absent from the result."""
    entries_by_form = defaultdict(list)
    result = await connection.execute(ENTRIES_QUERY, {"forms": list(forms)})
    for form, *columns in result.all():
        entries_by_form[form].append(Entry(*columns))
    return dict(entries_by_form)


class DictionaryCache:
    """Lets the videos of one feed share lookups, because most of their words are common."""

    def __init__(self) -> None:
        self._requested_forms: set[str] = set()
        self._entries_by_form: EntriesByForm = {}

    async def find_entries(self, connection: AsyncConnection, forms: set[str]) -> EntriesByForm:
        self._entries_by_form |= await find_entries(connection, forms - self._requested_forms)
        self._requested_forms |= forms
        return {form: entries for form in forms if (entries := self._entries_by_form.get(form))}


async def is_dictionary_loaded(connection: AsyncConnection) -> bool:
    return await connection.scalar(select(DictionaryEntryRecord.word).limit(1)) is not None


async def replace_rows(
    connection: AsyncConnection,
    model: type[Base],
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    table_name = model.__tablename__
    # Unlike TRUNCATE, this lock and DELETE let readers use the old rows until the commit.
    await connection.exec_driver_sql(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE")
    await connection.execute(delete(model))
    raw_connection = await connection.get_raw_connection()
    cursor = cast(psycopg.AsyncConnection, raw_connection.driver_connection).cursor()
    async with cursor.copy(f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN") as copy:
        for row in rows:
            await copy.write_row(row)
    await connection.exec_driver_sql(f"ANALYZE {table_name}")


async def replace_dictionary(connection: AsyncConnection, forms_by_entry: FormsByEntry) -> None:
    """Replace the whole dictionary. `connection` must be in a transaction."""
    form_rows = (
        (form, entry.word, entry.part_of_speech)
        for entry, forms in forms_by_entry.items()
        for form in forms
    )
    await replace_rows(connection, DictionaryEntryRecord, Entry._fields, forms_by_entry)
    await replace_rows(
        connection, DictionaryFormRecord, ("form", "word", "part_of_speech"), form_rows
    )
