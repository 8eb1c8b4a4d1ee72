"""The client of an OpenAI-compatible chat completions API."""

import asyncio
import logging

import httpx
from pydantic import BaseModel, Field, ValidationError

from kinlight.companion.schemas import ChatTurn
from kinlight.runtime import Runtime

logger = logging.getLogger(__name__)

COMPLETION_TIMEOUT_S = 6.0
MAX_TOKEN_COUNT = 160


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


async def request_completion(
    runtime: Runtime, system_prompt: str, turns: list[ChatTurn]
) -> str | None:
    """Return the model's text, or None after a timeout, an HTTP error or a malformed response."""
    config = runtime.config
    api_key = config.chat_model_api_key
    messages = [{"role": "system", "content": system_prompt}]
    messages += [turn.model_dump() for turn in turns]
    try:
        # httpx times each read separately, so it would not stop a response that trickles in.
        async with asyncio.timeout(COMPLETION_TIMEOUT_S):
            response = await runtime.http_client.post(
                f"{str(config.chat_model_url).rstrip('/')}/chat/completions",
                headers={"Authorization": f"Bearer {api_key.get_secret_value()}"}
                if api_key
                else {},
                json={
                    "model": config.chat_model_name,
                    "messages": messages,
                    "max_tokens": MAX_TOKEN_COUNT,
                },
                timeout=None,
            )
        response.raise_for_status()
        return Completion.model_validate_json(response.content).choices[0].message.content
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        # The type only: the error's text may quote the conversation.
        logger.warning("Chat completion failed with %s", type(error).__name__)
        return None
