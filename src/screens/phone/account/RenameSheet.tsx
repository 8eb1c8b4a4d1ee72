import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import { Sheet } from '@/components/Sheet';
import { displayNameSchema } from '@/domain/account/schemas';
import { useAccountActions } from '@/hooks/account/useAccount';

interface RenameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function RenameSheet({ displayName, onClose }: RenameSheetProps): ReactElement {
  const { renameAccount } = useAccountActions();
  const form = useAppForm({
    schema: displayNameSchema,
    defaultValues: { display_name: displayName },
    onSubmit: (values) => renameAccount(values.display_name).then(onClose),
  });
  const confirmDiscard = useConfirmDiscard(form);

  return (
    <Sheet title="Change your name" icon={Pencil} onClose={() => confirmDiscard(onClose)}>
      <form.AppField name="display_name">
        {(field) => (
          <field.Text
            label="Your name"
            hint="The tablet shows it and says it aloud."
            autoCapitalize="words"
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
