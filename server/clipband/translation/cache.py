"""Translations stored in PostgreSQL and shared by all learners."""

from hashlib import sha256

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.translation.models import TranslationRecord

TRANSLATION_QUERY = select(TranslationRecord.text).where(
    TranslationRecord.lang == bindparam("lang"),
    TranslationRecord.source_sha256 == bindparam("source_sha256"),
)


def build_cache_key(lang: str, source_text: str) -> dict[str, str | bytes]:
    return {"lang": lang, "source_sha256": sha256(source_text.encode()).digest()}


async def find_translation(connection: AsyncConnection, lang: str, source_text: str) -> str | None:
    return await connection.scalar(TRANSLATION_QUERY, build_cache_key(lang, source_text))


async def save_translation(
    connection: AsyncConnection, lang: str, source_text: str, translated_text: str
) -> None:
    await connection.execute(
        insert(TranslationRecord)
        .values(**build_cache_key(lang, source_text), text=translated_text)
        .on_conflict_do_nothing()
    )
