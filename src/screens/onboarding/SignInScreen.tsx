import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { DetailPage } from '@/components/DetailPage';
import { EMAIL_INPUT_PROPS } from '@/components/form/inputProps';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { PageIntro } from '@/components/PageIntro';
import { signInSchema } from '@/domain/account/schemas';
import { useSignIn } from '@/hooks/account/useSignIn';

import type { OnboardingNavigation } from './navigationTypes';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation<OnboardingNavigation>();
  const { requestCode } = useSignIn();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <DetailPage title="Sign in or sign up" footer={<SubmitButton form={form} label="Send code" />}>
      <PageIntro icon={Mail} iconColor="blue" title="What's your e-mail?">
        {"We'll send you a 6-digit code. There's no password to remember."}
      </PageIntro>
      <form.AppField name="email">
        {(field) => (
          <field.Text
            {...EMAIL_INPUT_PROPS}
            label="E-mail address"
            hint="If you were invited, use the address that got the invitation."
            autoFocus
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </DetailPage>
  );
}
