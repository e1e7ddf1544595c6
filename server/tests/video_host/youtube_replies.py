"""Responses in the shapes that the YouTube Data API documents."""

import httpx


def build_list_reply(*items, **fields):
    body = {"items": items, "pageInfo": {"totalResults": len(items)}}
    return httpx.Response(200, json=body | fields)


def build_error_reply(status_code, reason):
    error = {"message": "Consumer 'api_key:secret-key' failed.", "errors": [{"reason": reason}]}
    return httpx.Response(status_code, json={"error": error})


def build_video(**part_overrides):
    parts = {
        "snippet": {
            "title": "Maps & plans",
            "channelTitle": "Exam Studio",
            "liveBroadcastContent": "none",
            "thumbnails": {
                "default": {"url": "https://i.ytimg.com/vi/a/default.jpg"},
                "high": {"url": "https://i.ytimg.com/vi/a/hqdefault.jpg"},
            },
        },
        "contentDetails": {"duration": "PT10M5S", "contentRating": {}},
        "status": {
            "embeddable": True,
            "privacyStatus": "public",
            "uploadStatus": "processed",
            "madeForKids": True,
        },
    }
    return {"id": "a"} | {name: part | part_overrides.get(name, {}) for name, part in parts.items()}
