from pydantic import EmailStr, TypeAdapter, ValidationError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from clipband.curators.models import CuratorRecord
from clipband.curators.passwords import hash_password
from clipband.errors import ConflictError, InvalidInputError, NotFoundError
from clipband.schemas import ApiModel

NEXT_TOKEN_VERSION = CuratorRecord.token_version + 1


class Curator(ApiModel):
    email: str
    is_enabled: bool


def normalize_email(email: str) -> str:
    return email.strip().lower()


def parse_email(email: str) -> str:
    try:
        return normalize_email(TypeAdapter(EmailStr).validate_python(email))
    except ValidationError as error:
        raise InvalidInputError(f"{email!r}: {error.errors()[0]['msg']}") from error


async def list_curators(connection: AsyncConnection) -> list[Curator]:
    rows = await connection.execute(select(CuratorRecord).order_by(CuratorRecord.email))
    return [Curator.model_validate(row) for row in rows]


async def create_curator(connection: AsyncConnection, email: str, password: str) -> None:
    curator_id = await connection.scalar(
        insert(CuratorRecord)
        .values(email=parse_email(email), password_hash=await hash_password(password))
        .on_conflict_do_nothing()
        .returning(CuratorRecord.id)
    )
    if curator_id is None:
        raise ConflictError(f"a curator with the address {email!r} already exists")


async def update_curator(connection: AsyncConnection, email: str, **values: object) -> None:
    result = await connection.execute(
        update(CuratorRecord).where(CuratorRecord.email == normalize_email(email)).values(values)
    )
    if result.rowcount == 0:
        raise NotFoundError(f"no curator has the address {email!r}")


async def change_password(connection: AsyncConnection, email: str, password: str) -> None:
    password_hash = await hash_password(password)
    await update_curator(
        connection, email, password_hash=password_hash, token_version=NEXT_TOKEN_VERSION
    )


async def disable_curator(connection: AsyncConnection, email: str) -> None:
    await update_curator(connection, email, is_enabled=False, token_version=NEXT_TOKEN_VERSION)


async def enable_curator(connection: AsyncConnection, email: str) -> None:
    await update_curator(connection, email, is_enabled=True)


async def revoke_tokens(connection: AsyncConnection, email: str) -> None:
    await update_curator(connection, email, token_version=NEXT_TOKEN_VERSION)
