import asyncio
from uuid import uuid4


async def send_post(account, *, photos=(), **fields):
    defaults = {"id": str(uuid4()), "topic": "driving", "body": "Quiet roads today."}
    parts = [(name, (None, value)) for name, value in (defaults | fields).items()]
    parts += [("photos", ("photo.jpg", content, "image/jpeg")) for content in photos]
    return await account.client.post("/posts", files=parts)


async def create_post(account, **fields):
    return (await send_post(account, **fields)).raise_for_status().json()


async def create_posts(account, count):
    return await asyncio.gather(*(create_post(account) for _ in range(count)))


async def send_comment(account, post, **fields):
    body = {"id": str(uuid4()), "body": "Same here."} | fields
    return await account.client.post(f"/posts/{post['id']}/comments", json=body)


async def create_comment(account, post, **fields):
    return (await send_comment(account, post, **fields)).raise_for_status().json()


async def reload_post(account, post):
    return (await account.client.get(f"/posts/{post['id']}")).json()


async def list_bodies(account, path="/posts", **parameters):
    page = (await account.client.get(path, params=parameters)).json()
    return [item["body"] for item in page["items"]]


def get_refusal(response):
    return response.status_code, response.json()["code"]
