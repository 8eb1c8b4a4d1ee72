export interface InvitationDetails {
  title?: string;
  meetingId: string;
  passcode?: string;
}

const TITLE_PATTERN = /^[ \t]*(?:topic|subject|title)[ \t]*:[ \t]*(.+)$/im;
const NUMERIC_ID_PATTERN =
  /(?:meeting|webinar|conference) (?:id|number|code)(?: \([^)]*\))?[\s:#]*(\d[\d \u00a0-]{4,}\d)/i;
const PASSCODE_PATTERN = /\b(?:pass ?code|password)\s*:\s*(\S+)/i;
const SPOKEN_PASSCODE_PATTERN = /\b(?:pass ?code|password)(?: is)? +([^\s.,]+)/i;
const LINK_PATTERN = /https?:\/\/[^\s/<>]+\/([^\s?#<>]+)(?:\?([^\s#<>]*))?/i;

function decodeLinkPart(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

function parseLink(text: string): { meetingId?: string; passcode?: string } {
  const [, path, query] = LINK_PATTERN.exec(text) ?? [];
  const lastSegment = path
    ?.replace(/[/.,)]+$/, '')
    .split('/')
    .pop();
  return {
    meetingId: lastSegment ? decodeLinkPart(lastSegment) : undefined,
    passcode: new URLSearchParams(query).get('pwd') ?? undefined,
  };
}

/** Extracts a meeting's details from a pasted invitation or link. Null when it names no meeting. */
export function parseInvitation(text: string): InvitationDetails | null {
  const link = parseLink(text);
  const meetingId = NUMERIC_ID_PATTERN.exec(text)?.[1]?.replace(/\D/g, '') ?? link.meetingId;
  if (!meetingId) return null;
  return {
    title: TITLE_PATTERN.exec(text)?.[1]?.trim(),
    meetingId,
    passcode:
      PASSCODE_PATTERN.exec(text)?.[1] ?? link.passcode ?? SPOKEN_PASSCODE_PATTERN.exec(text)?.[1],
  };
}
