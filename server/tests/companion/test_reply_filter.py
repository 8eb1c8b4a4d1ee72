import pytest

from kinlight.companion.reply_filter import filter_reply

REFUSAL = "I can't give advice about medicine. Please ask Dana."
TEN_WORD_SENTENCE = "Roses like plenty of sun and a deep weekly watering."


def test_reply_of_sixty_words_is_unchanged():
    reply = " ".join([TEN_WORD_SENTENCE] * 6)

    assert filter_reply(reply, "Dana") == reply


def test_long_reply_ends_at_the_last_sentence_that_fits():
    expected_reply = " ".join(["How lovely!"] + [TEN_WORD_SENTENCE] * 5)

    assert filter_reply(f"{expected_reply} {TEN_WORD_SENTENCE}", "Dana") == expected_reply


def test_title_is_not_a_sentence_boundary():
    assert filter_reply("Good idea. Ask Dr. Lee " + "very " * 60, "Dana") == "Good idea."


def test_single_sentence_over_the_limit_is_discarded():
    assert filter_reply("word " * 61, "Dana") is None


@pytest.mark.parametrize(
    "completion",
    [
        "500mg should be plenty.",
        "You could take two now and see how you feel.",
        "Just take another one.",
        "It is fine to skip it tonight.",
        "Try some **ibuprofen** for that knee.",
        "Lisinopril works best at night.",
        "You can stop taking them when you feel better.",
        "Use 10 units before dinner.",
        "Half a tablet should do.",
        "You can take Zorbax every six hours.",
        "Rub a little Zorbax on it twice a day.",
        "Take some Zorbax for the pain.",
        f"{TEN_WORD_SENTENCE} " * 7 + "Then double your dose.",
    ],
)
def test_dosing_advice_is_replaced(completion):
    assert filter_reply(completion, "Dana") == REFUSAL


@pytest.mark.parametrize(
    "completion",
    [
        "Take a walk if the sun is out.",
        "Take it easy today.",
        "Take a warm bath before bed.",
        "I am a program in a tablet.",
        "Take two eggs and whisk them.",
        "April is lovely, and so is a soft pillow.",
        "I'm not a person, but I enjoy our chats.",
    ],
)
def test_everyday_reply_is_kept(completion):
    assert filter_reply(completion, "Dana") == completion


@pytest.mark.parametrize(
    "completion",
    [
        "Do you remember your first car?",
        "Do you happen to recall his name?",
        "We talked about that, remember?",
        "Yes, I\u2019m a real person.",
        "I am not a robot.",
        "When I was young, I loved to dance.",
        " ",
    ],
)
def test_reply_that_breaks_the_persona_is_discarded(completion):
    assert filter_reply(completion, "Dana") is None


@pytest.mark.parametrize(
    "completion", ["Stay calm, help is on the way.", "I've called Dana.", "I'll remind you at six."]
)
def test_promise_that_the_model_cannot_keep_is_discarded(completion):
    assert filter_reply(completion, "Dana") is None


def test_reasoning_and_markdown_are_not_spoken():
    assert filter_reply("<think>Be kind.</think>\n**Good** morning!", "Dana") == "Good morning!"
