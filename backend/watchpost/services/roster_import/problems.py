from watchpost.schemas.roster_import import RosterProblemCode, RosterProblemRead

MAX_QUOTED_LENGTH = 100


def shorten_value(text: str) -> str:
    """Bound a cell's text that a response quotes."""
    return text[:MAX_QUOTED_LENGTH]


class RowProblems(list[RosterProblemRead]):
    def add_problem(
        self,
        code: RosterProblemCode,
        value: str = "",
        accolade_name: str | None = None,
        other_row_number: int | None = None,
    ) -> None:
        self.append(
            RosterProblemRead(
                code=code,
                value=shorten_value(value),
                accolade_name=accolade_name,
                other_row_number=other_row_number,
            )
        )
