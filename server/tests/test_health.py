def test_health_returns_ok_without_authentication(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
