from uuid import UUID

import pytest

from gilmoa.traffic.models import TrafficSpeed
from tests.community.factories import create_comment, create_post, list_bodies
from tests.console.factories import build_quiz_values, find_text, get_error, get_value
from tests.media.factories import encode_image
from tests.rewards.factories import insert_item
from tests.support.factories import send_ticket

EVENT_VALUES = {
    "title": "Transit week",
    "description": "Ride five times.",
    "start_at": "2027-01-11T00:00",
    "end_at": "2027-01-18T00:00",
    "rule_kind": "transit_trip_count",
    "rule_target": "5",
    "reward_points": "300",
}
ANNOUNCEMENT_VALUES = {
    "title_en": "Maintenance",
    "title_ko": "점검 안내",
    "body_en": "Tonight.",
    "body_ko": "오늘 밤이에요.",
    "is_event_news": "false",
    "is_confirmed": "true",
}
LIST_PATHS = [
    "/quizzes",
    "/events",
    "/catalog",
    "/announcements",
    "/moderation",
    "/moderation/posts",
    "/moderation/hidden/comments",
    "/tickets",
]


@pytest.fixture
async def reporter(create_account):
    return await create_account()


@pytest.fixture
async def post(account, reporter):
    post = await create_post(account, body="<b>Buy now</b>", photos=[encode_image()])
    response = await reporter.client.post(f"/posts/{post['id']}/reports", json={"reason": "spam"})
    response.raise_for_status()
    return post


async def list_api_items(account, path, **options):
    return (await account.client.get(path, **options)).json()["items"]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_empty_list_has_an_empty_state(console, path):
    assert 'class="card empty"' in (await console.get(path)).text


@pytest.mark.parametrize("path", ["/unknown", "/quizzes/1", f"/tickets/{UUID(int=1)}"])
async def test_broken_link_shows_a_page(console, path):
    response = await console.get(path)

    assert (response.status_code, "<h1>Not found</h1>" in response.text) == (404, True)


async def test_overview_calls_an_item_without_stock_sold_out(console, context):
    await insert_item(context, title="Doughnut", stock=0)

    assert "<strong>Doughnut is sold out</strong>" in (await console.get("/")).text


async def test_overview_lists_what_needs_attention(console, context, create_account, post):
    account = await create_account(points=3000)
    await (await insert_item(context)).redeem(account)
    await insert_item(context, title="Doughnut", codes=["0001"])
    await send_ticket(account)

    text = (await console.get("/")).text

    for title in [
        "No quiz today",
        "No quiz tomorrow",
        "1 pending redemption of Iced americano",
        "1 open report",
        "1 open ticket",
        "Doughnut is low on codes",
        "No transit network",
    ]:
        assert f"<strong>{title}</strong>" in text


async def test_overview_drops_the_warning_once_the_quiz_is_scheduled(console):
    await console.submit("/quizzes/new", build_quiz_values())

    assert "No quiz tomorrow" not in (await console.get("/")).text


async def test_event_times_are_read_as_seoul_time(console, account):
    await console.submit("/events/new", EVENT_VALUES)

    (event,) = await list_api_items(account, "/events")
    assert event["startAt"] == "2027-01-10T15:00:00Z"


async def test_edited_event_shows_its_seoul_time(console):
    listing = await console.submit("/events/new", EVENT_VALUES)
    path = find_text(listing, r'href="/console(/events/[0-9a-f-]{36})"')

    await console.submit(path, EVENT_VALUES | {"end_at": "2027-01-20T08:30"})

    assert get_value(await console.get(path), "end_at") == "2027-01-20T08:30"


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("end_at", "2027-01-10T00:00", "An event must end after it starts."),
        ("start_at", "", "Enter a complete date."),
        ("start_at", "0027-01-10T00:00", "Check the year."),
        ("rule_target", "", "Enter a whole number from 1 to 99,999."),
    ],
)
async def test_refused_event_names_the_field(console, name, value, expected_message):
    response = await console.submit("/events/new", EVENT_VALUES | {name: value})

    assert get_error(response, name) == expected_message


async def test_announcement_arrives_in_the_users_language(console, account):
    await console.submit("/announcements/new", ANNOUNCEMENT_VALUES)

    (item,) = await list_api_items(account, "/notifications", headers={"Accept-Language": "ko"})
    assert item["title"] == "점검 안내"


@pytest.mark.parametrize("name", ["title_ko", "is_confirmed"])
async def test_incomplete_announcement_is_not_sent(console, account, name):
    response = await console.submit("/announcements/new", ANNOUNCEMENT_VALUES | {name: ""})

    assert get_error(response, name) is not None
    assert await list_api_items(account, "/notifications") == []


async def test_queue_escapes_the_reported_text(console, post):
    assert "&lt;b&gt;Buy now&lt;/b&gt;" in (await console.get("/moderation")).text


async def test_hide_removes_the_post_from_the_feed(console, account, post):
    await console.submit(f"/moderation/posts/{post['id']}/hide")

    assert await list_bodies(account) == []


async def test_unhide_restores_the_points(console, account, post):
    await console.submit(f"/moderation/posts/{post['id']}/hide")

    await console.submit(f"/moderation/posts/{post['id']}/unhide")

    assert await account.get_balance() == 10


async def test_dismiss_empties_the_queue(console, post):
    response = await console.submit(f"/moderation/posts/{post['id']}/dismiss")

    assert "No open reports" in response.text


async def test_hidden_comment_is_listed(console, account, post):
    comment = await create_comment(account, post)

    await console.submit(f"/moderation/comments/{comment['id']}/hide")

    assert "Unhide comment" in (await console.get("/moderation/hidden/comments")).text


async def test_photo_of_a_hidden_post_is_visible_to_operators(console, post):
    await console.submit(f"/moderation/posts/{post['id']}/hide")
    listing = await console.get("/moderation/hidden/posts")

    response = await console.get(find_text(listing, r'class="photo" src="/console([^"]*)"'))

    assert response.headers["content-type"] == "image/jpeg"


async def test_ticket_shows_diagnostics_in_seoul_time(console, account):
    ticket = (await send_ticket(account)).json()

    response = await console.get(f"/tickets/{ticket['id']}")

    assert "<dt>Last GPS fix</dt><dd>Jan 11, 2027, 08:40</dd>" in response.text


async def test_double_submit_replies_once(console, account):
    ticket = (await send_ticket(account)).json()
    form = await console.fill_form({"body": "Allow location."})

    for _ in range(2):
        await console.post(f"/tickets/{ticket['id']}", data=form)

    replies = (await account.client.get(f"/support/{ticket['id']}")).json()["replies"]
    assert [reply["body"] for reply in replies] == ["Allow location."]


async def test_traffic_export_has_a_header_and_numbers(console, transaction):
    async with transaction() as session:
        session.add(
            TrafficSpeed(
                lat_index=18750,
                lon_index=63500,
                hour_of_week=32,
                mean_speed_kmh=23.46,
                user_count=5,
            )
        )

    response = await console.get("/traffic/export.csv")

    assert response.text.splitlines() == [
        "cell_center_lat,cell_center_lon,iso_weekday,hour,mean_speed_kmh,user_count",
        "37.501,127.001,2,8,23.5,5",
    ]
