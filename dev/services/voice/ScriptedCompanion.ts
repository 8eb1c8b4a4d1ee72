import type { ChatTurn, Companion } from '@/services/voice/types';

/** Gives each of `replies` once, then defers to `fallback`. */
export class ScriptedCompanion implements Companion {
  readonly replies: (string | Promise<string>)[] = [];
  lastTurns: ChatTurn[] = [];

  constructor(private readonly fallback?: Companion) {}

  async generateReply(tabletId: string, turns: ChatTurn[]): Promise<string | null> {
    this.lastTurns = turns;
    return this.replies.shift() ?? this.fallback?.generateReply(tabletId, turns) ?? null;
  }
}
