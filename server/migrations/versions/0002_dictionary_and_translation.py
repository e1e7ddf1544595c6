"""Create the dictionary, word list and translation cache tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "dictionary_entries",
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("part_of_speech", sa.Text, primary_key=True),
        sa.Column("pronunciation", sa.Text),
        sa.Column("cefr_level", sa.Text),
        sa.Column("difficulty", sa.Double, nullable=False),
        sa.Column("weight", sa.Double, nullable=False),
        sa.Column("senses_json", sa.Text, nullable=False),
    )
    op.create_table(
        "dictionary_forms",
        sa.Column("form", sa.Text, primary_key=True),
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("part_of_speech", sa.Text, primary_key=True),
    )
    op.create_table(
        "video_words",
        sa.Column("video_id", sa.Text, sa.ForeignKey("videos.id"), primary_key=True),
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("meaning_en", sa.Text, nullable=False),
        sa.Column("example_line_index", sa.Integer, nullable=False),
        sa.Column("forms", ARRAY(sa.Text), nullable=False),
        sa.Column("part_of_speech", sa.Text),
        sa.Column("pronunciation", sa.Text),
        sa.Column("cefr_level", sa.Text),
    )
    op.create_table(
        "word_corrections",
        sa.Column("video_id", sa.Text, sa.ForeignKey("videos.id"), primary_key=True),
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("is_removed", sa.Boolean, nullable=False),
        sa.Column("meaning_en", sa.Text),
    )
    op.create_table(
        "translations",
        sa.Column("lang", sa.Text, primary_key=True),
        sa.Column("source_sha256", sa.LargeBinary, primary_key=True),
        sa.Column("text", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("translations")
    op.drop_table("word_corrections")
    op.drop_table("video_words")
    op.drop_table("dictionary_forms")
    op.drop_table("dictionary_entries")
