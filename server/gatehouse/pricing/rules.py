"""Decides what a ticket costs. Reads and writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from gatehouse.catalog.models import TicketType
from gatehouse.pricing.schemas import PricePeriod, PriceRule, PriceTier, TicketTypePrice

# (min_party_size, unit_cents) pairs by ascending party size, the first of which is 1.
Tiers = Sequence[Sequence[int]]


@dataclass(frozen=True)
class Tariff:
    """A ticket type with its activity's rules, by descending priority."""

    ticket_type: TicketType
    rules: Sequence[PriceRule]


def get_tier_price(tiers: Tiers, party_size: int) -> int:
    """An empty party gets the price of its first participant."""
    return next(cents for size, cents in reversed(tiers) if size <= max(party_size, 1))


@dataclass(frozen=True)
class TicketPrice:
    """What a ticket type costs at one time, for every party size."""

    named_tiers: Sequence[PriceTier]

    @property
    def tiers(self) -> list[list[int]]:
        return [[tier.min_party_size, tier.unit_cents] for tier in self.named_tiers]

    def get_unit_cents(self, party_size: int) -> int:
        return get_tier_price(self.tiers, party_size)


def is_in_season(rule: PriceRule, day: date) -> bool:
    if rule.start_date and day < rule.start_date:
        return False
    if not (rule.repeats_yearly and rule.start_date and rule.end_date):
        return rule.end_date is None or day <= rule.end_date
    start, end, current = (
        (value.month, value.day) for value in (rule.start_date, rule.end_date, day)
    )
    return start <= current <= end if start <= end else current >= start or current <= end


def is_rule_active(rule: PriceRule, local_start: datetime) -> bool:
    """Hours that cross midnight belong to the date and the weekday on which they begin."""
    day, clock_time = local_start.date(), local_start.time()
    if rule.start_time is not None and rule.end_time is not None:
        crosses_midnight = rule.end_time < rule.start_time
        if crosses_midnight and clock_time < rule.end_time:
            day -= timedelta(days=1)
        elif clock_time < rule.start_time or (not crosses_midnight and clock_time >= rule.end_time):
            return False
    return day.isoweekday() in rule.weekdays and is_in_season(rule, day)


def merge_rules(ticket_type: TicketType, active_rules: Sequence[PriceRule]) -> TicketPrice:
    """For each party size, the first rule that has a price for it wins."""
    tiers = [PriceTier(min_party_size=1, unit_cents=ticket_type.price_cents, rule_name=None)]
    for rule in reversed(active_rules):
        rule_tiers = [
            PriceTier(
                min_party_size=price.min_party_size,
                unit_cents=price.price_cents,
                rule_name=rule.name,
            )
            for price in sorted(rule.prices, key=lambda price: price.min_party_size)
            if price.ticket_type_id == ticket_type.id
        ]
        if rule_tiers:
            first_size = rule_tiers[0].min_party_size
            tiers = [tier for tier in tiers if tier.min_party_size < first_size] + rule_tiers
    return TicketPrice(tiers)


def compute_ticket_price(tariff: Tariff, local_start: datetime) -> TicketPrice:
    """The source of every ticket price. `local_start` is in the location's wall-clock time."""
    active_rules = [rule for rule in tariff.rules if is_rule_active(rule, local_start)]
    return merge_rules(tariff.ticket_type, active_rules)


def list_price_periods(tariffs: Sequence[Tariff], day: date) -> list[PricePeriod]:
    """Split `day` at each time when a price changes. `tariffs` are those of one activity."""
    rule_times = {value for rule in tariffs[0].rules for value in (rule.start_time, rule.end_time)}
    periods: list[PricePeriod] = []
    for start_time in sorted({value or time.min for value in rule_times} | {time.min}):
        local_start = datetime.combine(day, start_time)
        prices = [
            TicketTypePrice(
                ticket_type_id=tariff.ticket_type.id,
                tiers=compute_ticket_price(tariff, local_start).named_tiers,
            )
            for tariff in tariffs
        ]
        if periods and periods[-1].prices == prices:
            continue
        if periods:
            periods[-1].end_time = start_time
        periods.append(PricePeriod(start_time=start_time, end_time=None, prices=prices))
    return periods


def find_lowest_price(prices: Sequence[TicketPrice], max_party_size: int) -> int:
    """Leaves out free tickets, such as an infant's, unless every ticket is free."""
    amounts = [
        tier.unit_cents
        for price in prices
        for tier in price.named_tiers
        if tier.unit_cents and tier.min_party_size <= max(max_party_size, 1)
    ]
    return min(amounts, default=0)


def list_upcoming_prices(tariff: Tariff, today: date) -> list[TicketPrice]:
    """Return the price outside every season, and the price of each rule that has not ended."""
    constant_rules = [
        rule
        for rule in tariff.rules
        if rule.start_time is None
        and len(rule.weekdays) == 7
        and rule.end_date is None
        and is_in_season(rule, today)
    ]
    return [merge_rules(tariff.ticket_type, constant_rules)] + [
        merge_rules(
            tariff.ticket_type,
            [other for other in tariff.rules if other is rule or other in constant_rules],
        )
        for rule in tariff.rules
        if rule.repeats_yearly or rule.end_date is None or rule.end_date >= today
    ]
