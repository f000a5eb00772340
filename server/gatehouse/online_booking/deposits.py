"""Deposits: the part of a booking's total that is paid online to confirm it."""

from gatehouse.online_booking.models import WidgetSettings
from gatehouse.online_booking.schemas import DepositRule, DepositRuleUpdate
from gatehouse.reservations.aggregate import ReservationAggregate


def describe_deposit_rule(settings: WidgetSettings) -> DepositRule | None:
    if settings.deposit_percent is None and settings.deposit_cents is None:
        return None
    return DepositRule(
        percent=settings.deposit_percent,
        amount_cents=settings.deposit_cents,
        is_refundable=not settings.keeps_deposit,
    )


def set_deposit_rule(settings: WidgetSettings, rule: DepositRuleUpdate | None) -> None:
    settings.deposit_percent = rule.percent if rule else None
    settings.deposit_cents = rule.amount_cents if rule else None
    settings.keeps_deposit = rule is not None and not rule.is_refundable


def compute_deposit(settings: WidgetSettings, total_cents: int) -> int | None:
    """A percentage is rounded up, so that no deposit is zero."""
    if settings.deposit_percent is not None:
        return -(-total_cents * settings.deposit_percent // 100)
    if settings.deposit_cents is not None:
        return min(settings.deposit_cents, total_cents)
    return None


def apply_deposit_rule(settings: WidgetSettings, aggregate: ReservationAggregate) -> None:
    """Copy the terms onto a new reservation, which later changes of `settings` leave alone."""
    aggregate.reservation.deposit_cents = compute_deposit(settings, aggregate.bill.total_cents)
    aggregate.reservation.keeps_deposit = settings.keeps_deposit
