"""Database tables."""

from typing import Any

from sqlalchemy import CheckConstraint, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from lulltide_server.content import Category


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={"pk": "pk_%(table_name)s", "ck": "ck_%(table_name)s_%(constraint_name)s"}
    )


class RoutineRecord(Base):
    __tablename__ = "routines"
    __table_args__ = (
        CheckConstraint("version > 0", name="version_positive"),
        CheckConstraint("duration_seconds > 0", name="duration_seconds_positive"),
        CheckConstraint("size_bytes > 0", name="size_bytes_positive"),
    )

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    sort_index: Mapped[int]
    title: Mapped[str] = mapped_column(Text)
    category: Mapped[Category] = mapped_column(
        Enum(Category, values_callable=lambda members: [member.value for member in members])
    )
    description: Mapped[str] = mapped_column(Text)
    premium: Mapped[bool]
    version: Mapped[int]
    duration_seconds: Mapped[int]
    size_bytes: Mapped[int]
    video_filename: Mapped[str] = mapped_column(Text)
    thumbnail_filename: Mapped[str] = mapped_column(Text)
    # Serialized `schemas.RoutineStep` objects. Steps are only read and written with their routine.
    steps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
