from typing import Annotated

from pydantic import StringConstraints

from watchpost.schemas.base import EmailAddress, Name, Schema


class LoginCodeCreate(Schema):
    email: EmailAddress


class LoginCodeRead(Schema):
    resend_after_seconds: int


class LoginCodeVerify(Schema):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
    device_name: Name


class SessionTokenRead(Schema):
    token: str
