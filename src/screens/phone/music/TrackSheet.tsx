import { DeleteButton } from '@/components/DeleteButton';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { TrackRead } from '@/apis/generated';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/Sheet';
import { MAX_TRACK_TITLE_LENGTH } from '@/domain/music/tracks';
import { useTrackActions } from '@/hooks/music/useTracks';

const titleFormSchema = z.object({ title: z.string().trim().min(1, 'Enter a title.') });

interface TrackSheetProps {
  tabletId: string;
  track: TrackRead;
  onClose: () => void;
}

export function TrackSheet({ tabletId, track, onClose }: TrackSheetProps): ReactElement {
  const { renameTrack, removeTrack } = useTrackActions(tabletId, track.id);

  const form = useAppForm({
    schema: titleFormSchema,
    defaultValues: { title: track.title },
    onSubmit: ({ title }) => renameTrack(title).then(onClose),
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet
      title="Song"
      icon={Music}
      iconColor="green"
      onClose={() => confirmDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save title" />}
    >
      <form.AppField name="title">
        {(field) => (
          <field.Text
            label="Title"
            hint="Shown on the tablet, and used to ask Sunny for this song."
            characterLimit={MAX_TRACK_TITLE_LENGTH}
          />
        )}
      </form.AppField>
      <DeleteButton
        noun="song"
        message={`“${track.title}” will no longer play on the tablet.`}
        onDelete={() => removeTrack().then(onClose)}
      />
    </Sheet>
  );
}
