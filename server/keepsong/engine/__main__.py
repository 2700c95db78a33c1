"""Entry point of `python -m keepsong.engine`."""

import sys

from keepsong.engine.cli import run_command_line

sys.exit(run_command_line(sys.argv[1:]))
