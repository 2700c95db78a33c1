"""Builds the production stores from the environment."""

import os

import structlog
from pydantic_settings import BaseSettings

from keepsong.billing.apple.store import AppStore, AppStoreSettings
from keepsong.billing.google.store import PlayStore, PlayStoreSettings
from keepsong.billing.store import Store, StoreName

logger = structlog.get_logger()


def is_configured(settings_class: type[BaseSettings]) -> bool:
    """True if any required setting is set, so that a partial configuration fails validation."""
    fields = settings_class.model_fields.items()
    return any(os.environ.get(name.upper()) for name, field in fields if field.is_required())


def create_stores() -> dict[StoreName, Store]:
    """Return the configured stores. The API refuses the receipts and events of any other."""
    stores: dict[StoreName, Store] = {}
    if is_configured(AppStoreSettings):
        stores[StoreName.APPLE] = AppStore(AppStoreSettings())
    if is_configured(PlayStoreSettings):
        stores[StoreName.GOOGLE] = PlayStore(PlayStoreSettings())
    for name in set(StoreName) - stores.keys():
        logger.warning("store_not_configured", store=name)
    return stores
