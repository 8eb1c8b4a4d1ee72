from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import AdjustableClock
from dev.push import FakePushSender
from dev.smtp import Inbox


@dataclass(frozen=True)
class DevTools:
    """The stand-ins that the /dev routes inspect and control."""

    app_url: str
    clock: AdjustableClock = field(default_factory=AdjustableClock)
    inbox: Inbox = field(default_factory=Inbox)
    push_sender: FakePushSender = field(default_factory=FakePushSender)


async def get_dev_tools(request: Request) -> DevTools:
    tools: DevTools = request.app.state.dev_tools
    return tools


CurrentDevTools = Annotated[DevTools, Depends(get_dev_tools)]
