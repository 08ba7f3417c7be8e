import socket
from collections.abc import Iterator
from contextlib import contextmanager

LOOPBACK = "127.0.0.1"


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yields a port that refuses connections and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind((LOOPBACK, 0))
        yield reservation.getsockname()[1]


def find_free_port() -> int:
    with reserve_closed_port() as port:
        return port
