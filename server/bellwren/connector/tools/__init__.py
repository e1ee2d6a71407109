from bellwren.connector.tools.definitions import SERVER_INSTRUCTIONS, TOOL_DEFINITIONS
from bellwren.connector.tools.handlers import UnknownToolError, call_tool

__all__ = ["SERVER_INSTRUCTIONS", "TOOL_DEFINITIONS", "UnknownToolError", "call_tool"]
