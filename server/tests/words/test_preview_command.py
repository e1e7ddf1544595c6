import json

import pytest


@pytest.fixture
def subtitle_path(tmp_path, dictionary):
    path = tmp_path / "lesson.srt"
    path.write_text("1\n00:00:01,000 --> 00:00:03,000\nWe walked to the harbour.\n")
    return path


async def test_prints_words_examples_and_difficulty(run_command, subtitle_path):
    result = await run_command("words", "preview", subtitle_path)

    assert result.stdout.splitlines() == [
        "harbour (noun, B2): a sheltered port",
        "    We walked to the harbour.",
        "",
        "Words: 1. Speech: 150 words a minute (steady). Vocabulary: B2. Suggested band: 5.5-7.",
    ]


async def test_json_has_the_fields_of_the_api_and_the_example(run_command, subtitle_path):
    result = await run_command("words", "preview", subtitle_path, "--json", "--band", "6")

    [item] = json.loads(result.stdout)["items"]
    assert (item["meaningEn"], item["example"]) == ("a sheltered port", "We walked to the harbour.")
