import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { announceAtom, stopAnnouncementAtom, type Announcement } from '@/stores/announcer';

interface Announcer {
  announce(announcement: Announcement): Promise<boolean>;
  stopAnnouncement(announcement?: Announcement): void;
}

export function useAnnouncer(): Announcer {
  return { announce: useSetAtom(announceAtom), stopAnnouncement: useSetAtom(stopAnnouncementAtom) };
}

/** Announces on mount and whenever `text` or `repeatKey` changes, and stops on unmount. */
export function useAnnouncement({ text, hasChime }: Announcement, repeatKey?: unknown): void {
  const { announce, stopAnnouncement } = useAnnouncer();

  useEffect(() => {
    if (!text && !hasChime) return;
    const announcement = { text, hasChime };
    void announce(announcement);
    return () => stopAnnouncement(announcement);
  }, [announce, stopAnnouncement, text, hasChime, repeatKey]);
}
