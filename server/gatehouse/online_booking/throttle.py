"""Bounds the rate of one client's public requests, reads included.

Each process counts in its own memory, so that a refusal costs no database work.
"""

import math
from collections import Counter
from time import monotonic

from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from gatehouse.core.problems import create_problem_response
from gatehouse.core.rate_limits import RateLimitedError
from gatehouse.core.routing import get_client_address
from gatehouse.online_booking.limits import identify_subscriber

PUBLIC_PATH_PREFIXES = ("/public/", "/book/", "/booking/", "/gift-card/", "/pay/")
MAX_REQUEST_COUNT = 600
WINDOW_SECONDS = 10


class PublicThrottleMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._request_counts: Counter[str] = Counter()
        self._resets_at = 0.0

    def _count_request(self, subscriber: str) -> int:
        if monotonic() >= self._resets_at:
            self._request_counts.clear()
            self._resets_at = monotonic() + WINDOW_SECONDS
        self._request_counts[subscriber] += 1
        return self._request_counts[subscriber]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._app
        if scope["type"] == "http" and scope["path"].startswith(PUBLIC_PATH_PREFIXES):
            subscriber = identify_subscriber(await get_client_address(Request(scope)))
            if self._count_request(subscriber) > MAX_REQUEST_COUNT:
                remaining_seconds = math.ceil(self._resets_at - monotonic())
                error = RateLimitedError(retry_after_seconds=remaining_seconds)
                app = create_problem_response(error)
        await app(scope, receive, send)
