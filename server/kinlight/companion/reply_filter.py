"""The rules that a model's reply must pass. A prompt alone does not guarantee any of them."""

import re

MAX_WORD_COUNT = 60

REASONING_BLOCK = re.compile(r"<think>.*?(?:</think>|$)", re.DOTALL)
MARKDOWN_SYMBOLS = re.compile(r"[*_`#]")
SENTENCE_END = re.compile(r"""(?<!\bMr)(?<!\bMrs)(?<!\bMs)(?<!\bDr)(?<!\bSt)[.!?]["')]*(?= |$)""")

# Any talk of medication counts, since a needless refusal costs less than missed advice.
DOSING_ADVICE = re.compile(
    r"""\b(?:
        (?:over)?dos(?:e|es|age|ages|ing) | \d*(?:mg|mcg|ml|iu) | milligrams? | micrograms?
      | pills? | tablets | capsules? | medications? | medicines? | meds | prescriptions?
      | painkillers? | antibiotics? | laxatives? | antacids? | supplements? | inhalers? | puffs
      | injections? | blood\ thinners? | \d+\ units
      | aspirin | acetaminophen | paracetamol | naproxen | insulin | warfarin | melatonin | codeine
      | morphine | tylenol | advil | aleve | motrin | benadryl | eliquis | xanax | ambien
      | [a-z]{2,}(?:pril|sartan|olol|dipine|statin|azole|cillin|mycin|azepam|zolam|oxetine|odone
          |adol|profen|isone|semide|formin|xaban|pentin|thyroxine)
      | (?:take|taking|swallow|skip|double)\ (?:up\ to\ |only\ |just\ |a\ )?
          (?:\d+|one|two|three|four|half|another|an\ extra|extra|it|them|that|yours)
          (?:\ (?:one|more|of\ them|of\ those|tablet))?
          (?:[.,!]|\ (?:every|twice|once|daily|now|tonight|today|before\ bed|at\ bedtime|or\ two
              |with\ (?:food|water|meals?|a\ meal)|in\ the\ morning|a\ day))
      | stop\ taking
    )(?!(?<=\w)\w)""",
    re.IGNORECASE | re.VERBOSE,
)
FORBIDDEN_PHRASE = re.compile(
    r"""\b(?:
        (?:do|can|don't)\ you\ (?:still\ )?(?:remember|recall)
      | I(?:'m|\ am)\ (?:really\ |just\ )?(?:an?\ )?(?:real\ |actual\ )?
          (?:person|human|woman|man|nurse|doctor)
      | I(?:'m|\ am)\ not\ an?\ (?:computer|robot|machine|AI|program)
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)


def truncate_reply(text: str) -> str | None:
    """Return the whole sentences that fit `MAX_WORD_COUNT`, or None when the first does not."""
    words = text.split()
    if len(words) <= MAX_WORD_COUNT:
        return " ".join(words) or None
    leading_text = " ".join(words[:MAX_WORD_COUNT])
    sentence_ends = list(SENTENCE_END.finditer(leading_text))
    return leading_text[: sentence_ends[-1].end()] if sentence_ends else None


def filter_reply(completion: str, caregiver_name: str) -> str | None:
    """Return the text that the tablet may speak, or None when `completion` is unusable."""
    text = MARKDOWN_SYMBOLS.sub("", REASONING_BLOCK.sub("", completion))
    text = " ".join(text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'").split())
    if DOSING_ADVICE.search(text):
        return f"I can't give advice about medicine. Please ask {caregiver_name}."
    return None if FORBIDDEN_PHRASE.search(text) else truncate_reply(text)
