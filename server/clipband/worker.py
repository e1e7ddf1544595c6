"""Production entry of the worker and the scheduler: `celery -A clipband.worker worker`, `beat`."""

from clipband.production import open_production_services
from clipband.refresh.celery_app import create_celery_app
from clipband.settings import Settings

app = create_celery_app(open_production_services, Settings())
