from fastapi import APIRouter

router = APIRouter(tags=["covers"])

MAX_UPLOAD_BODY_BYTES = 26 * 1024 * 1024
