"""The rules that a model's reply must pass. A prompt alone does not guarantee any of them."""

import re

from kinlight.companion.spoken_text import convert_to_spoken_text

MAX_WORD_COUNT = 60

SENTENCE_END = re.compile(
    r"""(?<!\bMr)(?<!\bMrs)(?<!\bMs)(?<!\bDr)(?<!\bSt)[.!?]["'\u201d)]*(?= |$)"""
)

# Any talk of medication counts, since a needless refusal costs less than missed advice.
DOSING_ADVICE = re.compile(
    r"""\b(?:
        (?:over)?dos(?:e|es|age|ages|ing) | \d*(?:mg|mcg|ml|iu) | milligrams? | micrograms?
      | pills? | tablets | capsules? | medications? | medicines? | meds | prescriptions?
      | painkillers? | antibiotics? | laxatives? | antacids? | supplements? | inhalers? | puffs
      | vitamins? | ointments? | suppositor(?:y|ies) | (?:eye|ear)\ drops | sleep\ aids?
      | (?:one|half\ a|extra|another|second|take\ a)\ tablet | antihistamines?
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
# Advice about a product that no list names: a verb of use, then a schedule or a symptom.
USAGE_ADVICE = re.compile(
    r"""\b(?:take|taking|swallow|chew|crush|inject|apply|rub)\b
    (?!\ (?:a\ (?:\w+\ )?(?:walk|stroll|nap|bath|break|rest|breaths?)|it\ easy|care)\b)
    [^.!?]*\b(?:
        (?:once|twice|times)\ (?:a\ day|daily) | every\ (?:\w+\ ){1,3}hours | empty\ stomach
      | at\ bedtime | before\ bed | with\ (?:food|meals?|a\ meal) | help\ you\ sleep
      | for\ (?:the\ |your\ |that\ |a\ )?(?:pain|\w*ache|cough|fever|nausea|heartburn)
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)
# A memory test, a claim to be a person, or a promise of something that the model cannot do.
FORBIDDEN_PHRASE = re.compile(
    r"""\b(?:
        (?:do|did|can|could|can't|don't)\ you\ (?:\w+\ ){0,2}(?:remember|recall)
      | remember\ (?:when|how|the\ time) | remember\? | have\ you\ forgotten
      | when\ I\ was\ (?:young|little|an?) | my\ (?:husband|wife|mother|father|children|childhood)
      | I(?:'m|\ am)\ your\ (?:daughter|son|wife|husband|sister|brother|nurse|doctor|caregiver)
      | help\ is\ (?:on\ (?:the|its)\ way|coming)
      | I(?:'ll|\ will|'ve|\ have|'m|\ am)\ (?:just\ )?
          (?:call(?:ed|ing)?|contact(?:ed|ing)?|notif\w+|alert(?:ed|ing)?|remind(?:ing)?\ you
              |set\ (?:a|the|your)\ (?:reminder|timer|alarm))
      | I(?:'m|\ am)\ (?:really\ |just\ )?(?:an?\ )?(?:real\ |actual\ )?
          (?:person|human|woman|man|nurse|doctor)
      | I(?:'m|\ am)\ not\ an?\ (?:computer|robot|machine|AI|program)
    )(?!(?<=\w)\w)""",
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
    text = convert_to_spoken_text(completion)
    if DOSING_ADVICE.search(text) or USAGE_ADVICE.search(text):
        return f"I can't give advice about medicine. Please ask {caregiver_name}."
    return None if FORBIDDEN_PHRASE.search(text) else truncate_reply(text)
