"""Posts, comments and likes by the sample members. The test logins keep their daily allowance."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from functools import partial
from io import BytesIO
from uuid import uuid4

from dev.seed.community_pictures import MORNING, NIGHT, SUNSET, draw_mountain_road, draw_riverside
from dev.seed.context import SeedContext
from gilmoa.community.comments import create_comment
from gilmoa.community.models import Post, ReportReason, Topic
from gilmoa.community.moderation import report_content
from gilmoa.community.posts import NewPost, create_post, like_post
from gilmoa.community.schemas import CommentCreate
from gilmoa.media.images import process_image


@dataclass(frozen=True, kw_only=True)
class SamplePost:
    nickname: str
    topic: Topic
    age: timedelta
    body: str
    like_count: int = 0
    pictures: list[Callable[[], BytesIO]] = field(default_factory=list)
    # Pairs of nickname and body.
    comments: list[tuple[str, str]] = field(default_factory=list)
    report_reason: ReportReason | None = None


SAMPLE_POSTS = [
    SamplePost(
        nickname="Haneul",
        topic=Topic.DRIVING,
        age=timedelta(minutes=12),
        body="Left twenty minutes earlier and had the riverside road to myself. "
        "First 100 of the month.",
        like_count=6,
        pictures=[partial(draw_riverside, SUNSET), partial(draw_mountain_road, MORNING)],
        comments=[
            ("Minjun", "That sky! Is this Gangbyeon Expressway?"),
            ("Haneul", "Yes, just past Banpo. I parked at the river park for the photo."),
            ("하준아빠", "100점 축하드려요. 일찍 나가니 급제동할 일이 없더라고요."),
        ],
    ),
    SamplePost(
        nickname="Minjun",
        topic=Topic.TRANSIT,
        age=timedelta(hours=1),
        body="Swapped two drives for the subway this week and my eco score jumped 18 points.",
        like_count=4,
        comments=[("Seoyeon", "And you get to read on the way. I'm never going back.")],
    ),
    SamplePost(
        nickname="도윤",
        topic=Topic.TRANSIT,
        age=timedelta(hours=2),
        body="2호선 당산철교 건널 때는 꼭 창밖을 보세요. 출근길 30초짜리 여행이에요.",
        like_count=5,
        pictures=[partial(draw_riverside, MORNING, has_train=True)],
        comments=[
            ("따릉이러버", "저도 이 구간에서는 휴대폰 내려놔요."),
            ("Haneul", "The best half minute on Line 2."),
        ],
    ),
    SamplePost(
        nickname="Seoyeon",
        topic=Topic.DRIVING,
        age=timedelta(hours=3),
        body="Any tips for fewer hard brakes downhill? I lose points on the same slope every day.",
        like_count=2,
        comments=[
            ("Haneul", "Shift down before the slope and let the engine hold your speed."),
            ("하준아빠", "앞차와 3초 거리만 유지해도 확 줄어요."),
            ("Seoyeon", "Trying both tomorrow, thank you!"),
        ],
    ),
    SamplePost(
        nickname="따릉이러버",
        topic=Topic.ECO,
        age=timedelta(hours=14),
        body="한 달 동안 5km 안쪽은 전부 따릉이로 다녔어요. 리포트를 보니 CO₂를 21kg이나 "
        "줄였네요.\n\n퇴근길 한강 야경은 덤이에요.",
        like_count=6,
        pictures=[partial(draw_riverside, NIGHT)],
        comments=[("도윤", "겨울에도 타시다니 대단해요. 장갑 추천 좀 해 주세요!")],
    ),
    SamplePost(
        nickname="하준아빠",
        topic=Topic.GENERAL,
        age=timedelta(days=1, hours=3),
        body="주말에 아이랑 미시령 옛길 다녀왔어요. 천천히 달렸더니 멀미도 안 하고 안전 점수도 "
        "98점. 모은 포인트로 휴게소 커피까지 마셨습니다.",
        like_count=3,
        pictures=[partial(draw_mountain_road, palette) for palette in (SUNSET, MORNING, NIGHT)],
    ),
    SamplePost(
        nickname="Minjun",
        topic=Topic.GENERAL,
        age=timedelta(days=2),
        body="Made it to question 9 in the quiz and went out on tyre pressure. Tomorrow, then.",
        like_count=3,
        comments=[("도윤", "저도 그 문제에서 떨어졌어요 ㅠㅠ")],
    ),
    SamplePost(
        nickname="Seoyeon",
        topic=Topic.ECO,
        age=timedelta(days=3),
        body="Took the roof box off and emptied the boot. Same commute, one fewer fill-up a month.",
        like_count=2,
    ),
    SamplePost(
        nickname="도윤",
        topic=Topic.GENERAL,
        age=timedelta(days=4),
        body="차량용 휴대폰 거치대 싸게 팔아요. 관심 있으면 댓글 주세요.",
        report_reason=ReportReason.SPAM,
    ),
]


async def seed_community(seed: SeedContext) -> None:
    for sample in SAMPLE_POSTS:
        await _seed_post(seed, sample)


async def _seed_post(seed: SeedContext, sample: SamplePost) -> None:
    session, members = seed.session, seed.users.members
    member_by_nickname = {member.nickname: member for member in members}
    created_at = seed.now - sample.age
    photos = [await process_image(draw_picture()) for draw_picture in sample.pictures]
    post = NewPost(id=uuid4(), topic=sample.topic, body=sample.body, photos=photos)
    await create_post(
        session,
        post,
        user_id=member_by_nickname[sample.nickname].id,
        settings=seed.app_context.settings,
        now=created_at,
    )
    for member in members[: sample.like_count]:
        await like_post(session, post_id=post.id, user_id=member.id)
    for index, (nickname, body) in enumerate(sample.comments, start=1):
        await create_comment(
            session,
            CommentCreate(id=uuid4(), body=body),
            post_id=post.id,
            author=member_by_nickname[nickname],
            now=created_at + sample.age * index / (len(sample.comments) + 1),
        )
    if sample.report_reason is not None:
        await report_content(
            session,
            Post,
            content_id=post.id,
            user_id=members[0].id,
            reason=sample.report_reason,
            now=seed.now,
        )
