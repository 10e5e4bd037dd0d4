from typing import Any

from tests.factories.team import Person, generate_id
from watchpost.models.schedule import Shift


def build_substitution_request(shift: Shift) -> dict[str, Any]:
    return {"id": generate_id(), "shiftId": str(shift.id), "note": "Out of town"}


async def request_substitution(requester: Person, shift: Shift) -> dict[str, Any]:
    return await requester.post_json("/substitution-requests", build_substitution_request(shift))
