"""Domain errors. Each carries its HTTP status; `error_handlers` renders them."""

from spoorline.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None


class ApiError(Exception):
    """`message` is shown to the app's user; `code` is for the app's logic."""

    status_code = 400
    default_code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code or self.default_code, message=message, field=field)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("Sign in again to continue.")
        self.headers["WWW-Authenticate"] = "Bearer"


class AccountDeletedError(UnauthorizedError):
    default_code = "account_deleted"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class GoneError(ApiError):
    status_code = 410
    default_code = "expired"


class TooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, message: str, *, code: str, retry_after_s: int) -> None:
        super().__init__(message, code=code)
        self.headers["Retry-After"] = str(retry_after_s)


class InternalError(ApiError):
    status_code = 500
    default_code = "internal_error"


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"
