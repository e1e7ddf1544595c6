"""Password hashes. bcrypt is slow by design, so it runs off the event loop."""

import asyncio

from passlib.context import CryptContext

from clipband.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 12
# bcrypt cannot hash more.
MAX_PASSWORD_BYTES = 72

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"])


def is_valid_password(password: str) -> bool:
    return (
        password.isprintable()
        and len(password) >= MIN_PASSWORD_LENGTH
        and len(password.encode()) <= MAX_PASSWORD_BYTES
    )


async def hash_password(password: str) -> str:
    if not is_valid_password(password):
        raise InvalidInputError(
            f"a password must have at least {MIN_PASSWORD_LENGTH} characters, all printable, "
            f"and at most {MAX_PASSWORD_BYTES} bytes"
        )
    return str(await asyncio.to_thread(PASSWORD_CONTEXT.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if not is_valid_password(password):
        return False
    if password_hash is None:
        # Hashing takes as long as verifying, so the response time reveals no missing account.
        await hash_password(password)
        return False
    return bool(await asyncio.to_thread(PASSWORD_CONTEXT.verify, password, password_hash))
