"""The Celery application that runs the refresh every day and mails its summary."""

import logging
from functools import partial

from celery import Celery
from celery.schedules import crontab

from clipband.errors import ServiceUnavailableError
from clipband.refresh.daily_refresh import RefreshInProgressError, refresh_catalogue
from clipband.refresh.summary import RefreshSummary
from clipband.refresh.summary_mail import build_mail_config, mail_summary
from clipband.refresh.summary_text import format_body
from clipband.services import ServicesFactory, run_operation
from clipband.settings import Settings

logger = logging.getLogger(__name__)

REFRESH_TASK_NAME = "clipband.refresh"
MAIL_TASK_NAME = "clipband.mail_summary"
FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_COUNT = 8


def configure_celery(app: Celery, settings: Settings) -> None:
    app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_max_retries=None,
        # The task of a killed worker is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_concurrency=1,
        timezone=settings.publication_time_zone,
        beat_schedule={
            "daily-refresh": {
                "task": REFRESH_TASK_NAME,
                "schedule": crontab(hour=settings.refresh_hour, minute=0),
            }
        },
    )


def create_celery_app(open_services: ServicesFactory, settings: Settings) -> Celery:
    if settings.smtp_host:
        # Incomplete mail settings must fail at start-up, not at the first refresh.
        build_mail_config(settings)
    app = Celery("clipband")
    configure_celery(app, settings)
    register_task = partial(
        app.task,
        shared=False,
        autoretry_for=(ServiceUnavailableError,),
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
        retry_jitter=False,
        max_retries=MAX_RETRY_COUNT,
    )

    # A separate task retries the mail without spending the host's quota again.
    @register_task(name=MAIL_TASK_NAME)
    def send_summary(summary_json: str) -> None:
        summary = RefreshSummary.model_validate_json(summary_json)
        run_operation(open_services, lambda services: mail_summary(services, summary))

    @register_task(name=REFRESH_TASK_NAME)
    def run_refresh() -> None:
        try:
            summary = run_operation(open_services, refresh_catalogue)
        except RefreshInProgressError as error:
            logger.warning("refresh skipped: %s", error)
            return
        level = logging.WARNING if summary.failures else logging.INFO
        logger.log(level, "refresh finished\n%s", format_body(summary))
        if settings.smtp_host:
            send_summary.delay(summary.model_dump_json())

    return app
