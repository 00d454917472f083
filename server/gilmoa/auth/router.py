from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse

from gilmoa.auth import sessions, sms_codes
from gilmoa.auth.dependencies import SessionId
from gilmoa.auth.errors import SmsDeliveryError
from gilmoa.auth.schemas import SignInRequest, SignInResponse, SmsCodeRequest, SmsCodeResponse
from gilmoa.dependencies import Context, Now, RequestLanguage, Transaction
from gilmoa.error_handlers import render_domain_error
from gilmoa.invites.service import EXISTING_ACCOUNT_RESULT, apply_invite_rules
from gilmoa.localization import LocalizedText
from gilmoa.users.phone import normalize_phone
from gilmoa.users.responses import build_user_response
from gilmoa.users.service import create_user, find_user_by_phone, generate_nickname

router = APIRouter(prefix="/auth", tags=["auth"])

SMS_TEXT = LocalizedText(
    en="[Gilmoa] Your sign-in code is {code}. Never share it.",
    ko="[길모아] 인증번호는 {code}입니다. 다른 사람에게 알려주지 마세요.",
)


@router.post("/sms/request")
async def request_sms_code(
    body: SmsCodeRequest, request: Request, context: Context, language: RequestLanguage, now: Now
) -> SmsCodeResponse:
    phone = normalize_phone(body.phone)
    settings = context.settings
    client_address = request.client.host if request.client else ""
    # The transaction ends before delivery, so that a slow gateway holds no connection.
    async with context.session_factory.begin() as session:
        code = await sms_codes.issue_code(
            session, phone=phone, client_address=client_address, settings=settings, now=now
        )
    try:
        text = SMS_TEXT.render(language, code=code)
        await context.dependencies.sms_sender.send_sms(phone=phone, text=text)
    except SmsDeliveryError:
        async with context.session_factory.begin() as session:
            await sms_codes.discard_sms_request(
                session, phone=phone, requested_at=now, settings=settings
            )
        raise
    return SmsCodeResponse(
        expires_in_s=sms_codes.CODE_LIFETIME.seconds,
        resend_in_s=sms_codes.RESEND_INTERVAL.seconds,
    )


@router.post("/sms/verify", response_model=SignInResponse)
async def verify_sms_code(
    body: SignInRequest,
    request: Request,
    session: Transaction,
    context: Context,
    language: RequestLanguage,
    now: Now,
) -> SignInResponse | JSONResponse:
    phone = normalize_phone(body.phone)
    settings = context.settings
    refusal = await sms_codes.consume_code(
        session, phone=phone, code=body.code, settings=settings, now=now
    )
    if refusal is not None:
        return render_domain_error(request, refusal)

    user = await find_user_by_phone(session, phone=phone)
    if user is not None:
        invite_result = EXISTING_ACCOUNT_RESULT if body.invite_code else None
    else:
        user = await create_user(
            session, phone=phone, nickname=generate_nickname(language), now=now
        )
        # An invalid invite code rolls the transaction back, so the SMS code stays usable.
        invite_result = await apply_invite_rules(
            session, new_user=user, invite_code=body.invite_code, settings=settings, now=now
        )
    token = await sessions.create_session_token(
        session, user_id=user.id, settings=settings, now=now
    )
    return SignInResponse(
        token=token,
        user=await build_user_response(session, user=user, now=now),
        invite_result=invite_result,
    )


@router.delete("/session", status_code=204)
async def sign_out(session_id: SessionId, session: Transaction) -> None:
    await sessions.revoke_session(session, session_id=session_id)
