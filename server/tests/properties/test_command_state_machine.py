"""Interleaves two assistants and a device whose requests are lost, delayed and repeated."""

from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from bellwren.clock import get_current_time
from bellwren.commands.models import COMMAND_LIFETIME, Command
from bellwren.commands.tasks import expire_commands
from bellwren.database import fetch_rows
from tests.properties.fake_device import FakeDevice
from tests.properties.strategies import seeded_settings
from tests.support.actors import DeviceClient, ToolClient
from tests.support.factories import insert_connection, insert_device

# "expired" is the failed state with device_unreachable, which the device's result can replace.
NEXT_STATES = {
    "queued": {"delivered", "expired", "failed"},
    "delivered": {"confirmed", "expired", "failed"},
    "expired": {"confirmed", "failed"},
    "confirmed": set(),
    "failed": set(),
}

hours = st.integers(6, 9)


class CommandMachine(RuleBasedStateMachine):
    alarm_ids = Bundle("alarm_ids")

    def __init__(self, app, clock):
        super().__init__()
        self.clock = clock
        self.registration = insert_device()
        self.device = FakeDevice(DeviceClient(app.test_client(), self.registration))
        self.assistants = [ToolClient(app, insert_connection(self.registration)) for _ in range(2)]
        self.owners_by_alarm_id = {}
        # In request order, because each step adds at most one command.
        self.states_by_command_id = {}
        self.deadlines_by_command_id = {}

    @initialize(target=alarm_ids)
    def create_set_and_delivered_alarms(self):
        set_alarm_id = self.create_alarm(assistant_index=0, hour=6)
        self.sync_and_check_agreement(is_order_reversed=False)
        delivered_alarm_id = self.create_alarm(assistant_index=0, hour=7)
        self.pull_commands(is_response_lost=False)
        return multiple(set_alarm_id, delivered_alarm_id)

    @rule(target=alarm_ids, assistant_index=st.integers(0, 1), hour=hours)
    def create_alarm(self, assistant_index, hour):
        assistant = self.assistants[assistant_index]
        alarm_id = assistant.create_alarm(time=f"{hour}:00", repeat_days=["mon"])["alarm"]["id"]
        assert self.owners_by_alarm_id.setdefault(alarm_id, assistant) is assistant
        return alarm_id

    @rule(alarm_id=alarm_ids, hour=hours, enabled=st.none() | st.booleans())
    def update_alarm(self, alarm_id, hour, enabled):
        owner = self.owners_by_alarm_id[alarm_id]
        result = owner.update_alarm(alarm_id, time=f"{hour}:00", enabled=enabled)
        assert result["status"] == "pending" or result["reason"] == "not_found"

    @rule(alarm_id=alarm_ids)
    def cancel_alarm(self, alarm_id):
        status = self.owners_by_alarm_id[alarm_id].cancel_alarm(alarm_id)["status"]
        assert status == "pending" or not self.device.can_ring(alarm_id)

    @rule(is_response_lost=st.booleans())
    def pull_commands(self, is_response_lost):
        self.check_state_transitions()
        commands = self.device.client.pull_commands()
        assert [command["id"] for command in commands] == [
            command_id
            for command_id, state in self.states_by_command_id.items()
            if state in ("queued", "delivered")
            and get_current_time() < self.deadlines_by_command_id[command_id]
        ]
        if not is_response_lost:
            self.device.received_commands += commands

    @precondition(lambda self: self.device.received_commands)
    @rule(error=st.sampled_from([None, None, "scheduler_error"]))
    def apply_command(self, error):
        self.device.apply_next_command(error)

    @rule(alarm_id=alarm_ids, hour=st.none() | hours)
    def edit_or_delete_on_device(self, alarm_id, hour):
        # This snapshot is outdated by the time that it arrives.
        self.device.take_snapshot()
        if alarm := self.device.alarms.get(alarm_id):
            self.device.write_alarm(alarm_id, alarm | {"hour": hour} if hour else None)

    @precondition(lambda self: self.device.requests)
    @rule(data=st.data())
    def send_any_earlier_request(self, data):
        send = data.draw(st.sampled_from(self.device.requests))
        assert send().status_code == 204

    @rule(hour_count=st.sampled_from([12, 24]), is_worker_running=st.booleans())
    def advance_clock(self, hour_count, is_worker_running):
        self.clock.shift(timedelta(hours=hour_count))
        if is_worker_running:
            expire_commands()

    @rule(is_order_reversed=st.booleans())
    def sync_and_check_agreement(self, is_order_reversed):
        self.pull_commands(is_response_lost=False)
        self.check_state_transitions()
        while self.device.received_commands:
            self.device.apply_next_command()
        self.device.take_snapshot()
        for send in self.device.requests[:: -1 if is_order_reversed else 1]:
            send()
        self.device.requests.clear()

        assert {
            (str(assistant.connection.id), alarm["id"], alarm["time"], alarm["status"])
            for assistant in self.assistants
            for alarm in assistant.list_alarms()
            # An expired create is listed as failed and is not on the device.
            if alarm["id"] in self.device.alarms or alarm["status"] != "failed"
        } == {
            (alarm["connectionId"], alarm["id"], f"{alarm['hour']:02}:00", alarm["status"])
            for alarm in self.device.alarms.values()
        }

    @invariant()
    def check_listed_alarms(self):
        for assistant in self.assistants:
            for alarm in assistant.list_alarms():
                assert self.owners_by_alarm_id[alarm["id"]] is assistant
                if alarm["status"] == "set":
                    assert (alarm["id"], int(alarm["time"][:2])) in self.device.scheduled_times

    @invariant()
    def check_state_transitions(self):
        statement = select(*Command.__table__.c).where(Command.device_id == self.registration.id)
        for command in fetch_rows(statement):
            state = "expired" if command.error == "device_unreachable" else command.state
            previous_state = self.states_by_command_id.get(str(command.id), "queued")
            assert state == previous_state or state in NEXT_STATES[previous_state]
            assert (command.finished_at is None) == (state in ("queued", "delivered"))
            assert state != "confirmed" or str(command.id) in self.device.applied_command_ids
            self.states_by_command_id[str(command.id)] = state
            self.deadlines_by_command_id[str(command.id)] = command.requested_at + COMMAND_LIFETIME


def test_command_invariants_hold_in_any_interleaving(app, frozen_clock):
    run_state_machine_as_test(
        lambda: CommandMachine(app, frozen_clock),
        settings=settings(seeded_settings, max_examples=40, stateful_step_count=25),
    )
