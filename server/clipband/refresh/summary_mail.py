from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr

from clipband.curators.accounts import list_curators
from clipband.errors import InvalidInputError, ServiceUnavailableError
from clipband.refresh.summary import RefreshSummary
from clipband.refresh.summary_text import format_body, format_subject
from clipband.services import Services
from clipband.settings import Settings

IMPLICIT_TLS_PORT = 465


def build_mail_config(settings: Settings) -> ConnectionConfig:
    if settings.smtp_host is None or settings.mail_from is None:
        raise InvalidInputError("mailing the summary requires SMTP_HOST and MAIL_FROM")
    has_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_SSL_TLS=has_implicit_tls,
        MAIL_STARTTLS=settings.smtp_starttls and not has_implicit_tls,
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Clipband",
    )


async def mail_summary(services: Services, summary: RefreshSummary) -> list[str]:
    """Send `summary` to the enabled curators, and return their addresses."""
    mailer = FastMail(build_mail_config(services.settings))
    async with services.database.connect() as connection:
        curators = await list_curators(connection)
    recipients = [curator.email for curator in curators if curator.is_enabled]
    if not recipients:
        return []
    message = MessageSchema(
        recipients=recipients,
        subject=format_subject(summary),
        body=format_body(summary),
        subtype=MessageType.plain,
    )
    try:
        await mailer.send_message(message)
    except (ConnectionErrors, SMTPException) as error:
        raise ServiceUnavailableError(f"the summary was not mailed: {error}") from error
    return recipients
