from gilmoa.main import create_app
from tests.console.factories import ConsoleClient, get_heading


async def test_unreachable_database_shows_a_503_page(settings, dependencies, tmp_path):
    settings.database_url = f"postgresql:///gilmoa?host={tmp_path}"

    response = await ConsoleClient(create_app(settings, dependencies)).get("/")

    assert (response.status_code, get_heading(response)) == (503, "Service unavailable")
