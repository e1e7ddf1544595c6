from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from clipband.api.dependencies import ReadConnection
from clipband.dictionary.lookup import look_up_word
from clipband.dictionary.schemas import DictionaryEntry

router = APIRouter(tags=["dictionary"])


@router.get("/dictionary/{word}")
async def get_dictionary_entry(
    word: Annotated[str, Path(max_length=100)],
    connection: ReadConnection,
    response: Response,
    context: Annotated[
        str, Query(max_length=1000, description="The line that contains the word.")
    ] = "",
) -> DictionaryEntry:
    """Resolves an inflection to its headword, and puts the sense that fits `context` first."""
    response.headers["Cache-Control"] = "public, max-age=86400"
    return await look_up_word(connection, word, context)
