"""Authorization of media requests: a signed URL or the owner's bearer token."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from keepsong.accounts.dependencies import BearerToken
from keepsong.accounts.sessions import authenticate_token
from keepsong.http.dependencies import AppContext, DatabaseSession


@dataclass
class MediaCredentials:
    context: AppContext
    session: DatabaseSession
    bearer_token: BearerToken
    token: Annotated[str, Query(max_length=200, description="Token of a signed URL.")] = ""

    def is_access_allowed(self, resource_id: UUID, owner_id: UUID | None) -> bool:
        """Raise UnauthorizedError without credentials. owner_id is None for an unknown resource."""
        if self.context.media_signer.is_token_valid(resource_id, self.token):
            return True
        return authenticate_token(self.context, self.session, self.bearer_token).user_id == owner_id


MediaAccess = Annotated[MediaCredentials, Depends()]
