import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestSignInCode, verifySignInCode } from '../../store';

// By default a mutation pauses while offline; signing in must fail instead.
const NETWORK_MODE = 'always';

export const useCodeRequest = () => {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  return useMutation({
    networkMode: NETWORK_MODE,
    mutationFn: email => dispatch(requestSignInCode(email, i18n.language)),
  });
};

export const useCodeVerification = email => {
  const dispatch = useDispatch();
  return useMutation({
    networkMode: NETWORK_MODE,
    mutationFn: code => dispatch(verifySignInCode(email, code)),
  });
};
