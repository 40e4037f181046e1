import pytest


def test_prepare_database_creates_migrates_and_loads(build_app, temporary_database_url):
    app = build_app(SQLALCHEMY_DATABASE_URI=temporary_database_url)

    result = app.test_cli_runner().invoke(args="prepare-database")

    assert result.exit_code == 0
    assert len(app.test_client().get("/routines").json) == 2


@pytest.mark.parametrize("command", ["prepare-database", "load-catalog"])
def test_repeating_a_command_changes_nothing(client, runner, command):
    expected_body = client.get("/routines").data

    result = runner.invoke(args=command)

    assert result.exit_code == 0
    assert client.get("/routines").data == expected_body


@pytest.mark.parametrize("command", ["prepare-database", "load-catalog"])
def test_unreachable_database_is_reported_in_one_line(build_app, unreachable_database_url, command):
    app = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url)

    result = app.test_cli_runner().invoke(args=command)

    assert result.exit_code == 1
    [line] = result.output.splitlines()
    assert line.startswith("Error: Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.")


@pytest.mark.parametrize("command", ["prepare-database", "load-catalog"])
def test_connection_error_omits_the_password(build_app, unreachable_database_url, command):
    app = build_app(SQLALCHEMY_DATABASE_URI=unreachable_database_url)

    result = app.test_cli_runner().invoke(args=command)

    assert result.exit_code == 1
    assert unreachable_database_url.password not in result.output


def test_new_version_changes_the_url_and_size(client, runner, edit_content, media_directory):
    edit_content("version = 2", "version = 3")
    (media_directory / "mb-01-v3.mp4").write_bytes(b"12345")
    (media_directory / "mb-01-v3.jpg").write_bytes(b"thumbnail")

    runner.invoke(args="load-catalog")

    routine = client.get("/routines").json[0]
    assert routine["videoUrl"] == "http://localhost/media/mb-01-v3.mp4"
    assert routine["sizeBytes"] == 5


def test_routine_removed_from_the_content_file_leaves_the_catalog(client, runner, content_path):
    content_path.write_text(content_path.read_text().rpartition("[[routines]]")[0])

    runner.invoke(args="load-catalog")

    assert [routine["id"] for routine in client.get("/routines").json] == ["mb-01"]


@pytest.mark.parametrize("filename", ["br-01-v1.mp4", "br-01-v1.jpg"])
def test_missing_media_fails_the_whole_load(
    client, runner, edit_content, media_directory, filename
):
    edit_content("Chair mobility", "Seated mobility")
    (media_directory / filename).unlink()

    result = runner.invoke(args="load-catalog")

    assert result.exit_code == 1
    assert f"{filename} of routine br-01 is missing or empty" in result.output
    assert client.get("/routines").json[0]["title"] == "Chair mobility"


def test_empty_media_file_fails_the_load(runner, media_directory):
    (media_directory / "br-01-v1.jpg").write_bytes(b"")

    result = runner.invoke(args="load-catalog")

    assert result.exit_code == 1
    assert "br-01-v1.jpg of routine br-01 is missing or empty" in result.output


def test_invalid_content_fails_the_load_and_names_the_field(runner, edit_content):
    edit_content('category = "mobility"', 'category = "strength"')

    result = runner.invoke(args="load-catalog")

    assert result.exit_code == 1
    assert "routines.0.category" in result.output
