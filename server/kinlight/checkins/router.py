from fastapi import APIRouter

router = APIRouter(tags=["check_ins"])
