from uuid import UUID

from fastapi import APIRouter

from watchpost.models.churches import AlertKind
from watchpost.routes.dependencies import MemberActor, PageQuery, Transaction
from watchpost.schemas.alerts import (
    AlertPreferenceRead,
    AlertPreferenceUpdate,
    AlertRead,
    UnreadAlertCountRead,
)
from watchpost.schemas.base import Page, Topic
from watchpost.services import alert_inbox, alert_preferences

router = APIRouter()


@router.get("/alerts", tags=[Topic.ALERTS])
async def list_alerts(session: Transaction, actor: MemberActor, page: PageQuery) -> Page[AlertRead]:
    return await alert_inbox.list_alerts(session, actor, page)


@router.get("/alerts/unread-count", tags=[Topic.ALERTS])
async def count_unread_alerts(session: Transaction, actor: MemberActor) -> UnreadAlertCountRead:
    return await alert_inbox.count_unread_alerts(session, actor)


@router.post("/alerts/read", tags=[Topic.ALERTS])
async def mark_all_alerts_read(session: Transaction, actor: MemberActor) -> UnreadAlertCountRead:
    return await alert_inbox.mark_all_alerts_read(session, actor)


@router.post("/alerts/{alert_id}/read", tags=[Topic.ALERTS])
async def mark_alert_read(
    session: Transaction, actor: MemberActor, alert_id: UUID
) -> UnreadAlertCountRead:
    return await alert_inbox.mark_alert_read(session, actor, alert_id)


@router.get("/me/alert-preferences", tags=[Topic.ACCOUNT])
async def list_alert_preferences(actor: MemberActor) -> list[AlertPreferenceRead]:
    return alert_preferences.list_alert_preferences(actor)


@router.put("/me/alert-preferences/{kind}", tags=[Topic.ACCOUNT])
async def update_alert_preference(
    session: Transaction, actor: MemberActor, kind: AlertKind, body: AlertPreferenceUpdate
) -> list[AlertPreferenceRead]:
    return await alert_preferences.update_alert_preference(
        session, actor, kind, is_enabled=body.is_enabled
    )
