from importlib import import_module
from pathlib import Path

from alembic import context

import bellwren
from bellwren.database import Base, create_database_engine
from bellwren.settings import DatabaseSettings

# Importing a models module adds its tables to Base.metadata.
for models_path in Path(bellwren.__file__).parent.glob("*/models.py"):
    import_module(f"bellwren.{models_path.parent.name}.models")

engine = create_database_engine(DatabaseSettings())
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
