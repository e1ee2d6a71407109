import re

import pytest

from bellwren.pairing import words
from bellwren.pairing.words import WORDS, draw_match_words, split_words


def test_list_has_2048_distinct_words():
    assert len(WORDS) == len(set(WORDS)) == 2048


def test_every_word_has_3_to_8_lowercase_letters():
    assert [word for word in WORDS if not re.fullmatch("[a-z]{3,8}", word)] == []


@pytest.mark.parametrize(
    "text",
    [
        "  Maple OTTER candle River.\n",
        "maple-otter_candle/river",
        "maple, otter; candle · river",
        "1. maple 2. otter 3. candle 4. river",
        "“maple\N{NO-BREAK SPACE}otter\tcandle\N{ZERO WIDTH SPACE}river”",
        "\N{FULLWIDTH LATIN CAPITAL LETTER M}aple\N{IDEOGRAPHIC SPACE}otter candle river",
        "maple\0otter candle river",
    ],
)
def test_split_words_ignores_case_and_separators(text):
    assert split_words(text) == ["maple", "otter", "candle", "river"]


def test_match_words_exclude_the_code_words(monkeypatch):
    monkeypatch.setattr(words, "WORDS", WORDS[:6])

    assert set(draw_match_words(WORDS[:4])) == set(WORDS[4:6])
