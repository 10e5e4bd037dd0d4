"""The words that rosters use for columns, roles, campuses and accolades."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from watchpost.models.accolades import Accolade
from watchpost.models.churches import Campus
from watchpost.models.members import MembershipStatus, Role
from watchpost.schemas.roster_import import DateMeaning, RosterField

# Matched against a header's key. A header such as "Spouse e-mail" must match none.
_HEADER_PATTERNS = {
    RosterField.FULL_NAME: r"(full|display|(team)?member|volunteer|person)?names?|volunteer|person",
    RosterField.FIRST_NAME: r"(name)?first|(first|given|fore|f)names?",
    RosterField.LAST_NAME: r"(name)?last|(last|family|sur|l)names?",
    RosterField.EMAIL: r"(primary|home|personal|work|contact)?e?mails?(address(es)?)?1?",
    RosterField.PHONE: (
        r"(primary|home|work|contact)?((mobile|cell|tele)?phone|mobile|cell|tel)(number|no)?1?"
    ),
    RosterField.ROLE: r"(team|app|user)?roles?|access(level)?",
    RosterField.CAMPUSES: r"(primary|home)?(campus(es)?|sites?|locations?)(name)?",
    RosterField.STATUS: r"(member)?status|(is)?active",
}
_OTHER_PERSON_PATTERN = re.compile("spouse|wife|husband|partner|parent|guardian|emergency")
_ROLES = {
    **dict.fromkeys(["member", "teammember", "volunteer"], Role.MEMBER),
    **dict.fromkeys(["leader", "lead", "teamleader", "teamlead", "safetyleader"], Role.LEADER),
    **dict.fromkeys(["admin", "administrator"], Role.ADMIN),
}
_DATE_MEANING_PATTERNS = {
    DateMeaning.EXPIRES: (
        r"exp(ire[sd]?|iry|iration)?|(valid|good)?(until|thru|through)|renew(al|by)|due"
    ),
    DateMeaning.GRANTED: r"granted|issued?|complet(ed|ion)|earned|trained|certified|taken|since",
}
_DATE_FILLER_PATTERN = r"date|on|of|cert|certificate|certification|training"
# "No" and "False" are the values of a column named "Active".
_INACTIVE_STATUS_PATTERN = re.compile(
    "n|no|false|(inactive|notactive|nolonger|deactivated|archived|removed"
    "|former|left|moved|resigned|retired|deceased).*"
)
_EMPTY_CELL_KEYS = {"", "na", "no", "none", "null"}


def build_key(text: str) -> str:
    """Reduce `text` to its letters and digits, without case or accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def is_placeholder(text: str) -> bool:
    """True for what people type to leave a cell empty, such as `-` and `N/A`."""
    return build_key(text) in _EMPTY_CELL_KEYS and not any(map(_is_symbol, text))


def _is_symbol(character: str) -> bool:
    # A check mark says that a person has an accolade, so it must not read as an empty cell.
    return unicodedata.category(character) == "So"


def find_header_field(header: str) -> RosterField | None:
    if is_about_other_person(header):
        return None
    # The parentheses matter in "Name (last)", but not in "Phone (optional)".
    keys = (build_key(header), build_key(header.partition("(")[0]))
    matches = (
        field
        for key in keys
        for field, pattern in _HEADER_PATTERNS.items()
        if re.fullmatch(pattern, key)
    )
    return next(matches, None)


def is_about_other_person(header: str) -> bool:
    return _OTHER_PERSON_PATTERN.search(header.casefold()) is not None


def is_mobile_header(header: str) -> bool:
    return re.search("mobile|cell", header.casefold()) is not None


def is_inactive_status(text: str) -> bool:
    return _INACTIVE_STATUS_PATTERN.fullmatch(build_key(text)) is not None


def find_role(text: str) -> Role | None:
    return _ROLES.get(build_key(text))


@dataclass(frozen=True)
class ChurchCatalog:
    """What a roster's text is matched against."""

    campuses: Sequence[Campus]
    accolades: dict[UUID, Accolade]
    member_statuses_by_email: dict[str, MembershipStatus]
    today: date

    @cached_property
    def _campus_ids_by_key(self) -> dict[str, UUID]:
        campus_ids = {build_key(campus.name): campus.id for campus in self.campuses}
        short_names = {key.removesuffix("campus"): id_ for key, id_ in campus_ids.items()}
        long_names = {f"{key}campus": id_ for key, id_ in campus_ids.items()}
        return long_names | short_names | campus_ids

    def find_campus_id(self, text: str) -> UUID | None:
        """Match a campus's name, with or without the word "campus"."""
        return self._campus_ids_by_key.get(build_key(text))

    def find_accolade(self, header: str) -> Accolade | None:
        """Match a header that is an accolade's name, with only words about dates around it."""
        date_words = "|".join([*_DATE_MEANING_PATTERNS.values(), _DATE_FILLER_PATTERN])
        header_key = build_key(header)
        matches = [
            accolade
            for accolade in self.accolades.values()
            if (name_key := build_key(accolade.name))
            and name_key in header_key
            and re.fullmatch(f"({date_words}){{0,4}}", header_key.replace(name_key, "", 1))
        ]
        return max(matches, key=lambda accolade: len(accolade.name), default=None)


def find_date_meaning(header: str, accolade: Accolade) -> DateMeaning | None:
    remainder = build_key(header).replace(build_key(accolade.name), "", 1)
    meanings = [
        meaning
        for meaning, pattern in _DATE_MEANING_PATTERNS.items()
        if re.search(pattern, remainder)
    ]
    return meanings[0] if len(meanings) == 1 else None
