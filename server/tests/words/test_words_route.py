async def test_import_builds_the_word_list(client, import_lines):
    await import_lines("Good morning.", "Both harbours are busy.")

    response = await client.get("/videos/harbour0001/words")

    assert response.json()["items"] == [
        {
            "videoId": "harbour0001",
            "word": "harbour",
            "meaningEn": "a sheltered port",
            "exampleLineIndex": 1,
            "forms": ["harbours"],
            "partOfSpeech": "noun",
            "pronunciation": "ˈhɑːrbər",
            "cefrLevel": "B2",
        }
    ]


async def test_video_without_words_worth_learning_has_an_empty_list(client, import_lines):
    await import_lines("Good morning.")

    response = await client.get("/videos/harbour0001/words")

    assert response.json() == {"items": []}


async def test_list_of_a_scheduled_video_is_not_found(client, import_lines):
    await import_lines("Both harbours are busy.", published_at="2099-01-01T00:00:00Z")

    response = await client.get("/videos/harbour0001/words")

    assert response.status_code == 404


async def test_list_of_an_unknown_video_is_not_found(client):
    response = await client.get("/videos/unknown0001/words")

    assert response.status_code == 404
