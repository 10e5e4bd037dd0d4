"""Errors that the API reports to clients. Each domain subclasses `ApiError` beside its rules."""

from typing import ClassVar


class ApiError(Exception):
    """A refusal. `code` is the contract with the app; `message` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    default_message: ClassVar[str]

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.default_message
        super().__init__(self.message)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    default_message = "The session token is missing, invalid, expired or revoked."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    default_message = "The caller's role does not allow this operation."


class NoMembershipError(ApiError):
    status_code = 403
    code = "no_membership"
    default_message = "The caller has no active membership."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    default_message = "The resource does not exist."


class IdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"
    default_message = "The client-generated id is already in use."


class AlreadyCreatedError(ApiError):
    status_code = 412
    code = "already_created"
    default_message = "If-None-Match is *, but an earlier request created the record."


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"
    default_message = "The request body exceeds the size limit."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    default_message = "The request is not valid."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    default_message = "The rate limit was exceeded."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    default_message = "The server failed to handle the request."


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    default_message = "A service that the server depends on is unavailable."
