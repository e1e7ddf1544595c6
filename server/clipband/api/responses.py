from fastapi import Response


class JsonTextResponse(Response):
    """Sends JSON that is already serialized. The route declares its `response_model`."""

    media_type = "application/json"
