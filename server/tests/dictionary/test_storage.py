import psycopg
import pytest

from clipband.dictionary.storage import replace_dictionary
from tests.fixtures.dictionary import build_entry


async def test_failed_replacement_keeps_the_old_dictionary(client, dictionary, store_dictionary):
    duplicates = {build_entry("twin", "noun", "one"): [], build_entry("twin", "noun", "two"): []}

    with pytest.raises(psycopg.errors.UniqueViolation):
        await store_dictionary(duplicates)

    assert (await client.get("/dictionary/harbour")).status_code == 200


async def test_readers_use_the_old_dictionary_during_a_replacement(client, dictionary, database):
    async with database.begin() as connection:
        await replace_dictionary(connection, {build_entry("quay", "noun", "a dock"): {"quay"}})

        response = await client.get("/dictionary/harbour")

    assert response.status_code == 200
