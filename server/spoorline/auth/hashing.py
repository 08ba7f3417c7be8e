"""Argon2 hashes of sign-in codes, computed in worker threads."""

from anyio import to_thread
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters. One verification checks each unexpired code of an address.
HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


async def hash_code(code: str) -> str:
    return await to_thread.run_sync(HASHER.hash, code)


async def matches_hash(code: str, code_hash: str) -> bool:
    try:
        return await to_thread.run_sync(HASHER.verify, code_hash, code)
    except VerifyMismatchError:
        return False
