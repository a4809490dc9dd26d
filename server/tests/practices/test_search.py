import pytest

from sprechzeit.practices.schemas import PracticePage
from sprechzeit.practices.specialties import SPECIALTIES
from tests.practices.factories import MONDAY, MONDAY_MORNING


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("ärzte", "Ärztehaus Süd"),
        ("MÜLLER", "Dr. Müller"),
        ("mueller", "Dr. Müller"),
        ("muller", "Dr. Müller"),
        ("Müller", "Dr. Mueller"),
        ("Mu\u0308ller", "Dr. Müller"),
        ("strasse", "Praxis Hauptstraße"),
        ("yildiz", "Dr. Y\u0131ld\u0131z"),
        ("rene", "Dr. René Roth"),
        ("arztpraxis", "Hausarztpraxis Berg"),
        ("berg hausarzt", "Hausarztpraxis Berg"),
        ("schulze-roth", "Dr. Schulze-Roth"),
        ("mü", "Dr. Müller"),
        ("w", "Dr. Weber"),
    ],
)
def test_query_finds_name(create_practice, search_names, query, name):
    create_practice(name=name)
    create_practice(name="Physio Nord")

    assert search_names(query) == [name]


@pytest.mark.parametrize("query", ["koeln", "Koln", "50667", "506", "dom köln"])
def test_query_finds_town_or_postal_code(create_practice, search_names, query):
    create_practice(name="Praxis am Dom", town="Köln", postal_code="50667")
    create_practice(name="Praxis am Dom Aachen", town="Aachen", postal_code="52062")

    assert search_names(query) == ["Praxis am Dom"]


@pytest.mark.parametrize("query", ["%", "_", '"', "*", "\0", "dom OR x", "@gp", "name_text:dom"])
def test_query_syntax_is_plain_text(create_practice, search_names, query):
    create_practice(name="Praxis am Dom")

    assert search_names(query) == []


@pytest.mark.parametrize("query", ["Frauenarzt", "Frauenärztin", "Gynäkologie", "gynaecology"])
def test_synonyms_find_the_same_practices(create_practice, search_names, query):
    create_practice(name="Dr. Adler", specialty="Frauenarzt")
    create_practice(name="Dr. Busch", specialty="Gynäkologie")
    create_practice(name="Dr. Conrad", specialty="Hausarzt")

    assert search_names(query) == ["Dr. Adler", "Dr. Busch"]


def test_parts_of_different_words_do_not_add_up_to_a_term(create_practice, search_names):
    create_practice(name="Dr. Weber-Erbach")

    assert search_names("berb") == []


def test_urology_does_not_find_neurologists(create_practice, search_names):
    create_practice(name="Dr. Adler", specialty="Neurologie")
    create_practice(name="Dr. Busch", specialty="Urologie")

    assert search_names("urologie") == ["Dr. Busch"]


def test_free_text_specialty_is_searchable(create_practice, search_names):
    create_practice(name="Dr. Adler", specialty="Tauchmedizin")

    assert search_names("tauch") == ["Dr. Adler"]


def test_name_match_outranks_more_than_a_page_of_town_matches(create_practice, search_names):
    for index in range(3):
        create_practice(name=f"Praxis {index}", town="Essen")
    create_practice(name="Dr. Essen", town="Bonn")

    assert search_names("essen", limit=1) == ["Dr. Essen"]


def test_whole_word_outranks_word_start_and_infix(create_practice, search_names):
    for name in ["Dr. Gottlieb", "Dr. Ottmann", "Praxis Ott"]:
        create_practice(name=name)

    assert search_names("ott") == ["Praxis Ott", "Dr. Ottmann", "Dr. Gottlieb"]


def test_street_is_searched_when_nothing_else_matches(create_practice, search_names):
    create_practice(name="Dr. Adler", street="Parkstraße 12")

    assert search_names("parkstrasse köln") == ["Dr. Adler"]


def test_town_query_leaves_out_streets_named_after_the_town(create_practice, search_names):
    create_practice(name="Dr. Adler", town="Köln")
    create_practice(name="Dr. Busch", town="Bonn", street="Kölner Straße 1")

    assert search_names("köln") == ["Dr. Adler"]


@pytest.mark.parametrize("query", ["", "nord"])
def test_kind_filters_the_results(create_practice, search_names, query):
    create_practice(name="Praxis Nord", kind="doctor")
    create_practice(name="Physio Nord", kind="physio")

    assert search_names(query, kind="physio") == ["Physio Nord"]


def test_pages_list_each_match_once(client, create_practice):
    names = ["Dr. Adler", "Altenberg", "Dr. Berg", "Dr. Busch", "Bergmann"]
    for name in names:
        create_practice(name=name, town="Bergheim")

    pages = [client.get("/practices?q=berg&limit=2").json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(f"/practices?q=berg&limit=2&cursor={cursor}").json())

    assert sorted(item["name"] for page in pages for item in page["items"]) == sorted(names)


def test_result_has_the_closing_time(client, create_practice):
    create_practice()

    [item] = client.get("/practices", params={"openAt": MONDAY_MORNING}).json()["items"]

    assert item["openStatus"]["state"] == "open"
    assert item["openStatus"]["closesAt"] == "2027-01-11T11:00:00Z"


def test_result_names_the_cover_of_an_absent_practice(client, create_practice, create_absence):
    cover = create_practice(name="Praxis Nord")
    create_absence(create_practice(), MONDAY, MONDAY, cover_practice=cover)

    [item] = client.get("/practices", params={"q": "dom", "openAt": MONDAY_MORNING}).json()["items"]

    assert item["openStatus"]["state"] == "absent"
    assert item["openStatus"]["coverName"] == "Praxis Nord"


def test_response_has_the_documented_schema(client, create_practice):
    create_practice()

    body = client.get("/practices").json()

    assert PracticePage.model_validate(body).model_dump(mode="json") == body


@pytest.mark.parametrize("specialty_id", ["gynaecology", "out-of-hours"])
def test_catalogue_has_german_and_english_labels(client, specialty_id):
    items = {item["id"]: item for item in client.get("/specialties").json()["items"]}

    assert items[specialty_id]["de"] != items[specialty_id]["en"]


def test_specialty_keys_are_distinct_trigrams():
    keys = {specialty.key for specialty in SPECIALTIES if len(specialty.key) == 3}

    assert len(keys) == len(SPECIALTIES)
