"""The layout of an exported report. It leaves the church, so it never shows a watchlist link."""

import unicodedata
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path

from fpdf import Align, XPos, YPos

from watchpost.models.incidents import SEVERITY_NAMES
from watchpost.schemas.incidents import IncidentRead
from watchpost.services.actor import Actor
from watchpost.services.incidents.pdf_fonts import PAGE_COUNT_ALIAS, UnicodeDocument
from watchpost.services.incidents.titles import CATEGORY_NAMES
from watchpost.services.wall_time import format_time

TEXT_COLOR = "#0f172a"
MUTED_COLOR = "#475569"
ACCENT_COLOR = "#3730a3"
RULE_COLOR = "#cbd5e1"

# In points.
TITLE_SIZE = 19
BODY_SIZE = 10.5
LABEL_SIZE = 9
FOOTER_SIZE = 8
LINE_SPACING = 1.5

# In millimetres.
PAGE_MARGIN = 20
FOOTER_HEIGHT = 26
LABEL_WIDTH = 34
MIN_SECTION_HEIGHT = 28
PHOTO_HEIGHT = 96
CAPTION_HEIGHT = 8

SUBSTITUTION_NOTICE = (
    "A character that this document cannot print, such as an emoji, appears as its name or "
    "Unicode number in square brackets. Watchpost shows the original."
)


def render_report(
    report: IncidentRead, photo_paths: Sequence[Path], exporter: Actor, exported_at: datetime
) -> bytes:
    """Blocks for up to seconds; call it from a thread."""
    document = ReportDocument(report, exporter, exported_at)
    document.add_page()
    document.draw_summary()
    document.draw_text_section("What happened", report.snapshot.narrative)
    document.draw_text_section(
        "People involved", report.snapshot.people_involved or "None recorded."
    )
    document.draw_follow_ups()
    document.draw_photos(photo_paths)
    document.draw_closing_statement()
    return bytes(document.output())


