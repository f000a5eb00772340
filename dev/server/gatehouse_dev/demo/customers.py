"""Demo customers. Their phone numbers are in the range that France reserves for fiction."""

from unicodedata import normalize

from gatehouse.core.permissions import Role
from gatehouse.customers.schemas import CustomerCreate
from gatehouse.customers.service import create_customer
from gatehouse_dev.demo.scenario import Scenario

FIRST_NAMES = [
    "Camille", "Hélène", "Yanis", "Noah", "Inès", "Louis", "Chloé", "Karim", "Manon", "Oliver",
    "Amélie", "Thomas", "Zoé", "Pieter", "Sarah", "Mathis", "Élodie",
]  # fmt: skip
LAST_NAMES = [
    "Roux", "Lebœuf", "Perrin", "Fabre", "Garnier", "Marchand", "Benali", "Nguyen", "Whitaker",
    "Da Silva", "Lemoine", "De Vries", "Chevalier", "Faure", "Giraud", "Meunier", "Brunet",
    "Lacroix", "Barbier",
]  # fmt: skip
GROUP_NAMES = [
    "École Jean Moulin",
    "Studio Belvédère",
    "Collège des Trois Vallées",
    "Club Rando 24",
]
FAMILY_COUNT = 160


def build_customer(name: str, index: int) -> CustomerCreate:
    ascii_name = normalize("NFKD", name.replace("œ", "oe")).encode("ascii", "ignore").decode()
    return CustomerCreate(
        name=name,
        email=f"{'.'.join(ascii_name.lower().split())}@example.org",
        phone=f"06 39 98 {12 + index // 60} {34 + index % 60}",
    )


async def seed_customers(scenario: Scenario) -> None:
    context = scenario.create_context(Role.CASHIER, scenario.get_instant(-45, "10:00"))
    for index in range(FAMILY_COUNT):
        name = f"{FIRST_NAMES[index % len(FIRST_NAMES)]} {LAST_NAMES[index % len(LAST_NAMES)]}"
        scenario.families.append(await create_customer(context, build_customer(name, index)))
    for index, name in enumerate(GROUP_NAMES, FAMILY_COUNT):
        request = build_customer(name, index)
        request.company = name
        request.billing_address = f"{index - FAMILY_COUNT + 3} rue des Tilleuls\n24000 Périgueux"
        scenario.groups.append(await create_customer(context, request))
