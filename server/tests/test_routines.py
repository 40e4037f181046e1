import pytest


def test_routine_has_its_fields_and_timed_steps(client):
    assert client.get("/routines").json[0] == {
        "id": "mb-01",
        "title": "Chair mobility",
        "category": "mobility",
        "durationSec": 100,
        "videoUrl": "http://localhost/media/mb-01-v2.mp4",
        "thumbUrl": "http://localhost/media/mb-01-v2.jpg",
        "premium": False,
        "version": 2,
        "sizeBytes": 100_000,
        "description": "Small movements.",
        "steps": [
            {
                "name": "Breathing",
                "position": "seated",
                "side": "both",
                "cue": "Breathe slowly.",
                "easierOption": "Go at your own pace.",
                "startSec": 0,
                "readySec": 10,
                "moveSec": 30,
            },
            {
                "name": "Knee lifts",
                "position": "standing",
                "side": "left",
                "cue": "Lift your knee.",
                "easierOption": "Lift only the heel.",
                "startSec": 40,
                "readySec": 20,
                "moveSec": 40,
            },
        ],
    }


def test_routines_keep_the_order_of_the_content_file(client):
    assert [routine["id"] for routine in client.get("/routines").json] == ["mb-01", "br-01"]


def test_edited_routine_keeps_its_index(client, runner, edit_content):
    # PostgreSQL stores an updated row after the others, so an unordered query would list it last.
    edit_content("Chair mobility", "Seated mobility")

    runner.invoke(args="load-catalog")

    titles = [routine["title"] for routine in client.get("/routines").json]
    assert titles == ["Seated mobility", "Quiet minute"]


def test_media_urls_use_the_request_host(client):
    routine = client.get("/routines", base_url="http://192.0.2.7:5000").json[0]

    assert routine["videoUrl"] == "http://192.0.2.7:5000/media/mb-01-v2.mp4"


@pytest.mark.usefixtures("app")
def test_media_urls_use_the_cdn_when_one_is_set(build_app):
    client = build_app(MEDIA_BASE_URL="https://cdn.example.com/videos").test_client()

    routine = client.get("/routines").json[0]

    assert routine["videoUrl"] == "https://cdn.example.com/videos/mb-01-v2.mp4"
    assert routine["thumbUrl"] == "https://cdn.example.com/videos/mb-01-v2.jpg"


def test_catalog_is_publicly_cacheable_for_five_minutes(client):
    assert client.get("/routines").headers["Cache-Control"] == "public, max-age=300"


def test_matching_etag_gives_304_without_a_body(client):
    etag = client.get("/routines").headers["ETag"]

    response = client.get("/routines", headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_old_etag_gives_the_new_catalog_after_a_load(client, runner, edit_content):
    etag = client.get("/routines").headers["ETag"]
    edit_content("Chair mobility", "Seated mobility")
    runner.invoke(args="load-catalog")

    response = client.get("/routines", headers={"If-None-Match": etag})

    assert response.json[0]["title"] == "Seated mobility"
