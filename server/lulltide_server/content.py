"""Loads and validates content/routines.toml, the source of both the catalog and the videos."""

import tomllib
from collections import Counter
from enum import StrEnum
from itertools import accumulate
from pathlib import Path
from typing import Annotated, Any, Self

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    NonNegativeFloat,
    PositiveFloat,
    PositiveInt,
    model_validator,
)

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
CONTENT_PATH = SERVER_DIRECTORY / "content" / "routines.toml"
MEDIA_DIRECTORY = SERVER_DIRECTORY / "media"

# Videos are joined from clips of this length, so every period of a step is a multiple of it.
CLIP_SECONDS = 10

Text = Annotated[str, Field(min_length=1)]
PeriodSeconds = Annotated[int, Field(gt=0, multiple_of=CLIP_SECONDS)]


class Category(StrEnum):
    HEAVY_LEGS = "heavy_legs"
    MOBILITY = "mobility"
    BREATHING = "breathing"
    ELEVATION = "elevation"


class Position(StrEnum):
    SEATED = "seated"
    SUPINE = "supine"
    ELEVATED = "elevated"
    STANDING = "standing"


class Side(StrEnum):
    BOTH = "both"
    RIGHT = "right"
    LEFT = "left"


class ContentModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Tempo(ContentModel):
    """Seconds in each phase of one repetition."""

    outward: PositiveFloat
    hold: NonNegativeFloat
    inward: PositiveFloat
    rest: NonNegativeFloat

    @property
    def cycle_seconds(self) -> float:
        return self.outward + self.hold + self.inward + self.rest

    @model_validator(mode="after")
    def validate_cycle(self) -> Self:
        if CLIP_SECONDS % self.cycle_seconds:
            raise ValueError(f"cycle_seconds={self.cycle_seconds} does not divide {CLIP_SECONDS}")
        return self


class Movement(ContentModel):
    id: Text
    name: Text
    position: Position
    unilateral: bool = False
    cue: Text
    easier_option: Text
    tempo: Tempo | None = None  # None: the figure is still.


class SidedMovement(ContentModel):
    movement: Movement
    side: Side

    @model_validator(mode="after")
    def validate_side(self) -> Self:
        if self.movement.unilateral == (self.side is Side.BOTH):
            raise ValueError(
                f"side={self.side} is invalid for movement={self.movement.id}, "
                f"which has unilateral={self.movement.unilateral}"
            )
        return self


class Thumbnail(SidedMovement):
    progress: Annotated[float, Field(ge=0, le=1)]


class Step(SidedMovement):
    ready_seconds: PeriodSeconds
    move_seconds: PeriodSeconds

    @property
    def duration_seconds(self) -> int:
        return self.ready_seconds + self.move_seconds


class Routine(ContentModel):
    id: Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
    title: Text
    category: Category
    description: Text
    premium: bool
    version: PositiveInt
    thumbnail: Thumbnail
    steps: Annotated[tuple[Step, ...], Field(min_length=1)]

    @property
    def duration_seconds(self) -> int:
        return sum(step.duration_seconds for step in self.steps)

    @property
    def step_start_seconds(self) -> tuple[int, ...]:
        return tuple(accumulate((step.duration_seconds for step in self.steps[:-1]), initial=0))

    @property
    def video_filename(self) -> str:
        return f"{self.id}-v{self.version}.mp4"

    @property
    def thumbnail_filename(self) -> str:
        return f"{self.id}-v{self.version}.jpg"


class Content(ContentModel):
    movements: tuple[Movement, ...]
    routines: Annotated[tuple[Routine, ...], Field(min_length=1)]

    @model_validator(mode="before")
    @classmethod
    def resolve_movement_ids(cls, document: dict[str, Any]) -> dict[str, Any]:
        """Replace the movement id in each step and thumbnail with that movement's table."""
        movements = {movement.get("id"): movement for movement in document.get("movements", [])}
        for routine in document.get("routines", []):
            for table in [routine.get("thumbnail", {}), *routine.get("steps", [])]:
                if "movement" not in table:
                    continue
                if table["movement"] not in movements:
                    raise ValueError(
                        f"routine={routine.get('id')} names undefined movement={table['movement']}"
                    )
                table["movement"] = movements[table["movement"]]
        return document

    @model_validator(mode="after")
    def validate_unique_ids(self) -> Self:
        id_counts = Counter(movement.id for movement in self.movements)
        id_counts.update(routine.id for routine in self.routines)
        if duplicate_ids := [item_id for item_id, count in id_counts.items() if count > 1]:
            raise ValueError(f"duplicate ids: {', '.join(duplicate_ids)}")
        return self


def load_content(content_path: Path = CONTENT_PATH) -> Content:
    """Raise ValueError if the file is not valid TOML or breaks a content rule."""
    return Content.model_validate(tomllib.loads(content_path.read_text(encoding="utf-8")))
