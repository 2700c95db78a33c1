from keepsong.billing.store import Store, StoreName


def create_fake_stores() -> dict[StoreName, Store]:
    return {}
