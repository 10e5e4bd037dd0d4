import io
from dataclasses import dataclass
from uuid import uuid4

from PIL import Image, ImageDraw
from sqlmodel import select

from dev.demo.incidents import ARGUMENT_TITLE, CAR_DOORS_TITLE
from dev.demo.team import DemoTeam
from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.models.incidents import Incident
from watchpost.models.media import MediaPurpose
from watchpost.models.watchlist import (
    IncidentSubjectLink,
    RiskLevel,
    SubjectStatus,
    WatchNote,
    WatchSubject,
)
from watchpost.services.audit import record_audit_entry
from watchpost.services.media import store_media
from watchpost.services.search import build_search_vector
from watchpost.services.watchlist.photos import add_photos


@dataclass(frozen=True)
class DemoSubject:
    alias: str
    risk_level: RiskLevel
    description: str
    note: str
    days_ago: int
    silhouette_color: str | None = None
    incident_title: str | None = None
    status: SubjectStatus = SubjectStatus.ACTIVE


SUBJECTS = [
    DemoSubject(
        "Gray hoodie, north lot",
        RiskLevel.MEDIUM,
        "Man of about 40, six feet tall, short beard. Seen on foot in the parking lot.",
        "Greet him in pairs and radio a leader. Do not follow him off the property.",
        days_ago=3,
        silhouette_color="#64748b",
        incident_title=CAR_DOORS_TITLE,
    ),
    DemoSubject(
        "Custody order, children's wing",
        RiskLevel.HIGH,
        "A court order bars this parent from picking up two children. Drives a blue pickup.",
        "A copy of the order is in the office safe. Call 911 if he enters the children's wing.",
        days_ago=6,
        silhouette_color="#6366f1",
        incident_title=ARGUMENT_TITLE,
    ),
    DemoSubject(
        "Door-to-door fundraiser",
        RiskLevel.LOW,
        "Asked older members for cash in the lobby. Left politely when asked.",
        "Not seen for two months.",
        days_ago=20,
        status=SubjectStatus.ARCHIVED,
    ),
]


async def seed_watchlist(session: Session, team: DemoTeam) -> None:
    for demo_subject in SUBJECTS:
        await _seed_subject(session, team, demo_subject)


async def _seed_subject(session: Session, team: DemoTeam, demo: DemoSubject) -> None:
    omar, ruth = team.people["omar"], team.people["ruth"]
    noted_at = team.get_instant(-demo.days_ago, 15, 30)
    subject = WatchSubject(
        church_id=team.church.id,
        created_by_id=omar.id,
        created_at=team.get_instant(-demo.days_ago, 9),
        updated_at=noted_at,
        alias=demo.alias,
        description=demo.description,
        risk_level=demo.risk_level,
        status=demo.status,
        search_vector=build_search_vector(demo.alias, demo.description),
    )
    session.add(subject)
    await session.flush()
    record_audit_entry(session, omar, AuditAction.SUBJECT_CREATED, subject.id)
    session.add(
        WatchNote(
            church_id=team.church.id,
            created_by_id=ruth.id,
            created_at=noted_at,
            subject_id=subject.id,
            body=demo.note,
            search_vector=build_search_vector(demo.note),
        )
    )
    record_audit_entry(session, ruth, AuditAction.SUBJECT_NOTE_ADDED, subject.id)
    if demo.silhouette_color:
        silhouette = _draw_silhouette(demo.silhouette_color)
        photo = await store_media(session, omar, uuid4(), MediaPurpose.WATCHLIST, silhouette)
        await add_photos(session, omar, subject.id, [photo.id])
    if demo.incident_title:
        incident_ids = await session.exec(
            select(Incident.id).where(
                Incident.church_id == team.church.id, Incident.title == demo.incident_title
            )
        )
        session.add(IncidentSubjectLink(incident_id=incident_ids.one(), subject_id=subject.id))


def _draw_silhouette(color: str) -> io.BytesIO:
    image = Image.new("RGB", (640, 640), "#e2e8f0")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((205, 110, 435, 370), fill=color)
    canvas.ellipse((80, 400, 560, 900), fill=color)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output
