/** Reads one utterance per line from stdin and writes one JSON classification per line to stdout. */
import { createInterface } from 'node:readline';

import { classifyUtterance } from '../src/domain/voice/classifyUtterance';
import { parseDuration } from '../src/domain/voice/parseDuration';
import { extractWakeCommand } from '../src/domain/voice/wakePhrase';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  const utterance = extractWakeCommand(line) ?? line;
  const intent = classifyUtterance(utterance);
  const durationS = intent === 'set_timer' ? parseDuration(utterance) : null;
  process.stdout.write(`${JSON.stringify({ intent, duration_s: durationS ?? undefined })}\n`);
});
