"""Folding of case, diacritics and punctuation, for search and for matching names."""

import re
import unicodedata

UMLAUT_EXPANSIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# Letters that Unicode does not decompose into a base letter and a mark.
BASE_LETTERS = str.maketrans({"\u0131": "i", "ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe"})
COMBINING_MARKS = re.compile("[\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")
EXPANDED_UMLAUT = re.compile("(?<=[aou])e")
# Two spaces before each word make the first letter of a word a trigram of its own.
WORD_START = "  "


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`: "Müller-Straße" gives mueller and strasse."""
    if not text.isascii():
        text = unicodedata.normalize("NFKC", text).casefold().translate(UMLAUT_EXPANSIONS)
        text = COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text)).translate(BASE_LETTERS)
    return WORD.findall(text.lower())


def collapse_umlauts(folded_text: str) -> str:
    return EXPANDED_UMLAUT.sub("", folded_text)


def build_match_key(text: str) -> str:
    """Return one key for all spellings of a name: Köln, KOELN and Koln give koln."""
    return collapse_umlauts(" ".join(split_words(text)))


def build_search_text(text: str) -> str:
    """Return the words of `text` for substring search, with Müller as mueller and muller."""
    words = split_words(text)
    if not text.isascii():
        words += split_words(COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text)))
    return "".join(WORD_START + word for word in dict.fromkeys(words))
