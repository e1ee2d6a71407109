def test_confirmed_cancel_removes_the_alarm(tools, set_alarm_id, call_with_confirmation):
    result = call_with_confirmation(lambda: tools.cancel_alarm(set_alarm_id))

    assert (result["status"], result["alarm"]["inactive_reason"]) == ("cancelled", "deleted")
    assert tools.list_alarms() == []


def test_unconfirmed_cancel_says_that_the_alarm_may_still_ring(tools, set_alarm_id):
    result = tools.cancel_alarm(set_alarm_id)

    assert result["status"] == "pending"
    assert "waiting for the phone, so the alarm may still ring" in result["message"]


def test_failed_cancel_keeps_the_alarm_set(tools, set_alarm_id, call_with_confirmation):
    result = call_with_confirmation(
        lambda: tools.cancel_alarm(set_alarm_id), error="scheduler_error"
    )

    assert (result["status"], result["alarm"]["status"]) == ("failed", "set")


def test_cancel_of_a_queued_create_withdraws_all_its_commands(
    tools, device_client, pending_alarm_id
):
    tools.update_alarm(pending_alarm_id, time="08:00")

    assert tools.cancel_alarm(pending_alarm_id)["status"] == "cancelled"
    assert device_client.pull_commands() == []


def test_cancel_of_a_delivered_create_waits_for_the_device(tools, device_client, pending_alarm_id):
    device_client.pull_commands()

    assert tools.cancel_alarm(pending_alarm_id)["status"] == "pending"
    assert [command["op"] for command in device_client.pull_commands()] == ["create", "cancel"]


def test_repeated_cancel_queues_one_command(tools, device_client, set_alarm_id):
    tools.cancel_alarm(set_alarm_id)
    tools.cancel_alarm(set_alarm_id)

    assert len(device_client.pull_commands()) == 1


def test_cancel_of_a_deleted_alarm_succeeds_without_a_command(tools, device_client, set_alarm_id):
    device_client.send_snapshot([])

    assert tools.cancel_alarm(set_alarm_id)["status"] == "cancelled"
    assert device_client.pull_commands() == []


def test_cancel_with_a_date_is_invalid(tools, set_alarm_id):
    result = tools.get_content("cancel_alarm", alarm_id=set_alarm_id, date="tomorrow")

    assert result["reason"] == "invalid_arguments"
