from typing import Annotated

from pydantic import AfterValidator, Field

from kinlight.accounts.schemas import AccountRead
from kinlight.schemas import ApiModel, Email, Line, remove_separators


class SignInCodeCreate(ApiModel):
    email: Email


class SessionCreate(ApiModel):
    email: Email
    code: Annotated[Line, Field(min_length=1, max_length=20), AfterValidator(remove_separators)]


class SessionRead(ApiModel):
    token: str
    account: AccountRead
