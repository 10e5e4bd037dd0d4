from uuid import UUID

from tests.access.table import Call, Level, add_row, add_static_row
from tests.factories.media import build_jpeg, upload_file
from tests.factories.team import generate_id
from watchpost.models.media import MediaPurpose
from watchpost.services.actor import Actor
from watchpost.services.media import attach_media

add_static_row(
    "upload_media",
    Level.MEMBER,
    Call(params={"mediaId": generate_id(), "purpose": "chat"}, files={"file": build_jpeg()}),
)


@add_row("download_media", Level.MEMBER, is_scoped=True)
async def arrange_profile_photo(team, _owner):
    media_id = await upload_file(team.leader, "profile")
    async with team.runtime.begin_transaction() as session:
        actor = Actor(team.leader.membership, team.church)
        await attach_media(session, actor, [UUID(media_id)], MediaPurpose.PROFILE)
    return Call(path=(media_id,))
