from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.chat import Channel, ChannelKind, ChannelMember, ChannelState, Message
from watchpost.services.chat.channels import create_missing_channels

DAY = 24 * 60

# Sender, age in minutes, text.
Conversation = list[tuple[str, int, str]]

CHURCH_CONVERSATION: Conversation = [
    ("dana", 3 * DAY, "Thank you all for a calm week. Next month’s schedule is posted."),
    ("walter", 3 * DAY - 25, "Is the CPR refresher still on for this month?"),
    ("ruth", 3 * DAY - 40, "Yes, in the fellowship hall. Bring your current card."),
    ("priya", DAY, "A good review before class: https://example.org/hands-only-cpr"),
    ("ruth", DAY - 30, "Thanks, Priya. It’s worth the five minutes."),
]
MAIN_CONVERSATION: Conversation = [
    ("jon", DAY + 90, "The gym exit sign is out again. I added a task for it."),
    ("omar", DAY + 75, "Good catch, Jon."),
    ("omar", 69, "Radios are charged and on channel 2."),
    ("lena", 54, "Ice by the north entrance. I put salt down and a cone out."),
    ("dana", 52, "Thanks. I’ll walk guests in from the lot."),
    ("maria", 21, "Children’s wing is locked and check-in is open."),
]
NORTH_CONVERSATION: Conversation = [
    ("marcus", 2 * DAY, "The side gate latch sticks. Lift it as you push."),
    ("ruth", 2 * DAY - 12, "Facilities will look at it this week."),
    ("helen", 180, "First aid kit in the lobby is restocked."),
]
PARKING_CONVERSATION: Conversation = [
    ("omar", 2 * DAY + 200, "Overflow parking opens when the east lot fills."),
    ("maria", 2 * DAY + 185, "I’ll take the east entrance."),
    ("samuel", 140, "Vests and cones are in the shed by the playground."),
]
DIRECT_CONVERSATIONS: dict[tuple[str, str], Conversation] = {
    ("dana", "omar"): [
        ("dana", 300, "Could you lead the briefing next Sunday?"),
        ("omar", 285, "Glad to. I’ll go over the evacuation routes."),
    ],
    ("maria", "omar"): [
        ("maria", DAY + 20, "Where do I return the spare radio?"),
        ("omar", DAY + 10, "On the charger in the team room, thanks."),
    ],
}
PARKING_MEMBERS = ["omar", "dana", "maria", "jon", "samuel"]


async def seed_chat(session: Session, team: DemoTeam) -> None:
    await create_missing_channels(session, team.church.id)
    rows = await session.exec(select(Channel).where(Channel.church_id == team.church.id))
    channels = {channel.campus_id: channel for channel in rows}
    parking = Channel(church_id=team.church.id, kind=ChannelKind.CUSTOM, name="Parking team")
    conversations = [
        (channels[None], CHURCH_CONVERSATION, 0),
        (channels[team.main_campus.id], MAIN_CONVERSATION, 1),
        (channels[team.north_campus.id], NORTH_CONVERSATION, 0),
        (parking, PARKING_CONVERSATION, 1),
        *(
            (_build_direct_channel(team, [team.people[name].id for name in pair]), conversation, 1)
            for pair, conversation in DIRECT_CONVERSATIONS.items()
        ),
    ]
    for channel, conversation, _ in conversations:
        channel.last_sequence = channel.last_revision = channel.alerted_sequence = len(conversation)
        session.add(channel)
    await session.flush()

    session.add_all(
        ChannelMember(channel_id=parking.id, membership_id=team.people[name].id)
        for name in PARKING_MEMBERS
    )
    for channel, conversation, unread_count in conversations:
        _add_conversation(session, team, channel, conversation, unread_count)


def _build_direct_channel(team: DemoTeam, member_ids: list[UUID]) -> Channel:
    return Channel(
        church_id=team.church.id,
        kind=ChannelKind.DIRECT,
        first_member_id=min(member_ids),
        second_member_id=max(member_ids),
    )


def _add_conversation(
    session: Session,
    team: DemoTeam,
    channel: Channel,
    conversation: Conversation,
    unread_count: int,
) -> None:
    session.add_all(
        Message(
            church_id=team.church.id,
            created_by_id=team.people[sender].id,
            created_at=get_now() - timedelta(minutes=age_minutes),
            channel_id=channel.id,
            sequence=sequence,
            revision=sequence,
            body=body,
        )
        for sequence, (sender, age_minutes, body) in enumerate(conversation, start=1)
    )
    session.add_all(
        ChannelState(
            membership_id=team.people[name].id,
            channel_id=channel.id,
            last_read_sequence=len(conversation) - unread_count,
        )
        for name in ("dana", "omar", "maria")
    )
