import type { StaticScreenProps } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { DetailPage } from '@/components/DetailPage';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { PageIntro } from '@/components/PageIntro';
import { StrongText } from '@/components/StrongText';
import { signInCodeSchema } from '@/domain/account/schemas';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/useAction';
import { useShowToast } from '@/stores/toasts';

import { SignInCodeInput } from './SignInCodeInput';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { requestCode, verifyCode } = useSignIn();
  const showToast = useShowToast();
  const form = useAppForm({
    schema: signInCodeSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verifyCode(email, code),
  });
  const resendCode = useAction(async () => {
    await requestCode(email);
    form.reset();
    showToast({ tone: 'success', message: 'We sent a new code.' });
  });

  return (
    <DetailPage title="Sign in or sign up" footer={<SubmitButton form={form} label="Continue" />}>
      <PageIntro icon={KeyRound} iconColor="yellow" title="Check your e-mail">
        We sent a code to <StrongText>{email}</StrongText>. It works for 10 minutes.
      </PageIntro>
      <form.AppField name="code">
        {() => <SignInCodeInput onComplete={() => void form.handleSubmit()} />}
      </form.AppField>
      <ActionButton
        label="Send a new code"
        variant="text"
        isLoading={resendCode.isPending}
        onPress={resendCode.run}
      />
    </DetailPage>
  );
}
