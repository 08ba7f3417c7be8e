from hypothesis import given
from hypothesis import strategies as st

from spoorline.geometry import EncodedPath, TimeRange, slice_path


def encode_column(values):
    deltas, previous = [], 0
    for value in values:
        deltas.append(None if value is None else value - previous)
        previous = previous if value is None else value
    return deltas


def encode_points(points):
    times, lats, altitudes = ([point[index] for point in points] for index in range(3))
    lat = encode_column(lats)
    return EncodedPath(
        t=encode_column(times), lat=lat, lon=lat, acc=lat, alt=encode_column(altitudes), speed=[]
    )


TIMES = st.integers(0, 50)
POINTS = st.tuples(TIMES, st.integers(-(10**6), 10**6), st.none() | st.integers(-500, 500))


@given(st.lists(POINTS), TIMES, TIMES)
def test_slicing_a_path_equals_encoding_the_points_in_range(points, start, end):
    expected = encode_points([point for point in points if start <= point[0] <= end])
    assert slice_path(encode_points(points), TimeRange(start=start, end=end)) == expected
