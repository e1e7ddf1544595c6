from typing import Annotated

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute

from clipband.api.dependencies import AppServices
from clipband.rate_limit import AppRateLimiter, ClientAddress
from clipband.translation.cache import find_translation
from clipband.translation.proxy import TranslatorProxy
from clipband.translation.schemas import LanguageList, Translation, TranslationRequest

# 40 learners behind one address, each translating every line of a different video, send about
# 600 requests a minute.
UNCACHED_TRANSLATION_LIMIT = RateLimitItemPerMinute(2000)

router = APIRouter(tags=["translation"])


async def get_translator_proxy(request: Request, services: AppServices) -> TranslatorProxy:
    state = request.app.state
    if not hasattr(state, "translator_proxy"):
        state.translator_proxy = TranslatorProxy(services.translator, services.database)
    proxy: TranslatorProxy = state.translator_proxy
    return proxy


AppTranslatorProxy = Annotated[TranslatorProxy, Depends(get_translator_proxy)]


@router.post("/translate")
async def translate_text(
    body: TranslationRequest,
    services: AppServices,
    proxy: AppTranslatorProxy,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> Translation:
    """Translates English text. Only uncached requests count towards the rate limit."""
    # An injected connection would stay checked out during the upstream request.
    async with services.database.connect() as connection:
        cached_text = await find_translation(connection, body.lang, body.text)
    if cached_text is not None:
        return Translation(text=cached_text)
    rate_limiter.count_request(UNCACHED_TRANSLATION_LIMIT, "translate", client_address)
    return Translation(text=await proxy.translate(body.lang, body.text))


@router.get("/languages")
async def list_languages(proxy: AppTranslatorProxy) -> LanguageList:
    """Lists the target languages, also while the translation service is down."""
    return LanguageList(items=await proxy.list_languages())
