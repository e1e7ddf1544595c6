from itertools import repeat

JSON_HEADERS = {"Content-Type": "application/json"}


async def stream_chunks(chunks):
    for chunk in chunks:
        yield chunk


async def test_large_json_body_is_refused_with_the_limit(client):
    response = await client.post("/translate", json={"lang": "es", "text": "a" * 70_000})

    assert response.status_code == 413
    assert response.json() == {
        "code": "input_too_large",
        "message": "the request body exceeds 65536 bytes",
    }


async def test_declared_length_is_refused_without_reading_the_body(client):
    chunks = iter([b"unread"])
    headers = JSON_HEADERS | {"Content-Length": "70000"}

    response = await client.post("/translate", content=stream_chunks(chunks), headers=headers)

    assert (response.status_code, list(chunks)) == (413, [b"unread"])


async def test_chunked_body_is_refused_once_it_exceeds_the_limit(client):
    chunks = repeat(b" " * 10_000, 100)

    response = await client.post("/translate", content=stream_chunks(chunks), headers=JSON_HEADERS)

    assert (response.status_code, len(list(chunks))) == (413, 93)


async def test_curator_upload_has_a_larger_limit(curator_client):
    response = await curator_client.post("/curator/videos", files={"subtitles": b"a" * 6_000_000})

    assert response.json()["message"] == "the request body exceeds 5308416 bytes"
