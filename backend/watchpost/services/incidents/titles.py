"""Text that is derived from an incident's fields."""

from watchpost.models.incidents import Incident, IncidentCategory
from watchpost.services.search import build_search_vector
from watchpost.services.statements import NamedRow

CATEGORY_NAMES = {
    IncidentCategory.MEDICAL: "Medical",
    IncidentCategory.DISTURBANCE: "Disturbance",
    IncidentCategory.THEFT: "Theft",
    IncidentCategory.SUSPICIOUS: "Suspicious activity",
    IncidentCategory.OTHER: "Other",
}


def build_display_title(incident: Incident | NamedRow) -> str:
    """Return the title, otherwise category and location. Empty for a draft with none of them."""
    category_name = CATEGORY_NAMES[incident.category] if incident.category else ""
    return incident.title or " · ".join(filter(None, [category_name, incident.location]))


def update_search_vector(incident: Incident) -> None:
    incident.search_vector = build_search_vector(
        build_display_title(incident), incident.location, incident.narrative, incident.number or ""
    )
