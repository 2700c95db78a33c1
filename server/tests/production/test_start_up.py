import subprocess
from pathlib import Path

import pytest

from dev.environment import convert_to_environment
from dev.processes import SERVER_DIRECTORY, build_worker_command
from keepsong.jobs import QueueName
from keepsong.production.context import create_production_context


@pytest.fixture(autouse=True)
def set_valid_environment(mocks, settings, production_overrides, monkeypatch):
    settings.media_directory.mkdir(exist_ok=True)
    production_settings = settings.model_copy(update=production_overrides)
    for name, value in convert_to_environment(production_settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "DATABASE_URL", "APNS_KEY_PATH", "APPLE_SIGN_IN_KEY_PATH", "MAIL_PASSWORD"],
)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_production_context()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "abc123"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "insecure-secret-key-for-development-only"),
        ("MAIL_PASSWORD", "changeme"),
        ("PUBLIC_URL", "http://keepsong.test"),
    ],
)
def test_unsafe_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        create_production_context()

    assert value not in str(error.value)


def test_worker_without_its_soundfont_exits_and_names_it(monkeypatch):
    monkeypatch.setenv("SOUNDFONT_PATH", "missing.sf2")
    command = build_worker_command("keepsong.production.worker", [QueueName.SONGS], concurrency=1)

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert "missing.sf2" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost/keepsong"),
        ("REDIS_URL", "localhost:6379"),
        ("MEDIA_DIRECTORY", "unmounted/media"),
        ("APNS_KEY_PATH", __file__),
        ("APPLE_SIGN_IN_KEY_PATH", __file__),
        ("FCM_SERVICE_ACCOUNT_PATH", __file__),
    ],
    ids=lambda value: Path(value).name,
)
def test_malformed_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        create_production_context()
