import pytest

from tests.connector.transport.support import McpClient


@pytest.fixture
def mcp_client(client, connection):
    return McpClient(client, connection)
