"""Decodes a text file. A legacy encoding is not marked in the file, so the admin confirms it."""

import re
from contextlib import suppress
from dataclasses import dataclass, field

import ftfy

from watchpost.schemas.roster_import import RosterEncoding, RosterEncodingRead
from watchpost.services.roster_import.problems import shorten_value

MAX_SAMPLE_WORD_COUNT = 12
# None of these bytes is part of a multibyte character in any `RosterEncoding`.
WORD_SEPARATOR_PATTERN = re.compile(rb'[\s,;"]+')
# What every Latin code page of Windows reads alike, and no other encoding reads as a name.
UNAMBIGUOUS_PATTERN = re.compile("[äéóöüßÉ\xa0]|’[A-Z]".encode("cp1252"))


@dataclass(frozen=True)
class EncodingChoice:
    """The default is that of a Unicode file, which has one reading."""

    selected: RosterEncoding | None = None
    candidates: list[RosterEncodingRead] = field(default_factory=list)
    needs_answer: bool = False


def decode_text(content: bytes, answer: RosterEncoding | None) -> tuple[str, EncodingChoice]:
    """Raises `UnicodeDecodeError` if `content` is not valid in the encoding `answer`."""
    text, guessed_name = ftfy.guess_bytes(content)
    if guessed_name.startswith("utf"):
        return text, EncodingChoice()

    likeliest = RosterEncoding.MAC_ROMAN if guessed_name == "macroman" else RosterEncoding.CP1252
    candidates = _list_candidates(content, likeliest)
    selected = answer or candidates[0].name
    is_unambiguous = (
        selected == RosterEncoding.CP1252 and UNAMBIGUOUS_PATTERN.sub(b"", content).isascii()
    )
    needs_answer = answer is None and not is_unambiguous
    return content.decode(selected), EncodingChoice(selected, candidates, needs_answer)


def _list_candidates(content: bytes, likeliest: RosterEncoding) -> list[RosterEncodingRead]:
    """List one encoding for each distinct reading of `content`, starting with `likeliest`."""
    encodings_by_text: dict[str, RosterEncoding] = {}
    for encoding in (likeliest, *RosterEncoding):
        with suppress(UnicodeDecodeError):
            encodings_by_text.setdefault(content.decode(encoding), encoding)
    words = _select_sample_words(content)
    return [
        RosterEncodingRead(
            name=encoding, sample_words=[shorten_value(word.decode(encoding)) for word in words]
        )
        for encoding in encodings_by_text.values()
    ]


def _select_sample_words(content: bytes) -> list[bytes]:
    """Select words that each show a non-ASCII byte which no earlier word has."""
    words = []
    seen_bytes = set(range(128))
    for word in WORD_SEPARATOR_PATTERN.split(content):
        if not seen_bytes.issuperset(word):
            seen_bytes.update(word)
            words.append(word)
    return words[:MAX_SAMPLE_WORD_COUNT]
