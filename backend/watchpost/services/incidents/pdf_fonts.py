"""A PDF document that prints users' text in any script without dropping a character."""

import unicodedata
from pathlib import Path

import fontpkg
from fpdf import FPDF
from fpdf.fonts import TTFFont
from noto_cjk_sans_jp_regular import FONT_PATH as CJK_FONT_PATH

# Replaces the default "{nb}", which a user could type. `prepare_text` never returns these.
PAGE_COUNT_ALIAS = "\ue000\ue000"

_EMOJI_STYLE_SELECTOR = "\ufe0f"
_PRIMARY_FAMILY = "primary"
_FALLBACK_FONT_PATHS = {
    "arabic": fontpkg.path("Noto Sans Arabic"),
    "devanagari": fontpkg.path("Noto Sans Devanagari"),
    "cjk": Path(str(CJK_FONT_PATH)),
}


class UnicodeDocument(FPDF):
    """Pass all of users' text through `prepare_text` before drawing it."""

    def __init__(self) -> None:
        super().__init__(format="Letter")
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.add_font(_PRIMARY_FAMILY, fname=fontpkg.path("Noto Sans"))
        self.set_font(_PRIMARY_FAMILY)
        self.set_text_shaping(True)
        self._fallback_families: list[str] = []
        self.has_substitutions = False

    def prepare_text(self, text: str) -> str:
        """Load the fonts that `text` needs, and describe a character that none has."""
        text = unicodedata.normalize("NFC", text).replace(_EMOJI_STYLE_SELECTOR, "")
        lines = text.expandtabs(4).splitlines()
        return "\n".join("".join(map(self._prepare_character, line)) for line in lines)

    def _prepare_character(self, character: str) -> str:
        if unicodedata.category(character) != "Cc" and self._load_font_with(character):
            return character
        self.has_substitutions = True
        if unicodedata.category(character) == "So":
            return f"[{unicodedata.name(character).lower()}]"
        return f"[U+{ord(character):04X}]"

    def _load_font_with(self, character: str) -> bool:
        # Fallback fonts load on demand, because parsing the CJK font is most of an export's time.
        if self._has_glyph(_PRIMARY_FAMILY, character):
            return True
        for family, path in _FALLBACK_FONT_PATHS.items():
            if family not in self._fallback_families:
                self.add_font(family, fname=path)
                self._fallback_families.append(family)
                self.set_fallback_fonts(self._fallback_families)
            if self._has_glyph(family, character):
                return True
        return False

    def _has_glyph(self, family: str, character: str) -> bool:
        font = self.fonts[family]
        return isinstance(font, TTFFont) and ord(character) in font.cmap
