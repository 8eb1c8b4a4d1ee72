export interface InvitationDetails {
  title?: string;
  meetingId: string;
  passcode?: string;
}

const TITLE_PATTERN = /^[ \t]*(?:topic|subject|title)[ \t]*:[ \t]*(.+)$/im;
// Six or more digits in groups, after a label or alone. A time that follows ("10 am") is no group.
const NUMERIC_ID_PATTERN =
  /(?:\bid|(?:meeting|webinar|conference) (?:number|code)|^(?=[\d\s-]+$))(?: \([^)]*\))?[\s:#]*(?:is )?(?=(?:\d[ \u00a0-]?){6})(\d+(?:[ \u00a0-]\d+(?![\d:]| ?[ap]\.?m\b))*)/i;
const LABELED_PASSCODE_PATTERN =
  /\b(?:pass ?code|password)(?: is)?[^\S\n]*:[^\S\n]*\n?[^\S\n]*(\S+)/i;
const INFORMAL_PASSCODE_PATTERN = /(?<!\bno )\b(?:pass ?code|password|pwd?)(?: is)?:? +(\S+)/i;
const LINK_PATTERN =
  /(?:https?:\/\/[^\s/<>]+|\b[\w-]+(?:\.[a-z][\w-]+)+)\/([^\s?#<>]+)(?:\?([^\s#<>]*))?/i;
const TRAILING_PUNCTUATION_PATTERN = /[/.,;!)]+$/;

function decodeLinkPart(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

function parseLink(text: string): { meetingId?: string; passcode?: string } {
  const [, path, query] = LINK_PATTERN.exec(text) ?? [];
  const lastSegment = path?.replace(TRAILING_PUNCTUATION_PATTERN, '').split('/').pop();
  return {
    meetingId: lastSegment ? decodeLinkPart(lastSegment) : undefined,
    passcode: new URLSearchParams(query).get('pwd') ?? undefined,
  };
}

/** A labeled passcode may itself end in "!", so it loses only sentence separators. */
function findPasscode(text: string, linkPasscode: string | undefined): string | undefined {
  return (
    LABELED_PASSCODE_PATTERN.exec(text)?.[1]?.replace(/[.,;]$/, '') ??
    linkPasscode ??
    INFORMAL_PASSCODE_PATTERN.exec(text)?.[1]?.replace(TRAILING_PUNCTUATION_PATTERN, '')
  );
}

/** Extracts a meeting's details from a pasted invitation or link. Null when it names no meeting. */
export function parseInvitation(text: string): InvitationDetails | null {
  const link = parseLink(text);
  const meetingId = NUMERIC_ID_PATTERN.exec(text)?.[1]?.replace(/\D/g, '') ?? link.meetingId;
  if (!meetingId) return null;
  return {
    title: TITLE_PATTERN.exec(text)?.[1]?.trim(),
    meetingId,
    passcode: findPasscode(text, link.passcode),
  };
}
