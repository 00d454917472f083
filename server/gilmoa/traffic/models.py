import datetime as dt

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gilmoa.database import Base


class TrafficSpeed(Base):
    """The mean car speed of one grid cell in one hour of the week. It has no user or trip id."""

    __tablename__ = "traffic_speeds"

    lat_index: Mapped[int] = mapped_column(primary_key=True)
    lon_index: Mapped[int] = mapped_column(primary_key=True)
    # 0 is Monday from 00:00 to 01:00 in Seoul.
    hour_of_week: Mapped[int] = mapped_column(primary_key=True)
    mean_speed_kmh: Mapped[float]
    user_count: Mapped[int]


class TrafficAggregation(Base):
    """The single row that records the day of the last aggregation and locks the running one."""

    __tablename__ = "traffic_aggregation"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    date: Mapped[dt.date]
