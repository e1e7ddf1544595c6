"""Create the dictionary, word list and translation cache tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "translations",
        sa.Column("lang", sa.Text, primary_key=True),
        sa.Column("source_sha256", sa.LargeBinary, primary_key=True),
        sa.Column("text", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("translations")
