"""Server-rendered public pages. They load nothing from another origin."""

from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

PACKAGE_DIRECTORY = Path(__file__).parents[1]
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

# Each domain package keeps its own templates/ and static/ directories.
templates = Environment(
    loader=FileSystemLoader(sorted(PACKAGE_DIRECTORY.glob("*/templates"))),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_name: str, status_code: int = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    html = templates.get_template(template_name).render(variables)
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def create_static_files() -> StaticFiles:
    packages = [
        (f"keepsong.{path.parent.name}", path.name) for path in PACKAGE_DIRECTORY.glob("*/static")
    ]
    return StaticFiles(packages=[*packages, ("fontpkg_bricolage_grotesque", "files")])
