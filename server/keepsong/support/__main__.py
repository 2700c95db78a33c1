import sys

from keepsong.support.cli import run_command_line

run_command_line(sys.argv[1:])
