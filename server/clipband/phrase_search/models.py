"""The index of adjacent words.

The index on `search_vector` has no word positions. For "that is the" it yields every line with
those three words in any order, and PostgreSQL must read them all. Pairs of adjacent words are
selective even when each word is common.
"""

from sqlalchemy import Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY

from clipband.catalogue.models import SubtitleLineRecord

LINE_WORD_PAIRS = func.extract_word_pairs(SubtitleLineRecord.search_vector, type_=ARRAY(Text))

Index("ix_subtitle_lines_word_pairs", LINE_WORD_PAIRS, postgresql_using="gin")
