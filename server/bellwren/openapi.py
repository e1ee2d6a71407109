"""Prints the device API's contract: `python -m bellwren.openapi > openapi.json`."""

import json
import re
from typing import Any

from pydantic.alias_generators import to_camel

from bellwren.authentication import POLICY_ATTRIBUTE
from bellwren.device_api import create_device_api
from bellwren.devices.authentication import DEVICE_POLICY
from bellwren.errors import ErrorBody
from bellwren.pairing import routes as pairing_routes

# APIFlask names a nested model after its parent, as in AlarmSnapshot.AlarmState.
PARENT_MODEL_PREFIX = re.compile(r'(?<=["/])[A-Z]\w+\.(?=[A-Z]\w+")')


def remove_redundant_keywords(schema: dict[str, Any]) -> dict[str, Any]:
    # $defs repeats the components. Type generators treat a field with a default as required.
    return {key: value for key, value in schema.items() if key not in ("$defs", "default")}


def render_openapi_document() -> str:
    app = create_device_api()
    app.register_blueprint(pairing_routes.blueprint)
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        HTTP_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        VALIDATION_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        SECURITY_SCHEMES={DEVICE_POLICY: {"type": "http", "scheme": "bearer"}},
    )
    for view in app.view_functions.values():
        requires_device = getattr(view, POLICY_ATTRIBUTE) == DEVICE_POLICY
        security = DEVICE_POLICY if requires_device else None
        app.doc(operation_id=to_camel(view.__name__), security=security)(view)

    document_json = PARENT_MODEL_PREFIX.sub("", json.dumps(app.spec))
    return json.dumps(json.loads(document_json, object_hook=remove_redundant_keywords), indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
