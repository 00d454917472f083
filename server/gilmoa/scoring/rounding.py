import math


def round_half_up(value: float) -> int:
    # The inner rounding removes floating-point error, which can leave a half at 0.4999….
    return math.floor(round(value, 6) + 0.5)
