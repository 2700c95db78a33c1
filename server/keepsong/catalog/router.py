from fastapi import APIRouter

from keepsong.catalog.schemas import Catalog
from keepsong.catalog.service import load_catalog

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
def get_catalog() -> Catalog:
    return load_catalog()
