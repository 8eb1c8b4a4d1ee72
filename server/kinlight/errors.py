from pydantic import BaseModel


class ErrorRead(BaseModel):
    code: str
    detail: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal. Clients choose the user's sentence by `code`; `detail` is for developers."""

    def __init__(self, status_code: int, code: str, detail: str) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.body = ErrorRead(code=code, detail=detail)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    """Only for a missing or revoked token: clients sign out or unpair on a 401."""

    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "The bearer token is missing, unknown or revoked")
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    def __init__(self, detail: str, code: str = "forbidden") -> None:
        super().__init__(403, code, detail)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__(409, code, detail)


class InvalidFieldsError(ApiError):
    """`fields` maps each field name to the sentence that the form shows beneath it."""

    def __init__(self, fields: dict[str, str], code: str = "invalid_input") -> None:
        super().__init__(422, code, f"Invalid value for: {', '.join(fields)}")
        self.body.fields = fields


class RateLimitedError(ApiError):
    def __init__(self, limit_name: str, retry_after_s: int) -> None:
        super().__init__(429, "rate_limited", f"Rate limit {limit_name} exceeded")
        self.headers["Retry-After"] = str(retry_after_s)
