"""Development entry of the worker and the scheduler: `celery -A dev.worker worker --beat`."""

from clipband.refresh.celery_app import create_celery_app
from clipband.settings import Settings
from dev.services import open_dev_services

app = create_celery_app(open_dev_services, Settings())
