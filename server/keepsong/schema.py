"""Base class of every value that is serialized as JSON."""

from collections.abc import Iterable
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# A machine-generated value of printable ASCII, such as a JWT.
OpaqueToken = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=8192)]


class Schema(BaseModel):
    """An immutable model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        frozen=True,
    )


def format_field_path(location: Iterable[str | int]) -> str:
    """Convert the location of a validation error to a JSON path, such as "stories.1"."""
    # Pydantic names a field that failed on its default value by its attribute, not its alias.
    return ".".join(to_camel(str(part)) for part in location)
