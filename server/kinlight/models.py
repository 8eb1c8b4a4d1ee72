"""The metadata of every table, for migrations."""

from importlib import import_module
from pathlib import Path

from kinlight.database import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"kinlight.{models_path.parent.name}.models")

metadata = Base.metadata
