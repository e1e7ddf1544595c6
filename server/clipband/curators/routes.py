"""The curator API. Its routes call the same functions as the `clipband` command."""

from fastapi import APIRouter, Depends

from clipband.curators.api import banners, channels, login, playlists, subtitles, videos, words

router = APIRouter(prefix="/curator")
router.include_router(login.router)
for feature in (videos, subtitles, words, playlists, channels, banners):
    router.include_router(feature.router, dependencies=[Depends(login.get_current_curator)])
