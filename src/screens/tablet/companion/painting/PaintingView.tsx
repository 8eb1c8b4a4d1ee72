import { useAtom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { PAINTING_GUIDES, type PaintingGuide } from '@/domain/voice/companionContent';
import { updateConversationAtom } from '@/stores/conversation';
import { openPaintingTitleAtom } from '@/stores/painting';

import { GuidePicker } from './GuidePicker';
import { PaintingEditor } from './PaintingEditor';

const GUIDES: PaintingGuide[] = [...PAINTING_GUIDES, { title: 'My own idea', steps: [] }];

export function PaintingView(): ReactElement {
  const [openTitle, setOpenTitle] = useAtom(openPaintingTitleAtom);
  const updateConversation = useSetAtom(updateConversationAtom);
  const guide = GUIDES.find(({ title }) => title === openTitle);

  if (guide) return <PaintingEditor guide={guide} onBack={() => setOpenTitle(null)} />;
  return (
    <GuidePicker
      guides={GUIDES}
      onSelect={({ title }) => setOpenTitle(title)}
      onBack={() => updateConversation({ view: 'face' })}
    />
  );
}
