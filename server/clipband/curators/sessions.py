"""Exchanges a curator's password for a signed token, and a token for its curator."""

from datetime import UTC, datetime, timedelta

import jwt
from sqlalchemy import select

from clipband.curators.accounts import Curator, normalize_email
from clipband.curators.models import CuratorRecord
from clipband.curators.passwords import verify_password
from clipband.curators.signing_secret import require_signing_secret
from clipband.errors import AuthenticationError
from clipband.services import Services

TOKEN_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(hours=8)
ENABLED_CURATORS = select(CuratorRecord).where(CuratorRecord.is_enabled)


def load_signing_key(services: Services) -> jwt.Key:
    return jwt.Key.from_secret(require_signing_secret(services.settings), TOKEN_ALGORITHM)


async def issue_token(services: Services, email: str, password: str) -> str:
    """An unknown address, a disabled account and a wrong password fail identically."""
    async with services.database.connect() as connection:
        result = await connection.execute(ENABLED_CURATORS.filter_by(email=normalize_email(email)))
        curator = result.one_or_none()
    is_verified = await verify_password(password, curator.password_hash if curator else None)
    if curator is None or not is_verified:
        raise AuthenticationError("the email address or the password is incorrect")
    claims = {
        "sub": str(curator.id),
        "version": curator.token_version,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(services))


async def authenticate_token(services: Services, token: str) -> Curator:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(services),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "version", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError("the token is invalid or has expired; log in again") from error
    async with services.database.connect() as connection:
        result = await connection.execute(
            ENABLED_CURATORS.filter_by(id=int(claims["sub"]), token_version=claims["version"])
        )
        curator = result.one_or_none()
    if curator is None:
        raise AuthenticationError("the session has ended; log in again")
    return Curator.model_validate(curator)
