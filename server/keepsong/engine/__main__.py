"""Entry point of `python -m keepsong.engine`."""

import gc
import os
import sys

from keepsong.engine.cli import run_command_line

# OpenBLAS would start threads that spin while NumPy and SciPy load.
os.environ["OPENBLAS_NUM_THREADS"] = "1"
# One song creates few reference cycles, and each collection would scan all the language data.
gc.disable()
exit_status = run_command_line(sys.argv[1:])
gc.freeze()  # Shutdown collects even while collection is disabled.
sys.exit(exit_status)
