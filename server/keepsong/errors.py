"""Errors that the API reports to clients. The app shows message and fields to the user."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"We couldn't find that {resource_name}.")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status = HTTPStatus.GONE


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", "That's a lot of tries. Wait a minute and try again.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
