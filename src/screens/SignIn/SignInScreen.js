import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { zEmailAddress } from '../../api/generated';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import { selectEmail, selectIsSessionExpired } from '../../store';
import SignInFailureBanner from './SignInFailureBanner';
import SignInLayout from './SignInLayout';
import { useCodeRequest } from './useSignInRequests';

const formSchema = z.object({ email: z.string().trim().pipe(zEmailAddress) });

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const previousEmail = useSelector(selectEmail);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: previousEmail ?? '' },
    resolver: zodResolver(formSchema, {
      error: () => t('account.failure.invalidEmail'),
    }),
  });

  const sendCode = handleSubmit(({ email }) =>
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
    }),
  );

  return (
    <SignInLayout
      title={t('account.emailTitle')}
      message={t('account.emailMessage')}
    >
      {isSessionExpired && (
        <Banner tone="info" message={t('account.sessionExpired')} />
      )}
      <SignInFailureBanner reason={codeRequest.error?.reason} />
      <FormTextField
        control={control}
        name="email"
        label={t('account.emailLabel')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button
        label={t('account.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={sendCode}
      />
    </SignInLayout>
  );
};

export default SignInScreen;
