"""The word list and the codes made from it."""

import re
import secrets
import unicodedata
from collections.abc import Sequence
from pathlib import Path

CODE_WORD_COUNT = 4
MATCH_WORD_COUNT = 2

WORDS = tuple(Path(__file__).with_name("words.txt").read_text(encoding="ascii").split())


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`. Every character that is not a letter separates."""
    # NFKC maps the full-width letters of East Asian keyboards to ASCII.
    return re.findall(r"[^\W\d_]+", unicodedata.normalize("NFKC", text).lower())


def build_code_key(words: Sequence[str]) -> str:
    """Return the lookup key, which has no separators: dictation writes "sun set" for "sunset"."""
    return "".join(words)


def draw_match_words(code_words: Sequence[str]) -> list[str]:
    candidates = [word for word in WORDS if word not in code_words]
    return secrets.SystemRandom().sample(candidates, MATCH_WORD_COUNT)
