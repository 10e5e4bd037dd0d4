import io
from typing import Any
from uuid import UUID, uuid4

from fpdf import FPDF

from dev.demo import resource_texts
from dev.demo.team import DemoTeam
from watchpost.database import Session
from watchpost.models.media import MediaPurpose
from watchpost.models.resources import Resource, ResourceAcknowledgement, ResourceKind
from watchpost.services.media import attach_media, store_media

EMERGENCY_FOLDER = "Emergency protocols"
ROUTINE_FOLDER = "Sunday procedures"
PDF_TITLE = "Severe weather card"
# Folder, title, body, and who is trained on the first version.
SOPS = [
    (EMERGENCY_FOLDER, "Medical emergency", resource_texts.MEDICAL_EMERGENCY, "dana omar maria"),
    (EMERGENCY_FOLDER, "Missing child", resource_texts.MISSING_CHILD, "dana ruth lena priya"),
    (EMERGENCY_FOLDER, "Evacuation", resource_texts.EVACUATION, "omar maria jon"),
    (ROUTINE_FOLDER, "Radio use", resource_texts.RADIO_USE, "dana omar maria jon walter"),
    (ROUTINE_FOLDER, "Locking up", resource_texts.LOCKING_UP, "omar samuel"),
]
REVISED_SOP_TITLE = "Evacuation"


async def seed_resources(session: Session, team: DemoTeam) -> None:
    media_id = await _store_pdf(session, team)
    link_url = "https://www.stopthebleed.org/"
    session.add_all(
        [
            _build_resource(team, EMERGENCY_FOLDER, PDF_TITLE, ResourceKind.PDF, media_id=media_id),
            _build_resource(team, "Training", "Stop the Bleed", ResourceKind.LINK, url=link_url),
        ]
    )
    acknowledgements = []
    for folder, title, body, trained_names in SOPS:
        sop = _build_resource(team, folder, title, ResourceKind.SOP, body=body)
        if title == REVISED_SOP_TITLE:
            sop.version = sop.required_version = 2
            sop.updated_at = team.get_instant(-3, 14)
        session.add(sop)
        acknowledgements += [
            ResourceAcknowledgement(
                resource_id=sop.id,
                membership_id=team.people[name].id,
                version=1,
                created_at=team.get_instant(index - 30, 19),
            )
            for index, name in enumerate(trained_names.split())
        ]
    await session.flush()
    session.add_all(acknowledgements)


def _build_resource(
    team: DemoTeam, folder: str, title: str, kind: ResourceKind, **content: Any
) -> Resource:
    author_id, created_at = team.people["dana"].id, team.get_instant(-45, 10)
    return Resource(
        church_id=team.church.id,
        created_by_id=author_id,
        created_at=created_at,
        updated_by_id=author_id,
        updated_at=created_at,
        folder=folder,
        title=title,
        kind=kind,
        is_pinned=folder == EMERGENCY_FOLDER,
        **content,
    )


async def _store_pdf(session: Session, team: DemoTeam) -> UUID:
    pdf = FPDF(format="letter")
    pdf.add_page()
    pdf.set_font("Helvetica", "B", 28)
    pdf.write(text=f"{PDF_TITLE}\n\n")
    pdf.set_font("Helvetica", size=18)
    pdf.write(text="\n\n".join(resource_texts.SEVERE_WEATHER_STEPS))

    uploader, purpose = team.people["dana"], MediaPurpose.RESOURCE_PDF
    media = await store_media(session, uploader, uuid4(), purpose, io.BytesIO(pdf.output()))
    await attach_media(session, uploader, [media.id], purpose)
    return media.id
