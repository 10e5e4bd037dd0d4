import os
import shutil
import tempfile
from pathlib import Path
from typing import IO, Protocol
from uuid import UUID


class MediaStorage(Protocol):
    """Blocking file operations; call `save` and `delete` from a thread."""

    def get_path(self, media_id: UUID) -> Path: ...

    def save(self, media_id: UUID, source: IO[bytes]) -> None: ...

    def delete(self, media_id: UUID) -> None: ...


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    def get_path(self, media_id: UUID) -> Path:
        return self._directory / str(media_id)

    def save(self, media_id: UUID, source: IO[bytes]) -> None:
        """Write the file durably and atomically: a reader never sees part of it."""
        with tempfile.TemporaryDirectory(dir=self._directory) as staging_directory:
            staging_path = Path(staging_directory) / "upload"
            with staging_path.open("wb") as target:
                shutil.copyfileobj(source, target)
                target.flush()
                os.fsync(target.fileno())
            staging_path.replace(self.get_path(media_id))
        # The rename survives a power loss only once the directory is synced too.
        directory_descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(directory_descriptor)
        finally:
            os.close(directory_descriptor)

    def delete(self, media_id: UUID) -> None:
        self.get_path(media_id).unlink(missing_ok=True)
