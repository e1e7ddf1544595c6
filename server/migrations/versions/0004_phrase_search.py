"""An index of adjacent words, for phrase search."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # A compound such as "part-time" is skipped, because the vector lists its parts after it.
    op.execute(
        """
        CREATE FUNCTION extract_word_pairs(vector tsvector) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
        AS $$
            SELECT array_remove(ARRAY(
                SELECT lexeme || ' ' || lead(lexeme) OVER (ORDER BY word_position)
                FROM unnest(vector), unnest(positions) AS word_position
                WHERE strpos(lexeme, '-') <= 1
            ), NULL)
        $$
        """
    )
    op.create_index(
        "ix_subtitle_lines_word_pairs",
        "subtitle_lines",
        [sa.text("extract_word_pairs(search_vector)")],
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_subtitle_lines_word_pairs")
    op.execute("DROP FUNCTION extract_word_pairs")