class ReportDocument(UnicodeDocument):
    def __init__(self, report: IncidentRead, exporter: Actor, exported_at: datetime) -> None:
        super().__init__()
        self._report = report
        self._snapshot = report.snapshot
        self._church = exporter.church
        self._exporter_name = exporter.membership.name
        self._exported_at = exported_at
        self.set_title(f"Incident report {self._snapshot.number}")
        self.set_creator("Watchpost")
        self.set_margins(PAGE_MARGIN, PAGE_MARGIN)
        self.set_auto_page_break(True, FOOTER_HEIGHT)
        self.set_draw_color(RULE_COLOR)
        self.c_margin = 0

    def header(self) -> None:
        top = self.y
        heading = f"Incident report {self._snapshot.number}"
        self._draw_paragraph(heading, color=ACCENT_COLOR, align=Align.R)
        self.set_y(top)
        self._draw_paragraph(self._church.name, width=self.epw * 0.7)
        self._draw_rule()
        self.ln(4)

    def footer(self) -> None:
        top = self.h - FOOTER_HEIGHT + 8
        self.set_y(top)
        export_time = self._format_instant(self._exported_at)
        notice = f"Confidential. Exported {export_time} by {self._exporter_name}."
        self._draw_paragraph(notice, FOOTER_SIZE, MUTED_COLOR, width=self.epw * 0.85)
        self.set_y(top)
        page_label = f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}"
        self.cell(0, self.font_size * LINE_SPACING, page_label, align=Align.R)

    def draw_summary(self) -> None:
        snapshot = self._snapshot
        self._draw_paragraph(snapshot.display_title, TITLE_SIZE)
        self.ln(3)
        fields = {
            "Date and time": self._format_instant(snapshot.occurred_at),
            "Campus": snapshot.campus_name,
            "Location": snapshot.location or "Not recorded",
            "Category": CATEGORY_NAMES[snapshot.category],
            "Severity": f"{SEVERITY_NAMES[snapshot.severity]} ({snapshot.severity} of 4)",
            "Shift": self._describe_shift(),
            "Submitted by": snapshot.submitter_name,
            "Submitted": self._format_instant(snapshot.submitted_at),
            "Status": self._describe_status(),
        }
        for label, value in fields.items():
            self._draw_field(label, value)

    def draw_text_section(self, heading: str, text: str) -> None:
        self._draw_heading(heading)
        self._draw_text(text)

    def draw_follow_ups(self) -> None:
        self._draw_heading("Follow-ups")
        if not self._report.follow_ups:
            self._draw_paragraph("None recorded.")
        for follow_up in self._report.follow_ups:
            self._reserve_height(MIN_SECTION_HEIGHT / 2)
            byline = f"{self._format_instant(follow_up.created_at)} · {follow_up.author.name}"
            self._draw_paragraph(byline, LABEL_SIZE, MUTED_COLOR)
            self._draw_text(follow_up.body)
            self.ln(3)

    def draw_photos(self, photo_paths: Sequence[Path]) -> None:
        if photo_paths:
            self._draw_heading("Photos", content_height=PHOTO_HEIGHT + CAPTION_HEIGHT)
        for index, path in enumerate(photo_paths):
            self._reserve_height(PHOTO_HEIGHT + CAPTION_HEIGHT)
            top = self.y
            self.image(path, self.l_margin, top, self.epw, PHOTO_HEIGHT, keep_aspect_ratio=True)
            self.set_y(top + PHOTO_HEIGHT + 1)
            caption = f"Photo {index + 1} of {len(photo_paths)}"
            self._draw_paragraph(caption, LABEL_SIZE, MUTED_COLOR, align=Align.C)
            self.set_y(top + PHOTO_HEIGHT + CAPTION_HEIGHT)

    def draw_closing_statement(self) -> None:
        self._reserve_height(MIN_SECTION_HEIGHT / 2)
        self._draw_rule()
        if self.has_substitutions:
            self._draw_paragraph(SUBSTITUTION_NOTICE, FOOTER_SIZE, MUTED_COLOR)
        self._draw_paragraph(
            f"End of report {self._snapshot.number}. "
            "The report and its photos appear as they were submitted and cannot be edited. "
            "Follow-ups and status were recorded afterwards.",
            FOOTER_SIZE,
            MUTED_COLOR,
        )

    def _describe_shift(self) -> str:
        shift = self._snapshot.shift
        if shift is None:
            return "None linked"
        return f"{shift.role_name}, {shift.event_title}\n{self._format_instant(shift.starts_at)}"

    def _describe_status(self) -> str:
        closed_at, closed_by = self._report.closed_at, self._report.closed_by
        if closed_at and closed_by:
            return f"Closed {self._format_instant(closed_at)} by {closed_by.name}"
        return "Open"

    def _format_instant(self, instant: datetime) -> str:
        local = self._church.to_local(instant)
        return f"{local:%A, %B} {local.day}, {local.year} at {format_time(local)} {local:%Z}"

    def _draw_field(self, label: str, value: str) -> None:
        self._reserve_height(MIN_SECTION_HEIGHT / 2)
        top = self.y
        self._draw_paragraph(label, color=MUTED_COLOR, width=LABEL_WIDTH)
        self.set_xy(self.l_margin + LABEL_WIDTH, top)
        self._draw_paragraph(value)
        self.ln(1)

    def _draw_heading(self, heading: str, content_height: float = 0) -> None:
        self._reserve_height(MIN_SECTION_HEIGHT + content_height)
        self.ln(5)
        self._draw_paragraph(heading.upper(), LABEL_SIZE, ACCENT_COLOR)
        self._draw_rule()

    def _draw_rule(self) -> None:
        self.line(self.l_margin, self.y + 1, self.w - self.r_margin, self.y + 1)
        self.ln(3)

    def _draw_text(self, text: str) -> None:
        """Draw each paragraph separately, so that each has its own direction."""
        for paragraph in text.splitlines():
            self._draw_paragraph(paragraph, align=_get_alignment(paragraph))

    def _draw_paragraph(
        self,
        text: str,
        size: float = BODY_SIZE,
        color: str = TEXT_COLOR,
        *,
        width: float = 0,
        align: Align = Align.L,
    ) -> None:
        """A `width` of 0 extends to the right margin."""
        self.set_font_size(size)
        self.set_text_color(color)
        self.multi_cell(
            width,
            self.font_size * LINE_SPACING,
            self.prepare_text(text),
            align=align,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def _reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()


def _get_alignment(paragraph: str) -> Align:
    directions = map(unicodedata.bidirectional, paragraph)
    first_strong = next((name for name in directions if name in ("L", "R", "AL")), "L")
    return Align.L if first_strong == "L" else Align.R
