"""The client of an OpenAI-compatible chat completions API."""

import asyncio
import logging

import httpx
from pydantic import BaseModel, Field, ValidationError

from kinlight.companion.schemas import ChatTurn
from kinlight.config import Config
from kinlight.runtime import Runtime

logger = logging.getLogger(__name__)

COMPLETION_TIMEOUT_S = 6.0
# About four times the longest reply that is spoken. Reasoning tokens count toward it.
MAX_TOKEN_COUNT = 320
# Text that hit the token limit may be reasoning whose closing tag was never generated.
INCOMPLETE_FINISH_REASONS = ("length", "content_filter")


class CompletionMessage(BaseModel):
    content: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def build_request_body(
    config: Config, system_prompt: str, turns: list[ChatTurn]
) -> dict[str, object]:
    messages = [{"role": "system", "content": system_prompt}]
    messages += [turn.model_dump() for turn in turns]
    body: dict[str, object] = {
        "model": config.chat_model_name,
        "messages": messages,
        "max_completion_tokens": MAX_TOKEN_COUNT,
        # When this is omitted, an OpenAI project's logging setting decides.
        "store": False,
    }
    # A model that does not reason may reject this parameter, so it has no default.
    if config.chat_model_reasoning_effort:
        body["reasoning_effort"] = config.chat_model_reasoning_effort
    return body


async def request_completion(
    runtime: Runtime, system_prompt: str, turns: list[ChatTurn]
) -> str | None:
    """Return the model's text, or None when the request fails or the text is incomplete."""
    config = runtime.config
    api_key = config.chat_model_api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    # No log message holds an error's text or a response body: either may quote the conversation.
    try:
        # httpx times each read separately, so it would not stop a response that trickles in.
        async with asyncio.timeout(COMPLETION_TIMEOUT_S):
            response = await runtime.http_client.post(
                f"{str(config.chat_model_url).rstrip('/')}/chat/completions",
                headers=headers,
                json=build_request_body(config, system_prompt, turns),
                timeout=None,
            )
        if not response.is_success:
            logger.warning("Chat completion failed with status %d", response.status_code)
            return None
        choice = Completion.model_validate_json(response.content).choices[0]
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        logger.warning("Chat completion failed with %s", type(error).__name__)
        return None
    if not choice.message.content or choice.finish_reason in INCOMPLETE_FINISH_REASONS:
        logger.warning("Chat completion is incomplete, with finish_reason %s", choice.finish_reason)
        return None
    return choice.message.content
