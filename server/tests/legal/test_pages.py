import re

import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"operator_name": "Verse & <Chorus> Ltd"})


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/delete-account"])
def test_page_names_the_operator_as_text(client, path):
    html = client.get(path).text

    assert "Verse &amp; &lt;Chorus&gt; Ltd" in html
    assert 'href="mailto:support@example.com"' in html


def test_every_local_link_and_asset_is_served(client):
    paths = re.findall(r'(?:href|src)="(/[^"]*)"', client.get("/privacy").text)

    assert {client.get(path).status_code for path in paths} == {200}


def test_heading_font_is_served(client):
    [font_name] = re.findall(r"url\('(.+)'\)", client.get("/static/base.css").text)

    assert client.get(f"/static/{font_name}").status_code == 200
