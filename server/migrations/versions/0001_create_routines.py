"""Create the routines table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

category = sa.Enum("heavy_legs", "mobility", "breathing", "elevation", name="category")


def upgrade() -> None:
    op.create_table(
        "routines",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", category, nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("video_filename", sa.Text(), nullable=False),
        sa.Column("thumbnail_filename", sa.Text(), nullable=False),
        sa.Column("steps", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint("version > 0", name="version_positive"),
        sa.CheckConstraint("duration_seconds > 0", name="duration_seconds_positive"),
        sa.CheckConstraint("size_bytes > 0", name="size_bytes_positive"),
    )


def downgrade() -> None:
    op.drop_table("routines")
    category.drop(op.get_bind())
