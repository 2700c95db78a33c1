"""Viterbi search, which chooses rhythms, pitches, harmony parts and walking bass lines."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Costs = NDArray[np.floating]

# Finite, so that a search with no valid path still returns the path with the fewest violations.
FORBIDDEN_COST = 1000.0


class Path(NamedTuple):
    cost: float
    states: list[int]


def find_cheapest_path(state_costs: Sequence[Costs], transition_costs: Sequence[Costs]) -> Path:
    """Minimize the sum of state_costs[i][a] and transition_costs[i][a, b].

    a is the state at step i, and b is the state at step i + 1.
    """
    totals = state_costs[0]
    predecessors = []
    for costs, transitions in zip(state_costs[1:], transition_costs, strict=True):
        candidates = totals[:, None] + transitions
        predecessors.append(candidates.argmin(axis=0))
        totals = candidates.min(axis=0) + costs
    states = [int(totals.argmin())]
    for predecessor in reversed(predecessors):
        states.append(int(predecessor[states[-1]]))
    return Path(float(totals.min()), states[::-1])


def find_cheapest_second_order_path(
    state_costs: Sequence[Costs], transition_costs: Sequence[Costs], triple_costs: Costs
) -> Path:
    """Like find_cheapest_path, and add triple_costs[a, b, c] for any three consecutive states."""
    if len(state_costs) < 3:
        return find_cheapest_path(state_costs, transition_costs)
    # pair_totals[i][a, b] is the cost of the best path with states a and b at steps i and i + 1.
    pair_totals = [state_costs[0][:, None] + transition_costs[0] + state_costs[1]]
    for costs, transitions in zip(state_costs[2:], transition_costs[1:], strict=True):
        best_totals = (pair_totals[-1][:, :, None] + triple_costs).min(axis=0)
        pair_totals.append(best_totals + transitions + costs)
    final_totals = pair_totals.pop()
    states = list(divmod(int(final_totals.argmin()), len(final_totals)))
    for totals in reversed(pair_totals):
        candidates = totals[:, states[0]] + triple_costs[:, states[0], states[1]]
        states.insert(0, int(candidates.argmin()))
    return Path(float(final_totals.min()), states)
