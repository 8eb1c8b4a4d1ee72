import { normalizeUtterance } from '../normalizeUtterance';
import { DURATION, matchAny, WEEKDAY } from '../patterns';
import { containsPhrase, formatSpokenList, parseConfirmation } from './phrases';
import type { Contact, DialogContext, Reply } from './types';

const MAX_SUGGESTION_COUNT = 3;
/** Words that a contact's name may equal without meaning that contact. */
const NOT_THE_CALLEE =
  /\b(?:will you|may (?:i|we)|\w+['’]s (?!phone|cell|mobile|number|house|home|call))/gi;

const LATER_TIME = matchAny(
  `later|tomorrow|tonight|on ${WEEKDAY}|at (?:\\d+|noon)|in ${DURATION}|after (?:\\d+|lunch|dinner|supper)`,
);

/** Reduces a name to its sound, since a recognizer may write "Dayna" for Dana or "Sara" for Sarah. */
function toPhoneticKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/['’]s\b|[^a-z]/g, '')
    .replace(/ph/g, 'f')
    .replace(/ch?(?=[aoulr]|$)|ck/g, 'k')
    .replace(/(?<=[aeiou])(h$|y(?=[^aeiou]))|(?<=o)h(?=n)/g, '')
    .replace(/(ie|ey|ee|y)$/, 'i')
    .replace(/(.)\1/g, '$1');
}

function findContacts(request: string, contacts: Contact[]): Contact[] {
  const utterance = request.replace(NOT_THE_CALLEE, '');
  const exactMatches = contacts.filter(
    ({ display_name }) =>
      containsPhrase(utterance, display_name) ||
      utterance.endsWith(` ${display_name}`) ||
      utterance === display_name,
  );
  if (exactMatches.length > 0) return exactMatches;
  const spokenKeys = utterance.split(/\s+/).map(toPhoneticKey).filter(Boolean);
  return contacts.filter(({ display_name }) =>
    display_name.split(/\s+/).some((name) => spokenKeys.includes(toPhoneticKey(name))),
  );
}

/** Returns null unless `utterance` names exactly one contact: a guess would ring the wrong person. */
export function replyToContactName(utterance: string, context: DialogContext): Reply | null {
  const [contact, ...otherContacts] = findContacts(utterance, context.contacts);
  return contact && otherContacts.length === 0 ? { handoff: { target: 'call', contact } } : null;
}

export function replyToStartCall(utterance: string, context: DialogContext): Reply {
  if (context.contacts.length === 0) return { text: "I can't make calls from this tablet yet." };
  // What follows "about" is the topic of the call, and not its time.
  if (LATER_TIME.test(normalizeUtterance(utterance).replace(/ about .*/, ''))) {
    return {
      text: "I can't make a call later, but I can remind you to.",
      suggestions: ['Set a reminder', 'Call my family'],
    };
  }
  const matches = findContacts(utterance, context.contacts);
  const names = (matches.length > 0 ? matches : context.contacts)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ display_name }) => display_name);
  return (
    replyToContactName(utterance, context) ?? {
      text: `Who would you like to call? You can say ${formatSpokenList(names, 'or')}.`,
      question: { kind: 'contact_name' },
      suggestions: names,
    }
  );
}

export function replyToCallOffer(utterance: string, context: DialogContext): Reply | null {
  const isAccepted = parseConfirmation(utterance);
  if (isAccepted === null) return replyToContactName(utterance, context);
  return isAccepted ? replyToStartCall(utterance, context) : { text: 'Okay.' };
}
