from datetime import datetime
from uuid import UUID

from bellwren.schemas import ApiModel


class Connection(ApiModel):
    id: UUID
    assistant_name: str
    paired_at: datetime
    last_seen_at: datetime


class ConnectionList(ApiModel):
    connections: list[Connection]
