from sqlalchemy import Engine, event


def test_alarms_are_sorted_by_next_ring_time_with_inactive_ones_last(
    tools, device_client, set_alarm_id
):
    tools.update_alarm(set_alarm_id, enabled=False)
    tools.create_alarm(time="06:00", repeat_days=["sat"])
    tools.create_alarm(time="18:00")
    device_client.confirm_all_commands()

    assert [alarm["time"] for alarm in tools.list_alarms()] == ["18:00", "06:00", "07:00"]


def test_alarm_with_unconfirmed_updates_is_listed_once_as_pending(tools, set_alarm_id):
    tools.update_alarm(set_alarm_id, time="08:00")
    tools.update_alarm(set_alarm_id, label="Gym")

    [alarm] = tools.list_alarms()

    assert (alarm["status"], alarm["time"], alarm["label"]) == ("pending", "08:00", "Gym")


def test_empty_list_has_the_device_time(tools):
    result = tools.get_content("list_alarms")

    assert (result["alarms"], result["device_time"]) == ([], "2027-01-13T14:20:00+01:00")


def test_placeholder_argument_is_ignored(tools):
    assert tools.get_content("list_alarms", random_string="x")["alarms"] == []


def test_authentication_and_list_take_two_statements(tools):
    for hour in range(5):
        tools.create_alarm(time=f"{hour}:00")
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    tools.list_alarms()
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert len(statements) == 2
