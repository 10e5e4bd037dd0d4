from fastapi import APIRouter

from watchpost.routes.dependencies import MemberActor, Transaction
from watchpost.schemas.base import Topic
from watchpost.schemas.home import HomeRead
from watchpost.services import home

router = APIRouter(
    tags=[
        Topic.ALERTS,
        Topic.ANNOUNCEMENTS,
        Topic.CAMPUSES,
        Topic.CHAT,
        Topic.DUTY,
        Topic.MEMBERS,
        Topic.SCHEDULE,
        Topic.TASKS,
    ]
)


@router.get("/home")
async def read_home(session: Transaction, actor: MemberActor) -> HomeRead:
    return await home.read_home(session, actor)
