import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useToast } from '../../context/ToastProvider';
import { SPACING } from '../../theme';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ResendCodeButton from './ResendCodeButton';
import SignInFailureBanner from './SignInFailureBanner';
import SignInLayout from './SignInLayout';
import { useCodeRequest, useCodeVerification } from './useSignInRequests';

const SignInCodeScreen = ({ navigation, route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const reason = (verification.error ?? codeRequest.error)?.reason;
  const isWrongCode = reason === 'wrongCode';

  const verifyCode = enteredCode => {
    if (enteredCode.length === CODE_LENGTH && !verification.isPending) {
      verification.mutate(enteredCode, {
        onError: error => error.reason === 'wrongCode' && setCode(''),
      });
    }
  };

  const handleCodeChange = enteredCode => {
    setCode(enteredCode);
    verifyCode(enteredCode);
  };

  const resendCode = () => {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setResendCount(resendCount + 1);
        showToast(t('account.codeResent'));
      },
    });
  };

  return (
    <SignInLayout
      title={t('account.codeTitle')}
      message={t('account.codeMessage', { email })}
    >
      <SignInFailureBanner reason={isWrongCode ? null : reason} />
      <CodeInput
        label={t('account.codeLabel')}
        code={code}
        error={isWrongCode && code === '' && t('account.failure.wrongCode')}
        onChange={handleCodeChange}
        onSubmit={() => verifyCode(code)}
      />
      <Button
        label={t('account.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <Button
          label={t('account.changeAddress')}
          variant="text"
          isCompact
          onPress={() => navigation.goBack()}
          style={styles.link}
        />
        <ResendCodeButton
          key={resendCount}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.card,
    marginTop: -SPACING.small,
  },
  link: { paddingHorizontal: 0 },
});

export default SignInCodeScreen;
