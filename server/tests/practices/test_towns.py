import pytest

from tests.practices.factories import get_names


@pytest.mark.parametrize("query", ["bad", "munster", "Bad Münst", "539"])
def test_word_start_or_postal_code_suggests_the_town(client, create_practice, query):
    create_practice(town="Bad Münstereifel", postal_code="53902")
    create_practice(town="Wiesbaden", postal_code="65183")

    assert get_names(client.get("/towns", params={"q": query})) == ["Bad Münstereifel"]


def test_towns_of_one_name_differ_in_state_and_postal_code(client, create_practice):
    create_practice(town="Neustadt", state="HE", postal_code="35279")
    create_practice(town="Neustadt", state="SN", postal_code="01844")

    items = client.get("/towns?q=neustadt").json()["items"]

    assert {(item["state"], item["postalCode"]) for item in items} == {
        ("HE", "35279"),
        ("SN", "01844"),
    }


def test_distant_towns_of_one_name_and_state_differ_in_postal_code(client, create_practice):
    create_practice(town="Altdorf", state="BY", postal_code="84032", lat=48.56, lng=12.12)
    create_practice(town="Altdorf", state="BY", postal_code="90518", lat=49.39, lng=11.36)

    items = client.get("/towns?q=altdorf").json()["items"]

    assert [(item["postalCode"], item["lat"], item["isAmbiguous"]) for item in items] == [
        ("84032", 48.56, True),
        ("90518", 49.39, True),
    ]


def test_town_with_several_postal_codes_is_one_suggestion(client, create_practice):
    create_practice(postal_code="50667", lat=50.94, lng=6.96)
    create_practice(postal_code="51147", lat=50.86, lng=7.09)

    [town] = client.get("/towns?q=köln").json()["items"]

    assert town["isAmbiguous"] is False


def test_position_is_the_centre_of_the_practices(client, create_practice):
    create_practice(lat=50.0, lng=6.0)
    create_practice(lat=51.0, lng=7.0)

    [town] = client.get("/towns?q=köln").json()["items"]

    assert (town["lat"], town["lng"], town["practiceCount"]) == (50.5, 6.5, 2)


def test_exact_name_comes_before_a_larger_town(client, create_practice):
    for town in ["Bergheim", "Bergheim", "Berg"]:
        create_practice(town=town)

    assert get_names(client.get("/towns?q=berg")) == ["Berg", "Bergheim"]
