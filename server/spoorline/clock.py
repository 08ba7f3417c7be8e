"""Every time in the database and on the wire is in milliseconds since the Unix epoch."""

import time

MS_PER_SECOND = 1000
MS_PER_MINUTE = 60 * MS_PER_SECOND
MS_PER_HOUR = 60 * MS_PER_MINUTE
MS_PER_DAY = 24 * MS_PER_HOUR


def get_now_ms() -> int:
    return time.time_ns() // 1_000_000
