"""The assignment problem as a min-cost flow.

One unit of flow is one assignment: source → person → person's month → person's day → slot group →
sink. Capacities enforce the monthly maximum and one shift a day. Each further shift of a person
costs more than their previous one, so the cheapest maximum flow has the most even load.
"""

from collections import Counter, defaultdict
from collections.abc import Hashable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import count

MAX_MONTH_DAY_COUNT = 31


@dataclass(frozen=True)
class Workload:
    """The shifts that a person already has."""

    shift_count: int
    # By the first day of the month.
    month_shift_counts: Mapping[date, int]
    monthly_maximum: int | None


@dataclass(frozen=True)
class SlotGroup:
    """Open slots of one day that the same people can fill."""

    day: date
    slot_count: int
    person_indexes: frozenset[int]


class _Network:
    def __init__(self) -> None:
        # Imported on first use: OR-Tools and NumPy would enlarge every API process.
        from ortools.graph.python import min_cost_flow  # type: ignore[import-untyped]

        self.solver = min_cost_flow.SimpleMinCostFlow()
        self._node_indexes: defaultdict[Hashable, int] = defaultdict(count().__next__)

    def add_arc(self, tail: Hashable, head: Hashable, capacity: int = 1, cost: int = 0) -> int:
        arc: int = self.solver.add_arc_with_capacity_and_unit_cost(
            self._node_indexes[tail], self._node_indexes[head], capacity, cost
        )
        return arc

    def solve(self, supply: int) -> None:
        self.solver.set_node_supply(self._node_indexes["source"], supply)
        self.solver.set_node_supply(self._node_indexes["sink"], -supply)
        status = self.solver.solve_max_flow_with_min_cost()
        if status != self.solver.OPTIMAL:
            raise RuntimeError(f"The min-cost flow solver returned {status.name}.")


def choose_people(groups: Sequence[SlotGroup], workloads: Sequence[Workload]) -> list[list[int]]:
    """Return, for each group, the indexes into `workloads` of the people who fill it."""
    network = _Network()
    arcs_by_group = []
    days_by_person = defaultdict(set)
    for group_index, group in enumerate(groups):
        arcs = {}
        for person_index in sorted(group.person_indexes):
            days_by_person[person_index].add(group.day)
            arcs[person_index] = network.add_arc(("day", person_index, group.day), group_index)
        network.add_arc(group_index, "sink", group.slot_count)
        arcs_by_group.append(arcs)

    slot_count = sum(group.slot_count for group in groups)
    # Above any sum of month costs, so that those only break ties between equally even loads.
    load_weight = MAX_MONTH_DAY_COUNT * slot_count + 1
    for person_index, days in days_by_person.items():
        _add_person(network, person_index, workloads[person_index], sorted(days), load_weight)
    network.solve(slot_count)
    return [
        [person_index for person_index, arc in arcs.items() if network.solver.flow(arc)]
        for arcs in arcs_by_group
    ]


def _add_person(
    network: _Network, person_index: int, workload: Workload, days: list[date], load_weight: int
) -> None:
    person_node = ("person", person_index)
    for load in range(workload.shift_count, workload.shift_count + len(days)):
        network.add_arc("source", person_node, cost=load * load_weight)

    for month, day_count in Counter(day.replace(day=1) for day in days).items():
        month_load = workload.month_shift_counts.get(month, 0)
        load_limit = month_load + day_count
        if workload.monthly_maximum is not None:
            load_limit = min(load_limit, workload.monthly_maximum)
        for load in range(month_load, load_limit):
            cost = min(load, MAX_MONTH_DAY_COUNT)
            network.add_arc(person_node, ("month", person_index, month), cost=cost)

    for day in days:
        network.add_arc(("month", person_index, day.replace(day=1)), ("day", person_index, day))
