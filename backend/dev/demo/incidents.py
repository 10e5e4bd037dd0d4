from datetime import timedelta

from dev.demo.team import DemoTeam
from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.incidents import Incident, IncidentCategory, IncidentFollowUp, IncidentState
from watchpost.services.incidents.submission import freeze_draft
from watchpost.services.incidents.titles import update_search_vector

CAR_DOORS_TITLE = "Person trying car doors"
ARGUMENT_TITLE = "Argument in the foyer"
# Days ago, title, category, location, narrative. Oldest first, so that their numbers ascend.
OLDER_REPORTS = [
    (
        245,
        "Bicycle taken from the rack",
        IncidentCategory.THEFT,
        "West entrance",
        "A student’s bicycle was gone after youth group. Its cable lock had been cut.",
    ),
    (
        160,
        "Fainting at the picnic",
        IncidentCategory.MEDICAL,
        "South lawn",
        "A guest fainted in the heat. She recovered in the shade, and paramedics checked her.",
    ),
    (
        158,
        "Shouting during the service",
        IncidentCategory.DISTURBANCE,
        "Sanctuary",
        "A man shouted during the sermon. He agreed to talk outside, and left calmly.",
    ),
    (
        95,
        "Stranger photographing entrances",
        IncidentCategory.SUSPICIOUS,
        "Playground gate",
        "A woman was photographing the side doors. She was a surveyor hired by the office.",
    ),
    (
        40,
        "Cut hand in the kitchen",
        IncidentCategory.MEDICAL,
        "Kitchen",
        "A volunteer cut his hand on a broken glass. We cleaned and bandaged it.",
    ),
]


async def seed_incidents(session: Session, team: DemoTeam) -> None:
    await _seed_older_reports(session, team)
    await _seed_recent_reports(session, team)
    draft = _build_incident(
        team,
        "maria",
        occurred_at=team.get_instant(-1, 18, 45),
        category=IncidentCategory.OTHER,
        location="East stairwell",
        narrative="The east stairwell door was propped open with a chair after choir practice.",
    )
    update_search_vector(draft)
    session.add(draft)


async def _seed_older_reports(session: Session, team: DemoTeam) -> None:
    for days_ago, title, category, location, narrative in OLDER_REPORTS:
        occurred_at = team.get_instant(-days_ago, 11, 30)
        report = _build_incident(
            team,
            "jon",
            title=title,
            occurred_at=occurred_at,
            category=category,
            severity=1,
            location=location,
            narrative=narrative,
        )
        await freeze_draft(session, team.people["jon"], report, occurred_at + timedelta(hours=1))
        report.state = IncidentState.CLOSED
        report.closed_at = occurred_at + timedelta(days=1)
        report.closed_by_id = team.people["ruth"].id
        session.add(report)
        await session.flush()


async def _seed_recent_reports(session: Session, team: DemoTeam) -> None:
    laptop = _build_incident(
        team,
        "lena",
        title="Laptop missing from office",
        occurred_at=team.get_instant(-8, 16, 20),
        category=IncidentCategory.THEFT,
        severity=1,
        location="Church office",
        narrative=(
            "The check-in laptop was not on the office desk when I locked up. The door had been "
            "unlocked since noon. I searched the office and the welcome desk."
        ),
    )
    argument = _build_incident(
        team,
        "jon",
        title=ARGUMENT_TITLE,
        occurred_at=team.get_instant(-7, 11, 5),
        category=IncidentCategory.DISTURBANCE,
        severity=1,
        location="Foyer",
        narrative=(
            "Two adults argued loudly near the children's check-in. I asked them to step outside, "
            "and they left separately within five minutes. Nobody was hurt."
        ),
        people_involved="Two visitors. Walter Higgins was with me.",
    )
    car_doors = _build_incident(
        team,
        "omar",
        title=CAR_DOORS_TITLE,
        occurred_at=team.get_instant(-4, 19, 40),
        campus_id=team.north_campus.id,
        category=IncidentCategory.SUSPICIOUS,
        severity=2,
        location="North parking lot",
        narrative=(
            "A man was trying car door handles in the back row during the evening study. He "
            "walked off toward Sample Lane when I greeted him. No car was opened."
        ),
        people_involved="One man, about 40. Marcus Dunn also saw him.",
    )
    fall = _build_incident(
        team,
        "maria",
        title="Fall on the lobby steps",
        occurred_at=get_now() - timedelta(hours=2),
        category=IncidentCategory.MEDICAL,
        severity=3,
        location="Lobby steps",
        narrative=(
            "Mr O’Dell slipped on the wet steps by the café and landed on his left wrist. He "
            "stayed awake and alert. Priya applied ice, and his daughter drove him to urgent care."
        ),
        people_involved="Frank O’Dell (injured), his daughter Anne, Priya Nair (first aid).",
    )
    # Report, follow-up author, follow-up, is closed.
    histories = [
        (laptop, "dana", "Found in the youth room, where it was borrowed for slides.", True),
        (argument, "omar", "I spoke with both of them by phone. No further action.", True),
        (car_doors, "ruth", "Police have the description and will drive by on Wednesdays.", False),
        (fall, "omar", "Anne called: it is a sprain. Mats are now on the steps.", False),
    ]
    authors = {actor.id: actor for actor in team.people.values()}
    for report, leader_name, body, is_closed in histories:
        assert report.occurred_at
        leader = team.people[leader_name]
        submitted_at = report.occurred_at + timedelta(minutes=25)
        reviewed_at = submitted_at + timedelta(hours=1)
        await freeze_draft(session, authors[report.created_by_id], report, submitted_at)
        if is_closed:
            report.state = IncidentState.CLOSED
            report.closed_at, report.closed_by_id = reviewed_at, leader.id
        session.add(report)
        await session.flush()
        session.add(
            IncidentFollowUp(
                church_id=team.church.id,
                created_by_id=leader.id,
                created_at=reviewed_at,
                incident_id=report.id,
                author_name=leader.membership.name,
                body=body,
            )
        )


def _build_incident(team: DemoTeam, author_name: str, **fields: object) -> Incident:
    return Incident(
        church_id=team.church.id,
        created_by_id=team.people[author_name].id,
        campus_id=team.main_campus.id,
        revision=1,
    ).sqlmodel_update(fields)
