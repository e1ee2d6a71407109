from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from bellwren.authentication import allow_anonymous
from bellwren.database import fetch_rows
from bellwren.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(Health)
def get_health() -> Health:
    """Check that the server can reach PostgreSQL."""
    fetch_rows(select(1))
    return Health(status="ok")
