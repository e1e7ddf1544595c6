from fastapi import APIRouter

router = APIRouter(tags=["phrase_search"])
