"""The two sides of a command: an assistant that calls tools and a device that syncs."""

from itertools import count

from jsonschema import Draft202012Validator

from bellwren.connections.service import authenticate_connection
from bellwren.connector.tools import TOOL_DEFINITIONS, call_tool

VALIDATORS_BY_TOOL = {
    tool["name"]: Draft202012Validator(tool["outputSchema"]) for tool in TOOL_DEFINITIONS
}


class ToolClient:
    """Returns each call's `structuredContent` after checking it against the output schema."""

    def __init__(self, app, connection):
        self.app = app
        self.connection = connection

    def call_tool(self, name, arguments):
        with self.app.app_context():
            result = call_tool(authenticate_connection(self.connection.id), name, arguments)
        VALIDATORS_BY_TOOL[name].validate(result["structuredContent"])
        return result

    def get_content(self, name, /, **arguments):
        return self.call_tool(name, arguments)["structuredContent"]

    def create_alarm(self, **arguments):
        return self.get_content("create_alarm", **arguments)

    def update_alarm(self, alarm_id, **arguments):
        return self.get_content("update_alarm", alarm_id=alarm_id, **arguments)

    def cancel_alarm(self, alarm_id):
        return self.get_content("cancel_alarm", alarm_id=alarm_id)

    def get_alarm_status(self, alarm_id):
        return self.get_content("get_alarm_status", alarm_id=alarm_id)

    def list_alarms(self):
        return self.get_content("list_alarms")["alarms"]


class DeviceClient:
    def __init__(self, client, device):
        self.client = client
        self.headers = device.headers
        self.revisions = count(1)

    def pull_commands(self):
        return self.client.get("/commands", headers=self.headers).json["commands"]

    def confirm_command(self, command, **fields):
        state = "failed" if "error" in fields else "confirmed"
        return self.client.post(
            f"/commands/{command['id']}/confirm",
            json={"state": state, "revision": next(self.revisions)} | fields,
            headers=self.headers,
        )

    def confirm_all_commands(self, **fields):
        for command in self.pull_commands():
            assert self.confirm_command(command, **fields).status_code == 204

    def send_snapshot(self, alarms, revision=None):
        body = {"revision": revision or next(self.revisions), "alarms": alarms}
        return self.client.put("/alarms", json=body, headers=self.headers)

    def revoke_connection(self, connection):
        return self.client.post(f"/connections/{connection.id}/revoke", headers=self.headers)


def build_alarm_state(alarm_id, **fields):
    """Return what a device reports for the `set_alarm_id` fixture."""
    defaults = {
        "id": str(alarm_id),
        "hour": 7,
        "minute": 0,
        "date": "2027-01-14",
        "repeatDays": [],
        "kind": "wake",
        "label": "",
        "enabled": True,
        "status": "set",
    }
    return defaults | fields


def build_inactive_state(alarm_id, reason):
    return build_alarm_state(alarm_id, enabled=False, status="cancelled", inactiveReason=reason)
