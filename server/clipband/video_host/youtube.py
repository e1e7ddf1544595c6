import httpx

from clipband.settings import Settings


class YouTubeVideoHost:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings
