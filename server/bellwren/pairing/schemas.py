from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from bellwren.pairing.models import PairingState
from bellwren.pairing.words import CODE_WORD_COUNT, WORDS
from bellwren.schemas import ApiModel

WordIndex = Annotated[int, Field(strict=True, ge=0, le=len(WORDS) - 1)]


class PairingRequest(ApiModel):
    word_indexes: list[WordIndex] = Field(min_length=CODE_WORD_COUNT, max_length=CODE_WORD_COUNT)


class PairingSession(ApiModel):
    id: UUID
    code_words: list[str]
    expires_at: datetime
    state: PairingState
    match_words: list[str] | None
    client_name: str | None
    redirect_host: str | None
