import asyncio
from dataclasses import dataclass
from uuid import UUID

from watchpost.clock import get_now
from watchpost.database import Session
from watchpost.models.audit import AuditAction
from watchpost.services.actor import Actor
from watchpost.services.incidents.access import get_report
from watchpost.services.incidents.reports import build_report, record_report_action


@dataclass(frozen=True)
class ExportedReport:
    file_name: str
    pdf: bytes


async def export_report(session: Session, actor: Actor, incident_id: UUID) -> ExportedReport:
    incident = await get_report(session, actor, incident_id)
    report = await build_report(session, actor, incident)
    storage = session.runtime.gateways.storage
    photo_paths = [storage.get_path(photo.id) for photo in report.photos]

    def render_pdf() -> bytes:
        # Imported here, so that a process loads fpdf2 only if it exports, and off the event loop.
        from watchpost.services.incidents.pdf_layout import render_report

        return render_report(report, photo_paths, actor, get_now())

    pdf = await asyncio.to_thread(render_pdf)
    record_report_action(session, actor, AuditAction.INCIDENT_EXPORTED, incident)
    return ExportedReport(f"incident-report-{incident.number}.pdf", pdf)
