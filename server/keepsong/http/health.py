"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from keepsong.http.dependencies import AppContext, DatabaseSession
from keepsong.schema import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: AppContext, session: DatabaseSession) -> Health:
    """Answers 503 unless PostgreSQL and Redis are reachable."""
    session.exec(select(1))
    context.redis.ping()
    return Health(status="ok")
