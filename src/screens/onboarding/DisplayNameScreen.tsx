import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { PageIntro } from '@/components/PageIntro';
import { PhonePage } from '@/components/PhonePage';
import { displayNameSchema } from '@/domain/account/schemas';
import { useAccountActions } from '@/hooks/account/useAccount';

export function DisplayNameScreen(): ReactElement {
  const { renameAccount } = useAccountActions();
  const form = useAppForm({
    schema: displayNameSchema,
    defaultValues: { display_name: '' },
    onSubmit: (values) => renameAccount(values.display_name),
  });

  return (
    <PhonePage footer={<SubmitButton form={form} label="Continue" />}>
      <PageIntro icon={Smile} iconColor="green" title="What's your name?">
        The tablet shows this name and says it aloud when you call, so use the one they know you by.
      </PageIntro>
      <form.AppField name="display_name">
        {(field) => (
          <field.Text
            label="Your name"
            autoFocus
            autoCapitalize="words"
            autoComplete="given-name"
            returnKeyType="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </PhonePage>
  );
}
