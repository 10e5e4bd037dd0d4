from datetime import date
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from watchpost.models.base import ChurchRecord, Record


class Accolade(ChurchRecord, table=True):
    __table_args__ = (Index(None, "church_id"),)

    name: str
    expires_months: int | None = None


class MemberAccolade(Record, table=True):
    __tablename__ = "member_accolade"
    __table_args__ = (UniqueConstraint("membership_id", "accolade_id"),)

    membership_id: UUID = Field(foreign_key="membership.id")
    accolade_id: UUID = Field(foreign_key="accolade.id", ondelete="CASCADE", index=True)
    granted_on: date
    # The last day on which the accolade is valid.
    expires_on: date | None = None
    # The church's date on which the latest expiry alert was created.
    expiry_alerted_on: date | None = None
