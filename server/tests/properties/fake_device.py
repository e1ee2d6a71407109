from functools import partial

from tests.support.actors import build_alarm_state

OFF_STATE = {"status": "cancelled", "failReason": None, "inactiveReason": "disabled"}
SET_STATE = {"status": "set", "failReason": None, "inactiveReason": None}


class FakeDevice:
    """Applies commands as the app does. The test decides when each of its requests arrives."""

    def __init__(self, device_client):
        self.client = device_client
        self.revision = 0
        self.alarms = {}
        self.received_commands = []
        self.applied_command_ids = set()
        # Each `(alarm id, hour)` that the system scheduler has accepted.
        self.scheduled_times = set()
        # One function per confirmation or snapshot, which sends it.
        self.requests = []

    def can_ring(self, alarm_id):
        """True if the alarm is scheduled, or a command that has arrived can schedule it."""
        return self.alarms.get(alarm_id, {}).get("status") == "set" or any(
            command["alarmId"] == alarm_id
            and command["op"] == "create"
            and command["id"] not in self.applied_command_ids
            for command in self.received_commands
        )

    def write_alarm(self, alarm_id, alarm):
        self.revision += 1
        self.alarms.pop(alarm_id, None)
        if alarm:
            self.alarms[alarm_id] = alarm
            if alarm["status"] == "set":
                self.scheduled_times.add((alarm_id, alarm["hour"]))

    def apply_next_command(self, error=None):
        command = self.received_commands.pop(0)
        if command["id"] in self.applied_command_ids:
            return
        self.applied_command_ids.add(command["id"])
        if command["op"] == "update" and command["alarmId"] not in self.alarms:
            error = "not_found"
        alarm = self.get_resulting_alarm(command, error)
        self.write_alarm(command["alarmId"], alarm)

        fields = {"revision": self.revision, "alarm": alarm} | ({"error": error} if error else {})
        self.requests.append(partial(self.client.confirm_command, command, **fields))

    def get_resulting_alarm(self, command, error):
        alarm = self.alarms.get(command["alarmId"])
        if command["op"] == "create":
            alarm = build_alarm_state(command["alarmId"], connectionId=command["connectionId"])
            alarm |= command["payload"] | {"status": "failed", "failReason": error}
        if error:
            return alarm
        if command["op"] == "cancel":
            return None
        alarm = alarm | command["payload"]
        return alarm | (SET_STATE if alarm["enabled"] else OFF_STATE)

    def take_snapshot(self):
        self.revision += 1
        send = partial(self.client.send_snapshot, list(self.alarms.values()), self.revision)
        self.requests.append(send)
