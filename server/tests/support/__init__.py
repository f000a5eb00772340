import pytest

# pytest shows the operands of a failed assertion only in test modules and registered ones.
pytest.register_assert_rewrite("tests.support.invariants")
