"""Writes the content file's routines to the database and reads them back as responses."""

from pathlib import Path

from sqlalchemy import delete, select

from lulltide_server import content, schemas
from lulltide_server.database import db
from lulltide_server.models import RoutineRecord

CATALOG_QUERY = select(RoutineRecord.__table__).order_by("sort_index")


def list_routines(media_base_url: str) -> list[schemas.Routine]:
    # An ORM session, BEGIN and ROLLBACK would add about 70% to the time of this one query.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        rows = connection.execute(CATALOG_QUERY).all()
    return [
        schemas.Routine(
            id=row.id,
            title=row.title,
            category=row.category,
            duration_sec=row.duration_seconds,
            video_url=f"{media_base_url}/{row.video_filename}",
            thumb_url=f"{media_base_url}/{row.thumbnail_filename}",
            premium=row.premium,
            version=row.version,
            size_bytes=row.size_bytes,
            description=row.description,
            steps=row.steps,
        )
        for row in rows
    ]


def replace_catalog(routines: tuple[content.Routine, ...], media_directory: Path) -> None:
    """Make the table match `routines`, in one transaction.

    Raise FileNotFoundError, and change nothing, if a video or thumbnail is missing or empty.
    """
    records = [
        build_record(routine, sort_index, media_directory)
        for sort_index, routine in enumerate(routines)
    ]
    routine_ids = [routine.id for routine in routines]
    db.session.execute(delete(RoutineRecord).where(RoutineRecord.id.not_in(routine_ids)))
    for record in records:
        db.session.merge(record)
    db.session.commit()


def build_record(routine: content.Routine, sort_index: int, media_directory: Path) -> RoutineRecord:
    video_path = media_directory / routine.video_filename
    for path in (video_path, media_directory / routine.thumbnail_filename):
        if not path.is_file() or path.stat().st_size == 0:
            raise FileNotFoundError(
                f"Media file {path} of routine {routine.id} is missing or empty"
            )
    return RoutineRecord(
        id=routine.id,
        sort_index=sort_index,
        title=routine.title,
        category=routine.category,
        description=routine.description,
        premium=routine.premium,
        version=routine.version,
        duration_seconds=routine.duration_seconds,
        size_bytes=video_path.stat().st_size,
        video_filename=routine.video_filename,
        thumbnail_filename=routine.thumbnail_filename,
        steps=[step.model_dump(mode="json") for step in build_steps(routine)],
    )


def build_steps(routine: content.Routine) -> list[schemas.RoutineStep]:
    return [
        schemas.RoutineStep(
            name=step.movement.name,
            position=step.movement.position,
            side=step.side,
            cue=step.movement.cue,
            easier_option=step.movement.easier_option,
            start_sec=start_seconds,
            ready_sec=step.ready_seconds,
            move_sec=step.move_seconds,
        )
        for step, start_seconds in zip(routine.steps, routine.step_start_seconds, strict=True)
    ]
