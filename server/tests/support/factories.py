from uuid import uuid4

DIAGNOSTICS = {
    "locationPermission": "whenInUse",
    "motionPermission": "granted",
    "notificationPermission": "denied",
    "isLocationServiceEnabled": True,
    "trackingState": "off",
    "lastFixAt": "2027-01-10T23:40:00Z",
    "unsentTripCount": 2,
    "isOnline": True,
    "appVersion": "1.0.0 (12)",
    "osName": "ios",
    "osVersion": "18.2",
}


async def send_ticket(account, **overrides):
    defaults = {"id": str(uuid4()), "body": "My trip is missing.", "diagnostics": DIAGNOSTICS}
    return await account.client.post("/support", json=defaults | overrides)
