from fastapi import APIRouter, Request

from spoorline.auth import sessions, sign_in
from spoorline.auth.dependencies import CurrentCaller
from spoorline.auth.schemas import CodeRequest, CodeVerification, SignInResult
from spoorline.dependencies import AppContext, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, session: DatabaseSession, context: AppContext
) -> None:
    """Mails a sign-in code. The reply is the same whether or not the address has an account."""
    await sign_in.send_code(
        session, context, email=body.email, client_address=_get_client_address(request)
    )


@router.post("/verify")
async def verify_code(
    body: CodeVerification, request: Request, session: DatabaseSession, context: AppContext
) -> SignInResult:
    """Exchanges a code for a session token. The first sign-in creates the account."""
    return await sign_in.redeem_code(
        session,
        context,
        email=body.email,
        code=body.code,
        client_address=_get_client_address(request),
    )


@router.post("/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, session: DatabaseSession, context: AppContext) -> None:
    await sessions.revoke_session(session, context.event_bus, caller=caller)


def _get_client_address(request: Request) -> str:
    # A connection over a Unix socket has no peer address.
    return request.client.host if request.client else "unknown"
