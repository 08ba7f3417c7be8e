from spoorline.clock import MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND
from spoorline.rate_limits.service import RateLimit
from spoorline.settings import Settings

RESEND_LIMIT = RateLimit(
    scope="resend",
    max_attempts=1,
    window_ms=30 * MS_PER_SECOND,
    code="resend_too_soon",
    message="We just sent a code. You can ask for another after 30 seconds.",
)

GUESS_LIMIT = RateLimit(
    scope="guess",
    max_attempts=5,
    window_ms=15 * MS_PER_MINUTE,
    is_lockout=True,
    code="locked",
    message="Too many wrong codes. Sign-in for this address is locked for 15 minutes.",
)


def build_address_limit(settings: Settings) -> RateLimit:
    max_attempts = settings.sign_in_mails_per_address_per_hour
    return RateLimit(
        scope="mail",
        max_attempts=max_attempts,
        window_ms=MS_PER_HOUR,
        message=f"We send at most {max_attempts} codes an hour to one address. Try again later.",
    )


def build_client_limit(settings: Settings) -> RateLimit:
    return RateLimit(
        scope="client",
        max_attempts=settings.sign_in_requests_per_client_per_hour,
        window_ms=MS_PER_HOUR,
        message="Too many sign-in attempts from this network in one hour. Try again later.",
    )
