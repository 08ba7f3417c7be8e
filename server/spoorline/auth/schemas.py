from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from spoorline.codes import CodeInput
from spoorline.schemas import Schema
from spoorline.users.schemas import UserRecord


def normalize_email(text: str) -> str:
    address = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(address.ascii_email).lower()


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: CodeInput


class SignInResult(Schema):
    token: str
    user: UserRecord
