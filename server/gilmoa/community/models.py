from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, query_expression, relationship

from gilmoa.database import Base, UserId
from gilmoa.users.models import User


class Topic(StrEnum):
    DRIVING = "driving"
    TRANSIT = "transit"
    ECO = "eco"
    GENERAL = "general"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    INAPPROPRIATE = "inappropriate"
    PRIVACY = "privacy"
    OTHER = "other"


class Content(Base):
    """What posts and comments have in common. The client generates the id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[UserId] = mapped_column(index=True)
    body: Mapped[str]
    points_awarded: Mapped[int] = mapped_column(default=0)
    # Set while the content is hidden. It keys the ledger entries of hiding and unhiding.
    hide_action_id: Mapped[UUID | None]
    created_at: Mapped[datetime]

    @declared_attr
    def author(cls) -> Mapped[User]:  # noqa: N805
        return relationship(User, lazy="raise", innerjoin=True)

    @property
    def is_hidden(self) -> bool:
        return self.hide_action_id is not None

    def get_post_id(self) -> UUID:
        raise NotImplementedError


def create_hidden_index(table_name: str) -> Index:
    """Hidden content is rare, so the operator's list of it would otherwise scan the table."""
    is_hidden = text("hide_action_id IS NOT NULL")
    return Index(f"ix_{table_name}_hidden", "created_at", "id", postgresql_where=is_hidden)


class Post(Content):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "topic", "created_at", "id"),
        create_hidden_index("posts"),
    )

    topic: Mapped[Topic]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    # Computed per viewer and never stored, so blocks and cascading deletes cannot make them wrong.
    like_count: Mapped[int] = query_expression()
    comment_count: Mapped[int] = query_expression()
    is_liked: Mapped[bool] = query_expression()

    def get_post_id(self) -> UUID:
        return self.id


class Comment(Content):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"), create_hidden_index("comments"))

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))

    def get_post_id(self) -> UUID:
        return self.post_id


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]

    blocked_user: Mapped[User] = relationship(
        foreign_keys="UserBlock.blocked_user_id", lazy="raise", innerjoin=True
    )


class ContentReport(Base):
    __tablename__ = "content_reports"
    __table_args__ = (
        CheckConstraint("(post_id IS NULL) <> (comment_id IS NULL)", name="single_target"),
        UniqueConstraint("post_id", "user_id"),
        UniqueConstraint("comment_id", "user_id"),
        Index("ix_content_reports_open", "created_at", "id", postgresql_where=text("is_open")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    reason: Mapped[ReportReason]
    is_open: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    post: Mapped[Post | None] = relationship(lazy="raise")
    comment: Mapped[Comment | None] = relationship(lazy="raise")
