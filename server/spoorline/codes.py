"""Friend codes and share codes."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from spoorline.schemas import WithoutNul

CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"  # Without the look-alikes 0, O, 1, I and L.
CODE_LENGTH = 8
# Phone keyboards replace a typed hyphen with the dashes U+2010 to U+2015.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    return SEPARATOR_PATTERN.sub("", text).upper()


CodeInput = Annotated[str, Field(max_length=64), WithoutNul, AfterValidator(normalize_code)]
