from typing import Annotated

import typer

from clipband.catalogue.options import MAX_BAND, MIN_BAND
from clipband.command_runner import (
    ALLOW_LEADING_HYPHEN,
    SubtitleFileArgument,
    VideoArgument,
    run_in_transaction,
)
from clipband.schemas import ApiModel
from clipband.subtitles.reader import read_subtitle_file
from clipband.words import corrections
from clipband.words.difficulty import Difficulty, measure_difficulty
from clipband.words.occurrences import index_transcript
from clipband.words.schemas import ListedWord
from clipband.words.selection import select_words

cli = typer.Typer(name="words", help="Preview and correct word lists.", no_args_is_help=True)

WordArgument = Annotated[str, typer.Argument(help="A headword, or a form in the subtitles.")]


class PreviewedWord(ListedWord):
    example: str


class WordListPreview(ApiModel):
    difficulty: Difficulty
    items: list[PreviewedWord]


def format_word(listed_word: ListedWord) -> str:
    labels = ", ".join(filter(None, (listed_word.part_of_speech, listed_word.cefr_level)))
    heading = f"{listed_word.word} ({labels})" if labels else listed_word.word
    return f"{heading}: {listed_word.meaning_en}"


def print_preview(preview: WordListPreview) -> None:
    for item in preview.items:
        typer.echo(f"{format_word(item)}\n    {item.example}")
    difficulty = preview.difficulty
    typer.echo(
        f"\nWords: {len(preview.items)}. Speech: {difficulty.words_per_minute} words a minute "
        f"({difficulty.pace}). Vocabulary: {difficulty.vocabulary_level}. "
        f"Suggested band: {difficulty.band_min:g}-{difficulty.band_max:g}."
    )


@cli.command("preview")
def preview_words(
    context: typer.Context,
    path: SubtitleFileArgument,
    band: Annotated[
        float | None,
        typer.Option(min=MIN_BAND, max=MAX_BAND, help="The lowest band. By default, suggested."),
    ] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print JSON.")] = False,
) -> None:
    """Print the word list and the difficulty that an import of a subtitle file would produce."""
    lines = read_subtitle_file(path).lines
    difficulty = measure_difficulty(lines)
    index = run_in_transaction(context, lambda connection: index_transcript(connection, lines))
    items = [
        PreviewedWord(
            **listed_word.model_dump(), example=lines[listed_word.example_line_index].text
        )
        for listed_word in select_words(index, band or difficulty.band_min)
    ]
    preview = WordListPreview(difficulty=difficulty, items=items)
    if as_json:
        typer.echo(preview.model_dump_json(by_alias=True, indent=2))
    else:
        print_preview(preview)


@cli.command("list", context_settings=ALLOW_LEADING_HYPHEN)
def list_words(context: typer.Context, video_id: VideoArgument) -> None:
    """Print the word list of a video."""
    for video_word in run_in_transaction(
        context, lambda connection: corrections.list_words_for_review(connection, video_id)
    ):
        typer.echo(format_word(video_word))


@cli.command("add", context_settings=ALLOW_LEADING_HYPHEN)
def add_word(
    context: typer.Context,
    video_id: VideoArgument,
    word: WordArgument,
    meaning: Annotated[str | None, typer.Option(help="By default, the dictionary's.")] = None,
) -> None:
    """Add a word or phrase of the subtitles to the list. A re-import keeps it."""
    video_word = run_in_transaction(
        context, lambda connection: corrections.add_word(connection, video_id, word, meaning)
    )
    typer.echo(format_word(video_word))


@cli.command("set-meaning", context_settings=ALLOW_LEADING_HYPHEN)
def set_meaning(
    context: typer.Context, video_id: VideoArgument, word: WordArgument, meaning: str
) -> None:
    """Replace the meaning of a word in the list. A re-import keeps it."""
    add_word(context, video_id, word, meaning)


@cli.command("remove", context_settings=ALLOW_LEADING_HYPHEN)
def remove_word(context: typer.Context, video_id: VideoArgument, word: WordArgument) -> None:
    """Remove a word from the list. A re-import does not bring it back."""
    video_word = run_in_transaction(
        context, lambda connection: corrections.remove_word(connection, video_id, word)
    )
    typer.echo(f"Removed {video_word.word}.")
