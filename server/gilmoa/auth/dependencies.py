from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gilmoa.auth.sessions import authenticate_session, decode_token
from gilmoa.dependencies import Context, Now, Transaction
from gilmoa.users.errors import UnauthenticatedError
from gilmoa.users.models import User

read_bearer_credentials = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_bearer_credentials)]


async def get_session_id(credentials: BearerCredentials, context: Context) -> UUID:
    if credentials is None:
        raise UnauthenticatedError
    return decode_token(credentials.credentials, settings=context.settings)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(now: Now, session_id: SessionId, session: Transaction) -> User:
    return await authenticate_session(session, session_id=session_id, now=now)


CurrentUser = Annotated[User, Depends(get_current_user)]
