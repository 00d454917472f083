from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

# No excluded category, so lone surrogates are included.
TEXTS = st.text(st.characters(exclude_categories=()))
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS,
    lambda children: st.lists(children) | st.dictionaries(TEXTS, children),
    max_leaves=5,
)


def configure_examples(max_examples):
    """The examples of a test share its fixtures, so each must leave them unchanged."""
    health_checks = [HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
    return settings(max_examples=max_examples, suppress_health_check=health_checks)
