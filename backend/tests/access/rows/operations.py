from tests.access.table import Call, Level, add_static_row
from tests.factories.rosters import build_roster_text

ROSTER_CALL = Call(files={"file": ("roster.csv", build_roster_text(1).encode())})

add_static_row("check_readiness", Level.PUBLIC)
add_static_row("preview_roster_import", Level.ADMIN, ROSTER_CALL)
add_static_row("confirm_roster_import", Level.ADMIN, ROSTER_CALL)
