"""Compares an activity's slots with its timetable. Reads and writes no database."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime

from gatehouse.catalog.models import Activity, Admission
from gatehouse.opening_hours.schemas import KeepReason, KeptSlot, SlotChanges
from gatehouse.opening_hours.timetable import Occurrence, Timetable
from gatehouse.scheduling.models import Slot, SlotStatus

MAX_LISTED_SLOT_COUNT = 50


@dataclass
class SlotPlan:
    activity: Activity
    additions: list[Occurrence] = field(default_factory=list)
    removals: list[Slot] = field(default_factory=list)
    # The new values of each slot's changed columns.
    updates: list[tuple[Slot, dict[str, object]]] = field(default_factory=list)
    # The slots that differ from the timetable and must stay so.
    kept_slots: list[tuple[Slot, KeepReason]] = field(default_factory=list)


def get_slot_key(activity: Activity, slot: Slot | Occurrence) -> date | datetime:
    """Open admission has one slot a day, whatever its hours."""
    return slot.business_date if activity.admission is Admission.OPEN else slot.starts_at


def get_keep_reason(slot: Slot) -> KeepReason | None:
    if slot.booked_count > 0:
        return KeepReason.BOOKED
    if slot.status is SlotStatus.CLOSED and not slot.is_auto_closed:
        return KeepReason.MANUAL_CLOSE
    return KeepReason.MANUAL_CAPACITY if slot.has_manual_capacity else None


def plan_alignment(plan: SlotPlan, slot: Slot, occurrence: Occurrence) -> dict[str, object]:
    """Return the values that make a generated slot match its occurrence."""
    values: dict[str, object] = {}
    is_moved = (slot.starts_at, slot.ends_at) != (occurrence.starts_at, occurrence.ends_at)
    if is_moved and slot.booked_count == 0:
        values |= {"starts_at": occurrence.starts_at, "ends_at": occurrence.ends_at}
    # Never below the booked count, and never raised to legitimize an override.
    minimum_capacity = min(slot.booked_count, slot.capacity)
    if not slot.has_manual_capacity:
        values["capacity"] = max(plan.activity.capacity, minimum_capacity)
    is_above_capacity = not slot.has_manual_capacity and minimum_capacity > plan.activity.capacity
    if slot.booked_count > 0 and (is_moved or is_above_capacity):
        plan.kept_slots.append((slot, KeepReason.BOOKED))
    if slot.status is SlotStatus.CANCELLED:
        values["status"] = SlotStatus.OPEN
    return values


def plan_slot(plan: SlotPlan, slot: Slot, occurrence: Occurrence | None, is_closed: bool) -> None:
    values: dict[str, object] = {}
    if not slot.is_generated:
        if is_closed and slot.booked_count > 0:
            plan.kept_slots.append((slot, KeepReason.BOOKED))
    elif occurrence is not None:
        values = plan_alignment(plan, slot, occurrence)
    elif reason := get_keep_reason(slot):
        plan.kept_slots.append((slot, reason))
    else:
        if slot.status is not SlotStatus.CANCELLED:
            plan.removals.append(slot)
        return
    if slot.is_auto_closed and not is_closed:
        values |= {"status": SlotStatus.OPEN, "is_auto_closed": False}
    if changes := {name: value for name, value in values.items() if value != getattr(slot, name)}:
        plan.updates.append((slot, changes))


def plan_slots(
    timetable: Timetable, slots: Sequence[Slot], start_date: date, end_date: date, now: datetime
) -> SlotPlan:
    """`slots` are the activity's slots in the inclusive range. What has ended is left alone."""
    activity = timetable.activity
    plan = SlotPlan(activity)
    occurrences = {
        get_slot_key(activity, occurrence): occurrence
        for occurrence in timetable.list_occurrences(start_date, end_date)
    }
    for slot in slots:
        occurrence = occurrences.pop(get_slot_key(activity, slot), None)
        if slot.ends_at > now and slot.cancellation_reason is None:
            plan_slot(plan, slot, occurrence, timetable.is_closed(slot.business_date))
    plan.additions = [occurrence for occurrence in occurrences.values() if occurrence.ends_at > now]
    return plan


def summarize_plans(plans: Sequence[SlotPlan]) -> SlotChanges:
    kept_slots = [
        KeptSlot.from_record(slot, activity_name=plan.activity.name, reason=reason)
        for plan in plans
        for slot, reason in plan.kept_slots
    ]
    # Bookings come first: their customers may need a call.
    kept_slots.sort(key=lambda slot: (slot.reason is not KeepReason.BOOKED, slot.starts_at))
    return SlotChanges(
        added_count=sum(len(plan.additions) for plan in plans),
        removed_count=sum(len(plan.removals) for plan in plans),
        kept_count=len(kept_slots),
        kept_slots=kept_slots[:MAX_LISTED_SLOT_COUNT],
    )
