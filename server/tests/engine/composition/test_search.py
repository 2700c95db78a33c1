from itertools import pairwise, product

import numpy as np
import pytest

from keepsong.engine.composition.search import find_cheapest_path, find_cheapest_second_order_path

STATE_COUNT = 3


def draw_costs(step_count):
    generator = np.random.default_rng(step_count)
    return (
        generator.random((step_count, STATE_COUNT)),
        generator.random((step_count - 1, STATE_COUNT, STATE_COUNT)),
        generator.random((STATE_COUNT,) * 3),
    )


def search_exhaustively(state_costs, transition_costs, triple_costs):
    def compute_cost(states):
        return (
            sum(state_costs[index, state] for index, state in enumerate(states))
            + sum(transition_costs[index][pair] for index, pair in enumerate(pairwise(states)))
            + sum(triple_costs[states[index : index + 3]] for index in range(len(states) - 2))
        )

    return list(min(product(range(STATE_COUNT), repeat=len(state_costs)), key=compute_cost))


@pytest.mark.parametrize("step_count", [1, 2, 6])
def test_first_order_search_matches_exhaustive_search(step_count):
    state_costs, transition_costs, triple_costs = draw_costs(step_count)

    path = find_cheapest_path(state_costs, transition_costs)

    assert path.states == search_exhaustively(state_costs, transition_costs, 0 * triple_costs)


@pytest.mark.parametrize("step_count", [1, 2, 3, 6])
def test_second_order_search_matches_exhaustive_search(step_count):
    costs = draw_costs(step_count)

    assert find_cheapest_second_order_path(*costs).states == search_exhaustively(*costs)
