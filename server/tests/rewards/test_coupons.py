from tests.rewards.factories import get_coupons


async def set_used(account, redemption_response, is_used):
    path = f"/redemptions/{redemption_response.json()['id']}"
    return await account.client.patch(path, json={"isUsed": is_used})


async def test_list_omits_coupons_of_other_users(account, create_account, create_item):
    item = await create_item(codes=["CODE-1"])
    await item.redeem(account)

    assert await get_coupons(await create_account()) == []


async def test_used_coupon_moves_to_the_inactive_list(account, create_item):
    item = await create_item(cost_points=100, codes=["CODE-1", "CODE-2"])
    await item.redeem(account)

    await set_used(account, await item.redeem(account), True)

    assert [coupon["code"] for coupon in await get_coupons(account, isActive=True)] == ["CODE-1"]
    assert [coupon["code"] for coupon in await get_coupons(account, isActive=False)] == ["CODE-2"]


async def test_marking_a_coupon_as_used_can_be_undone(account, create_item):
    redemption_response = await (await create_item(codes=["CODE-1"])).redeem(account)
    await set_used(account, redemption_response, True)

    await set_used(account, redemption_response, False)

    assert len(await get_coupons(account, isActive=True)) == 1


async def test_pending_coupon_cannot_be_marked_as_used(account, create_item):
    redemption_response = await (await create_item(codes=[])).redeem(account)

    response = await set_used(account, redemption_response, True)

    assert response.json()["code"] == "coupon_not_issued"


async def test_coupon_of_another_user_cannot_be_updated(account, create_account, create_item):
    redemption_response = await (await create_item(codes=["CODE-1"])).redeem(account)

    response = await set_used(await create_account(), redemption_response, True)

    assert response.status_code == 404
