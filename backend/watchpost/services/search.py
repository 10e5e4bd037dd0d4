"""Indexed keyword search that ignores case and accents and matches word beginnings.

A searchable table declares the field and the index of `models.search`, assigns
`build_search_vector(...)` whenever its text changes, and is filtered with `match_keywords`.

Text is tokenized here because PostgreSQL's parser depends on the database's locale and does not
split scripts that are written without spaces.
"""

import re
import unicodedata

from sqlalchemy import ColumnElement, cast, false, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Mapped

# Keeps a lexeme far below PostgreSQL's limit of 2 KB.
MAX_LEXEME_LENGTH = 100

_APOSTROPHE = "'"
# Apostrophe variants, and letters that Unicode does not decompose into a base and an accent.
_REPLACEMENTS = str.maketrans(
    dict.fromkeys("‘’ʼ`", _APOSTROPHE)
    | {"æ": "ae", "ð": "d", "đ": "d", "ħ": "h", "ı": "i", "ł": "l", "ø": "o", "œ": "oe", "þ": "th"}
)
# Thai, Lao, Myanmar, Khmer, kana and Han.
_UNSPACED_RANGES = (
    "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\U00020000-\U0003ffff"
)
_TOKEN_PATTERN = re.compile(f"([{_UNSPACED_RANGES}]+)|([^ {_UNSPACED_RANGES}]+)")


def build_search_vector(*texts: str) -> str:
    """Return the `tsvector` literal that indexes `texts`."""
    lexemes: set[str] = set()
    for unspaced_run, word in _tokenize_text(" ".join(texts)):
        # The last character is also indexed alone, because no bigram begins with it.
        lexemes.update(_list_bigrams(unspaced_run), unspaced_run[-1:])
        lexemes.update(word.split(_APOSTROPHE), [word.replace(_APOSTROPHE, "")])
    return " ".join(_quote_lexeme(lexeme) for lexeme in sorted(lexemes) if lexeme)


def match_keywords(search_vector: Mapped[str], keywords: str) -> ColumnElement[bool]:
    """Match rows in which every keyword begins a word.

    Blank `keywords` match every row; `keywords` with no letter or digit match none.
    """
    if not keywords.strip():
        return true()
    prefixes = []
    for unspaced_run, word in _tokenize_text(keywords):
        prefixes += _list_bigrams(unspaced_run) or [unspaced_run or word.replace(_APOSTROPHE, "")]
    query = " & ".join(f"{_quote_lexeme(prefix)}:*" for prefix in prefixes if prefix)
    return search_vector.bool_op("@@")(cast(query, TSQUERY)) if query else false()


def _tokenize_text(text: str) -> list[tuple[str, str]]:
    """Return (unspaced_run, word) pairs, in each of which exactly one string is empty."""
    folded = unicodedata.normalize("NFKD", text).casefold().translate(_REPLACEMENTS)
    return _TOKEN_PATTERN.findall("".join(map(_filter_character, folded)))


def _filter_character(character: str) -> str:
    category = unicodedata.category(character)
    if unicodedata.combining(character) or category == "Cf":
        return ""
    # The marks that remain include the vowel signs of Indic scripts.
    return character if category[0] in "LMN" or character == _APOSTROPHE else " "


def _list_bigrams(text: str) -> list[str]:
    return [text[index : index + 2] for index in range(len(text) - 1)]


def _quote_lexeme(lexeme: str) -> str:
    # No escaping is needed: a lexeme holds only letters, marks and digits.
    return f"'{lexeme[:MAX_LEXEME_LENGTH]}'"
