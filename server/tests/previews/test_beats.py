from keepsong.previews.beats import BEAT_STYLES, BEATS_PER_RUN, render_missing_beats


def get_beat(client):
    [beat] = client.get("/beats", params={"genre": "pop", "era": "1980s"}).json()["items"]
    return beat


def test_72_beats_last_15_to_20_seconds(client):
    beats = client.get("/beats").json()["items"]

    assert sum(15 <= beat["durationSec"] <= 20 for beat in beats) == 72


def test_missing_beat_is_rendered_on_request(client):
    assert client.get(get_beat(client)["audioUrl"]).headers["Content-Type"] == "audio/mp4"


def test_cached_beat_needs_no_generator(client, generator):
    audio_url = get_beat(client)["audioUrl"]
    client.get(audio_url)
    generator.render_beat_example = None

    assert client.get(audio_url).status_code == 200


def test_periodic_job_fills_the_cache(context):
    for _ in range(len(BEAT_STYLES) // BEATS_PER_RUN):
        render_missing_beats(context)

    assert len(list(context.storage.beats_directory.iterdir())) == 72
