from ipaddress import IPv6Address
from uuid import uuid4

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient, Response

from tests.client import ApiClient, parse_success

DOCUMENTATION_NETWORK = IPv6Address("2001:db8::")


class SignInClient(AsyncClient):
    """Signs in from its own client address, so that tests share no rate limit counter."""

    def __init__(self, app: FastAPI) -> None:
        address = str(DOCUMENTATION_NETWORK + uuid4().int % 2**64)
        super().__init__(transport=ASGITransport(app, client=(address, 1)), base_url="http://test")
        self._app = app

    async def post_code_request(self, email: str) -> Response:
        return await self.post("/auth/code", json={"email": email})

    async def post_code(self, email: str, code: str) -> Response:
        body = {"email": email, "code": code, "deviceName": "Test phone"}
        return await self.post("/auth/verify", json=body)

    async def request_code(self, email: str) -> str:
        """Request a code and return it, as read from the mail."""
        parse_success(await self.post_code_request(email))
        mailer = self._app.state.runtime.gateways.mailer
        return mailer.list_mail_to(email.strip().lower())[-1].subject.split()[0]

    async def sign_in(self, email: str) -> ApiClient:
        response = await self.post_code(email, await self.request_code(email))
        return ApiClient(self._app, parse_success(response)["token"])
