from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base
from gilmoa.transit.layers import TransitLevel


class TransitImport(Base):
    """One level of one imported file. Rows are replaced, never updated, so ids are cache keys."""

    __tablename__ = "transit_imports"
    __table_args__ = (UniqueConstraint("file_name", "level"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    file_name: Mapped[str]
    level: Mapped[TransitLevel]
    segments_wkb: Mapped[bytes]
    stops_wkb: Mapped[bytes]
    imported_at: Mapped[datetime]
