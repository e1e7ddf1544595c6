import httpx
import pytest
from pydantic import SecretStr

from clipband.settings import Settings
from clipband.video_host.youtube import YouTubeVideoHost


@pytest.fixture
def sent_requests():
    return []


@pytest.fixture
def create_host(sent_requests):
    """Create an adapter whose requests get `replies` in order. An exception is raised."""

    def create_host(*replies, api_key="secret-key"):
        def handle_request(request):
            reply = replies[len(sent_requests)]
            sent_requests.append(request)
            if isinstance(reply, Exception):
                raise reply
            return reply

        settings = Settings.model_construct(youtube_api_key=api_key and SecretStr(api_key))
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
        return YouTubeVideoHost(http_client, settings)

    return create_host
