"""What must hold after any failure. Each query selects the rows that violate its rule."""

from sqlalchemy import text

VIOLATION_QUERIES = {
    "a balance equals the sum of its ledger entries": """
        SELECT id FROM users
        WHERE points_balance <> (SELECT coalesce(sum(amount), 0) FROM point_entries
                                 WHERE user_id = users.id)""",
    "a trip is paid exactly its points": """
        SELECT id FROM trips
        WHERE points_awarded <> (SELECT coalesce(sum(amount), 0) FROM point_entries
                                 WHERE ref_id = trips.id)""",
    "a redemption is charged once, or refunded in full": """
        SELECT id FROM redemptions
        WHERE CASE state WHEN 'refunded' THEN 0 ELSE -cost_points END
              <> (SELECT coalesce(sum(amount), 0) FROM point_entries
                  WHERE ref_id = redemptions.id)""",
    "a charge has its redemption": """
        SELECT id FROM point_entries
        WHERE kind = 'redemption' AND ref_id NOT IN (SELECT id FROM redemptions)""",
    "an issued code belongs to one redemption, and a free code to none": """
        SELECT id FROM partner_codes
        WHERE (issued_at IS NOT NULL)::int
              <> (SELECT count(*) FROM redemptions WHERE code = partner_codes.code)""",
}


async def list_violated_rules(engine):
    async with engine.connect() as connection:
        return [
            rule
            for rule, query in VIOLATION_QUERIES.items()
            if await connection.scalar(text(query))
        ]


async def list_item_values(account, path, key):
    """Return `key` of every item of the list at `path`, oldest first."""
    values, parameters = [], {"limit": 100}
    while True:
        page = (await account.client.get(path, params=parameters)).raise_for_status().json()
        values += [item[key] for item in page["items"]]
        if page["nextCursor"] is None:
            return values[::-1]
        parameters["cursor"] = page["nextCursor"]
