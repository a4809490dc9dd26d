"""The catalogue of specialties. A specialty that is not in it stays free text."""

import tomllib
from dataclasses import dataclass
from importlib.resources import files

from sprechzeit.practices.text import WORD_START, build_match_key, build_search_text


@dataclass(frozen=True)
class Specialty:
    id: str
    key: str
    de: str
    en: str
    synonyms: list[str]

    @property
    def names(self) -> list[str]:
        feminine_forms = (name.replace("arzt", "ärztin") for name in self.synonyms)
        return [self.de, self.en, *self.synonyms, *feminine_forms]


CATALOGUE = tomllib.loads((files(__package__) / "specialties.toml").read_text(encoding="utf-8"))
SPECIALTIES = [Specialty(specialty_id, **values) for specialty_id, values in CATALOGUE.items()]
SPECIALTIES_BY_KEY = {specialty.key: specialty for specialty in SPECIALTIES}
KEYS_BY_NAME = {
    build_match_key(name): specialty.key
    for specialty in SPECIALTIES
    for name in [specialty.id, *specialty.names]
}
SEARCH_TEXTS_BY_KEY = {
    specialty.key: build_search_text(" ".join(specialty.names)) for specialty in SPECIALTIES
}
OUT_OF_HOURS_KEY = KEYS_BY_NAME[build_match_key("out-of-hours")]


def get_specialty_key(text: str) -> str:
    """Return the catalogue key of an id, label or synonym, and otherwise the folded text."""
    match_key = build_match_key(text)
    return KEYS_BY_NAME.get(match_key, match_key)


def get_english_label(specialty_key: str, specialty: str) -> str:
    entry = SPECIALTIES_BY_KEY.get(specialty_key)
    return entry.en if entry else specialty


def find_specialty_keys(pattern: str) -> list[str]:
    """Return the keys of the specialties with `pattern` in one of their folded names."""
    # A word start is preferred, so that "urologie" does not select Neurologie.
    word_start = WORD_START + pattern.lstrip()
    keys = [key for key, text in SEARCH_TEXTS_BY_KEY.items() if word_start in text]
    return keys or [key for key, text in SEARCH_TEXTS_BY_KEY.items() if pattern in text]
