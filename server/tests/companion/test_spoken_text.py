import pytest

from kinlight.companion.spoken_text import convert_to_spoken_text


@pytest.mark.parametrize(
    "completion",
    [
        "<think>Be kind.</think>Good morning!",
        "She greets me.\nBe kind.\n</think>\n\nGood morning!",
        "[THINK]Be kind.[/THINK]Good morning!",
        "<|channel>thought Be kind.<channel|>Good morning!",
        "<|channel|>analysis<|message|>Be kind.<|end|><|channel|>final<|message|>Good morning!",
    ],
)
def test_reasoning_is_removed(completion):
    assert convert_to_spoken_text(completion) == "Good morning!"


@pytest.mark.parametrize("completion", ["<think>She greets me.", "[THINK]She greets me."])
def test_unclosed_reasoning_leaves_nothing(completion):
    assert convert_to_spoken_text(completion) == ""


def test_text_ends_at_a_control_token():
    assert convert_to_spoken_text("Hello!<|im_end|>user: Hi") == "Hello!"


def test_heading_and_list_items_become_sentences():
    completion = "## Flowers\n\n- **Roses**\n* Tulips\n---\n1. Daisies, too!"

    assert convert_to_spoken_text(completion) == "Flowers. Roses. Tulips. Daisies, too!"


def test_link_keeps_only_its_label():
    assert convert_to_spoken_text("Try [this pie](https://pie.test/a).") == "Try this pie."


def test_emoji_are_removed_with_their_modifiers():
    completion = (
        "Lovely \N{BLACK SUN WITH RAYS}\N{VARIATION SELECTOR-16}! Well done "
        "\N{THUMBS UP SIGN}\N{EMOJI MODIFIER FITZPATRICK TYPE-4}"
    )

    assert convert_to_spoken_text(completion) == "Lovely! Well done."


def test_accents_and_spoken_symbols_are_kept():
    completion = "The café bakes at 350°, for $5 & up."

    assert convert_to_spoken_text(completion) == completion
