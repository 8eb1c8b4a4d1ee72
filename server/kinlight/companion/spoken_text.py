"""Converts a model's output to plain text that a speech synthesizer can read."""

import re
import unicodedata

# A chat template may put the opening tag in the prompt, so only the closing tag is required.
FINISHED_REASONING = re.compile(
    r"^.*(?:</(?:\w+:)?think(?:ing)?>|\[/THINK\]|<channel\|>|<\|channel\|>final<\|message\|>)",
    re.DOTALL,
)
# An unclosed reasoning block, a tool call or a control token. Nothing after it is a reply.
TRAILING_MARKUP = re.compile(r"(?:<\||</?[a-z][\w:]*>|\[THINK\]|\[TOOL_CALLS\]).*", re.DOTALL)
MARKDOWN_LINK = re.compile(r"!?\[([^][]*)\]\([^()]*\)")
URL = re.compile(r"https?://\S*[\w/]")
LINE_MARKER = re.compile(r"^\s*(?:[-+*>\N{BULLET}]+|\d\d?[.)])(?:\s+|$)")
MARKDOWN_SYMBOLS = re.compile(r"[*_`#~|]")
SPACE_BEFORE_PUNCTUATION = re.compile(r" (?=[,.!?])")
# Emoji and their modifiers: "Symbol, other", "Symbol, modifier", "Format" and "Enclosing mark".
PICTOGRAPH_CATEGORIES = ("So", "Sk", "Cf", "Me")


def is_spoken_character(character: str) -> bool:
    return character == "\N{DEGREE SIGN}" or (
        character != "\N{VARIATION SELECTOR-16}"
        and unicodedata.category(character) not in PICTOGRAPH_CATEGORIES
    )


def convert_to_spoken_text(completion: str) -> str:
    """Return `completion` as one line, without reasoning, Markdown, URLs or emoji."""
    text = TRAILING_MARKUP.sub("", FINISHED_REASONING.sub("", completion))
    text = URL.sub("", MARKDOWN_LINK.sub(r"\1", text))
    text = "".join(filter(is_spoken_character, text))
    text = text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    lines = [
        MARKDOWN_SYMBOLS.sub("", LINE_MARKER.sub("", line)).strip() for line in text.splitlines()
    ]
    # A heading or a list item has no punctuation, and would run into the next line when spoken.
    sentences = [f"{line}." if line[-1].isalnum() else line for line in lines if line]
    return SPACE_BEFORE_PUNCTUATION.sub("", " ".join(" ".join(sentences).split()))
