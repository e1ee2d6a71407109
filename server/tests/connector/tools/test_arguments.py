import pytest

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri"]


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("time", "7:00", "07:00"),
        ("time", " 07:30 ", "07:30"),
        ("time", "07:30:00", "07:30"),
        ("time", "7:30 PM", "19:30"),
        ("time", "7:30\u202fp.m.", "19:30"),
        ("time", "7pm", "19:00"),
        ("time", "19:30 PM", "19:30"),
        ("time", "12:05 am", "00:05"),
        ("time", "12 PM", "12:00"),
        ("time", "7.30", "07:30"),
        ("time", "7h30", "07:30"),
        ("time", "0730", "07:30"),
        ("time", "130", "01:30"),
        ("time", "Noon", "12:00"),
        ("time", "midnight", "00:00"),
        ("date", "Today", "2027-01-13"),
        ("date", " TOMORROW ", "2027-01-14"),
        ("date", "Monday", "2027-01-18"),
        ("date", "wed", "2027-01-13"),
        ("date", "2027-2-1", "2027-02-01"),
        ("date", "2028/02/29", "2028-02-29"),
        ("repeat_days", ["Sunday", "MON", "mon"], ["mon", "sun"]),
        ("repeat_days", ["Tues", "Weds", "thurs."], ["tue", "wed", "thu"]),
        ("repeat_days", ["weekdays"], WEEKDAYS),
        ("repeat_days", "Mon-Fri", WEEKDAYS),
        ("repeat_days", "Mon\u2011Fri", WEEKDAYS),
        ("repeat_days", "Mon. \u2014 Fri.", WEEKDAYS),
        ("repeat_days", "all weekdays", WEEKDAYS),
        ("repeat_days", "daily, Monday through Friday", WEEKDAYS),
        ("repeat_days", "weekend days", ["sat", "sun"]),
        ("repeat_days", "Mon/Wed & Fri", ["mon", "wed", "fri"]),
        ("repeat_days", "Saturday to Monday", ["mon", "sat", "sun"]),
        ("repeat_days", "Mondays and Fridays", ["mon", "fri"]),
        ("repeat_days", "weekends", ["sat", "sun"]),
        ("repeat_days", "every day", [*WEEKDAYS, "sat", "sun"]),
        ("repeat_days", '["mon","wed"]', ["mon", "wed"]),
        ("repeat_days", [], []),
        ("kind", "Wake", "wake"),
        ("kind", "wake_up", "wake"),
        ("kind", "Heads-up", "headsup"),
        ("label", "  Take  pills ", "Take pills"),
        ("label", "🐦" * 60, "🐦" * 60),
        ("label", "<b>'; DROP TABLE alarms; %s {x}", "<b>'; DROP TABLE alarms; %s {x}"),
    ],
)
def test_accepted_spelling_is_returned_in_the_standard_format(tools, name, value, expected):
    assert tools.create_alarm(**{"time": "18:00", name: value})["alarm"][name] == expected


INVALID_VALUES = {
    "time": [
        "7",
        7,
        "24:00",
        "07:60",
        "7:5",
        "13:00 am",
        "0 pm",
        "07:00:30",
        "07:00Z",
        "2027-01-14T07:00",
    ],
    "date": ["next monday", "01/02/2027", "2027-02-30", "9999-12-31", "0000-01-01", 20270114],
    "repeat_days": [
        [1],
        ["1"],
        ["t"],
        [None],
        "monthly",
        "mon..fri",
        "mon \u2192 fri",
        "every other monday",
        "weekdays except fri",
    ],
    "delay_minutes": [-5, True, "soon", 10**30, [20]],
    "kind": ["loud", 1],
    "label": ["x" * 61, "two\nlines", "nul\x00", "\ud800", 7],
}


@pytest.mark.parametrize(
    ("name", "value"),
    [(name, value) for name, values in INVALID_VALUES.items() for value in values],
    ids=ascii,
)
def test_invalid_value_is_rejected_with_the_expected_format(tools, name, value):
    result = tools.create_alarm(**{"time": "18:00", name: value})

    assert (result["reason"], result["alarm"]) == ("invalid_arguments", None)
    assert result["message"].startswith(f"{name} must ")


@pytest.mark.parametrize(
    "unused_arguments",
    [
        dict.fromkeys(["delay_minutes", "date", "repeat_days", "kind", "label", "enabled"]),
        {"delay_minutes": 0, "date": "", "repeat_days": [], "kind": "", "label": ""},
    ],
    ids=["null", "empty"],
)
def test_unused_arguments_are_the_same_as_omitted(tools, unused_arguments):
    assert tools.create_alarm(time="07:00", **unused_arguments) == tools.create_alarm(time="07:00")


@pytest.mark.parametrize(
    ("arguments", "expected_advice"),
    [
        ({}, "Send time as 24-hour HH:MM"),
        ({"delay_minutes": 0}, "delay_minutes greater than 0"),
        ({"delay_minutes": 5, "time": "00:00"}, "Send delay_minutes alone"),
        ({"delay_minutes": 5, "date": "today"}, "Send delay_minutes alone"),
        ({"time": "18:00", "date": "today", "repeat_days": ["mon"]}, "not both"),
        ({"time": "07:00", "days": ["mon"]}, "which takes time, delay_minutes, date, repeat_days"),
    ],
)
def test_invalid_combination_says_what_to_send(tools, arguments, expected_advice):
    result = tools.create_alarm(**arguments)

    assert result["reason"] == "invalid_arguments"
    assert expected_advice in result["message"]
