from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from spoorline.auth.sessions import Caller, authenticate_token
from spoorline.dependencies import AppContext, DatabaseSession
from spoorline.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_caller(
    credentials: BearerCredentials, session: DatabaseSession, context: AppContext
) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(session, context.settings, token=credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
