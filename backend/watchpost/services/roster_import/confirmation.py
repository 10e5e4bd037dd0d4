import asyncio
from typing import Any

from sqlmodel import SQLModel, insert

from watchpost.database import Session
from watchpost.errors import ApiError
from watchpost.job_queue import enqueue_job
from watchpost.models.accolades import MemberAccolade
from watchpost.models.audit import AuditAction
from watchpost.models.members import Membership, MembershipCampus, MembershipStatus
from watchpost.realtime.emit import emit_data_changed
from watchpost.schemas.base import Topic
from watchpost.schemas.roster_import import (
    RosterImportOptions,
    RosterImportRead,
    RosterRowRead,
    RosterRowStatus,
)
from watchpost.services.actor import Actor
from watchpost.services.audit import record_audit_entry
from watchpost.services.invite_mail import send_pending_invites
from watchpost.services.invites import issue_invite_code
from watchpost.services.members import lock_roster
from watchpost.services.roster_import.preview import preview_roster

# Column values by table, in the order of insertion.
InsertValues = dict[type[SQLModel], list[dict[str, Any]]]


class RosterQuestionsOpenError(ApiError):
    status_code = 409
    code = "roster_questions_open"
    default_message = "The preview has questions that options does not answer."


async def import_roster(
    session: Session, actor: Actor, content: bytes, options: RosterImportOptions
) -> RosterImportRead:
    """Invite the rows that the preview marks as new, and leave out the others."""
    await lock_roster(session, actor.church.id)
    preview = await preview_roster(session, actor, content, options)
    if preview.questions:
        raise RosterQuestionsOpenError
    if new_rows := [row for row in preview.rows if row.status == RosterRowStatus.NEW]:
        values_by_table = await asyncio.to_thread(_build_insert_values, actor, new_rows)
        for table, values in values_by_table.items():
            if values:
                await session.exec(insert(table), params=values)
        label = f"{len(new_rows)} invited"
        record_audit_entry(session, actor, AuditAction.ROSTER_IMPORTED, target_label=label)
        topics = (Topic.MEMBERS, Topic.ACCOLADES, Topic.SCHEDULE)
        await emit_data_changed(session, actor.church.id, *topics)
        enqueue_job(session, send_pending_invites)
    return RosterImportRead(
        invited_count=preview.new_count,
        existing_count=preview.existing_count,
        invalid_count=preview.invalid_count,
    )


def _build_insert_values(actor: Actor, rows: list[RosterRowRead]) -> InsertValues:
    values: InsertValues = {Membership: [], MembershipCampus: [], MemberAccolade: []}
    for row in rows:
        membership = Membership(
            church_id=actor.church.id,
            created_by_id=actor.id,
            email=row.email,
            name=row.name,
            phone=row.phone,
            role=row.role,
            status=MembershipStatus.INVITED,
        )
        issue_invite_code(membership)
        values[Membership].append(membership.model_dump())
        values[MembershipCampus].extend(
            {"membership_id": membership.id, "campus_id": campus_id} for campus_id in row.campus_ids
        )
        values[MemberAccolade].extend(
            {
                "membership_id": membership.id,
                "accolade_id": grant.accolade_id,
                "granted_on": grant.granted_on,
                "expires_on": grant.expires_on,
            }
            for grant in row.accolades
        )
    return values
