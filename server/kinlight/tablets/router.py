from fastapi import APIRouter

router = APIRouter(tags=["tablets"])
