"""Environment settings of the backing stage."""

from pathlib import Path

from pydantic_settings import BaseSettings


class BackingSettings(BaseSettings):
    soundfont_path: Path = Path("/usr/share/sounds/sf2/FluidR3_GM.sf2")
