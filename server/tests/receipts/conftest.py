import pytest

from tests.support.inventory import create_product
from tests.support.receipts import sell_for_cash
from tests.support.tills import create_open_till


@pytest.fixture
async def till(venue):
    return await create_open_till(venue)


@pytest.fixture
async def sale(venue, till):
    """Two mugs at 12.00 and one adult at 25.00, for which 50.00 in cash was handed over."""
    mug = await create_product(venue, name="<b>Mug</b>")
    lines = [{"productId": mug["id"], "qty": 2}, {"ticketTypeId": venue.adult["id"], "qty": 1}]
    payments = [{"method": "cash", "amountCents": 4900, "tenderedCents": 5000}]
    return await sell_for_cash(venue, till, lines, 4900, payments=payments)
