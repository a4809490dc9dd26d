"""Writes the files that the app derives from the server: `python -m dev.generate`."""

import json
from collections import defaultdict
from pathlib import Path

import holidays

from sprechzeit.main import create_app
from sprechzeit.practices.enums import FederalState
from sprechzeit.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
HOLIDAYS_PATH = SERVER_DIRECTORY.parent / "src/shared/domain/generated/publicHolidays.json"
HOLIDAY_YEARS = range(2026, 2036)
# The holidays package has only US English names for Germany.
BRITISH_NAMES = {
    "Labor Day": "Labour Day",
    "Pentecost": "Whit Sunday",
    "Pentecost Monday": "Whit Monday",
    "Second Day of Christmas": "Boxing Day",
}


def build_holiday_table() -> list[dict[str, object]]:
    """List each holiday with its dates and states. `states` is null if it is nationwide."""
    states_by_occurrence: dict[tuple[str, str, str], list[str]] = defaultdict(list)
    for state in FederalState:
        german, english = (
            holidays.country_holidays("DE", state.value, HOLIDAY_YEARS, language=language)
            for language in ("de", "en_US")
        )
        for day in german:
            states_by_occurrence[day.isoformat(), german[day], english[day]].append(state.value)

    dates_by_holiday: dict[tuple[str, str, tuple[str, ...]], list[str]] = defaultdict(list)
    for (iso_date, de, en), states in sorted(states_by_occurrence.items()):
        dates_by_holiday[de, en, tuple(states)].append(iso_date)
    return [
        {
            "de": de,
            "en": BRITISH_NAMES.get(en, en),
            "states": None if len(states) == len(FederalState) else states,
            "dates": dates,
        }
        for (de, en, states), dates in dates_by_holiday.items()
    ]


def main() -> None:
    openapi = json.dumps(create_app(Settings()).openapi(), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(f"{openapi}\n", encoding="utf-8")

    lines = ",\n".join(f"  {json.dumps(row, ensure_ascii=False)}" for row in build_holiday_table())
    HOLIDAYS_PATH.parent.mkdir(parents=True, exist_ok=True)
    HOLIDAYS_PATH.write_text(f"[\n{lines}\n]\n", encoding="utf-8")


if __name__ == "__main__":
    main()
