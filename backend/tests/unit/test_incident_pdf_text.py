from hypothesis import given, settings
from hypothesis import strategies as st

from watchpost.services.incidents.pdf_fonts import UnicodeDocument

CHARACTERS = st.one_of(
    st.characters(codec="utf-8"),
    st.sampled_from("a1 \n\t\u00ad\u200b\u200d\u200f\u202e\u2067\u2069\u0301\ufe0fسقطक्षि停한"),
)


@settings(max_examples=3)
@given(st.lists(st.text(CHARACTERS, max_size=30), min_size=40, max_size=40))
def test_any_prepared_text_is_drawn_with_no_missing_glyph(texts):
    document = UnicodeDocument()
    document.add_page()

    for text in texts:
        document.multi_cell(40, 5, document.prepare_text(text), align="L", new_x="LMARGIN")

    assert [font.missing_glyphs for font in document.fonts.values() if font.missing_glyphs] == []
