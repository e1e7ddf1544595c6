"""The collaborators that an entry point passes to the API, the command and the worker."""

from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

from clipband.database import Database
from clipband.settings import Settings
from clipband.translation.translator import Translator
from clipband.video_host.host import VideoHost


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    video_host: VideoHost
    translator: Translator


ServicesFactory = Callable[[], AbstractAsyncContextManager[Services]]
