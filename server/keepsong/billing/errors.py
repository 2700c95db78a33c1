from keepsong.errors import ConflictError, InvalidRequestError, UnauthorizedError, UnavailableError


class InvalidReceiptError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_receipt", "The store couldn't confirm this purchase.")


class VoidPurchaseError(InvalidReceiptError):
    """The store knows the purchase, but it is cancelled, purged or for no product on sale."""


class PendingPurchaseError(ConflictError):
    def __init__(self) -> None:
        super().__init__("purchase_pending", "The store is still waiting for this payment.")


class OwnerMismatchError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "owner_mismatch",
            "This purchase belongs to another Keepsong account. Sign in to that account to use it.",
        )


class InvalidEventError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_event", "The event could not be authenticated.")


class StoreUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("store_unavailable", "We can't reach the store right now. Try again soon.")


class StoreNotConfiguredError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("store_not_configured", "Purchases from this store aren't available yet.")
