import pytest

VIDEO_PATH = "/media/mb-01-v2.mp4"


def test_video_url_serves_the_whole_file(client, video_bytes):
    response = client.get(client.get("/routines").json[0]["videoUrl"], buffered=True)

    assert (response.mimetype, response.data) == ("video/mp4", video_bytes)


def test_thumbnail_url_serves_the_image(client):
    response = client.get(client.get("/routines").json[0]["thumbUrl"], buffered=True)

    assert (response.mimetype, response.data) == ("image/jpeg", b"thumbnail")


def test_media_is_cacheable_for_a_year(client):
    response = client.get(VIDEO_PATH, buffered=True)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("byte_range", "first_index", "last_index"),
    [("0-1", 0, 1), ("99000-", 99_000, 99_999), ("-10", 99_990, 99_999)],
)
def test_range_request_gives_the_selected_bytes(
    client, video_bytes, byte_range, first_index, last_index
):
    response = client.get(VIDEO_PATH, headers={"Range": f"bytes={byte_range}"}, buffered=True)

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {first_index}-{last_index}/100000"
    assert response.data == video_bytes[first_index : last_index + 1]


def test_range_beyond_the_file_gives_416_with_the_size(client):
    response = client.get(VIDEO_PATH, headers={"Range": "bytes=100000-"})

    assert response.json == {"status": 416, "message": "Requested Range Not Satisfiable"}
    assert response.headers["Content-Range"] == "bytes */100000"


def test_missing_file_gives_404(client):
    assert client.get("/media/mb-01-v1.mp4").status_code == 404


@pytest.mark.parametrize("filename", ["../routines.toml", "..%2Froutines.toml"])
def test_file_outside_the_media_directory_gives_404(client, filename):
    assert client.get(f"/media/{filename}").status_code == 404
