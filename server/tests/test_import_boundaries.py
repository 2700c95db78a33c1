import ast
from pathlib import Path

import pytest

import keepsong

PACKAGE_DIRECTORY = Path(keepsong.__file__).parent
INFRASTRUCTURE_MODULES = {"celery", "fastapi", "redis", "sqlalchemy", "sqlmodel", "starlette"}


def list_imported_modules(directory):
    modules = set()
    for path in directory.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.Import):
                modules.update(alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                modules.add(node.module)
    return modules


@pytest.mark.parametrize(
    ("directory", "forbidden_packages"),
    [
        (PACKAGE_DIRECTORY, {"benchmarks", "dev", "tests"}),
        (PACKAGE_DIRECTORY / "engine", INFRASTRUCTURE_MODULES),
    ],
    ids=["server", "engine"],
)
def test_package_imports_nothing_forbidden(directory, forbidden_packages):
    packages = {module.partition(".")[0] for module in list_imported_modules(directory)}

    assert packages & forbidden_packages == set()
