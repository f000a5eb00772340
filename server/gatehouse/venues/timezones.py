"""The time zones that a location can choose from, named in the member's language."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_location

from gatehouse.core.localization import LOCALES
from gatehouse.core.schemas import Language
from gatehouse.venues.schemas import TimezoneResponse


@cache
def list_timezones(language: Language) -> list[TimezoneResponse]:
    locale = LOCALES[language]
    # Unlike `available_timezones`, zone.tab has no aliases, and gives each zone's country.
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return [
        TimezoneResponse(
            name=name,
            city=get_timezone_location(ZoneInfo(name), locale, return_city=True),
            country=locale.territories.get(country_code, country_code),
        )
        for country_code, _coordinates, name, *_comment in rows
    ]
