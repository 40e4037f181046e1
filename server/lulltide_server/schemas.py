"""Response bodies. They drive both serialization and openapi.json."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from lulltide_server.content import Category, Position, Side


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class RoutineStep(Schema):
    """A ready period, in which the figure holds the starting pose, then a move period."""

    name: str
    position: Position
    side: Side
    cue: str
    easier_option: str
    start_sec: int = Field(description="Offset of the ready period in the video.")
    ready_sec: int
    move_sec: int


class Routine(Schema):
    id: str
    title: str
    category: Category
    duration_sec: int
    video_url: str = Field(description="Absolute URL of the MP4 video. Changes with `version`.")
    thumb_url: str = Field(description="Absolute URL of the JPEG image. Changes with `version`.")
    premium: bool
    version: int = Field(description="A download of another version is stale.")
    size_bytes: int = Field(description="Size of the video file.")
    description: str
    steps: list[RoutineStep] = Field(description="Contiguous, from 0 to `durationSec`.")


class Health(Schema):
    status: Literal["ok"]


class Error(Schema):
    status: int = Field(description="The HTTP status code.")
    message: str
