from watchpost.database import Session
from watchpost.models.churches import AlertKind
from watchpost.models.members import Membership
from watchpost.realtime.emit import emit_own_data_changed
from watchpost.schemas.alerts import AlertPreferenceRead
from watchpost.schemas.base import Topic
from watchpost.services.actor import Actor
from watchpost.services.records import get_record


def list_alert_preferences(actor: Actor) -> list[AlertPreferenceRead]:
    return [
        AlertPreferenceRead(
            kind=kind,
            is_enabled=kind not in actor.membership.muted_alert_kinds,
            is_enabled_by_church=kind in actor.church.alert_kinds,
        )
        for kind in AlertKind
    ]


async def update_alert_preference(
    session: Session, actor: Actor, kind: AlertKind, *, is_enabled: bool
) -> list[AlertPreferenceRead]:
    membership = await get_record(session, actor, Membership, actor.id, lock=True)
    other_kinds = [muted for muted in membership.muted_alert_kinds if muted != kind]
    membership.muted_alert_kinds = other_kinds if is_enabled else [*other_kinds, kind.value]
    await emit_own_data_changed(session, actor.id, Topic.ACCOUNT)
    return list_alert_preferences(actor)
