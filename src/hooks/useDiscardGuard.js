import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDiscardPromptProps } from '../components/Prompt';
import { useConfirm } from '../context/DialogProvider';

/**
 * Asks before the screen is left, by any means, while `isDirty`. Returns
 * `allowLeaving`, to call after a save and before navigating away.
 */
export const useDiscardGuard = isDirty => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirm(getDiscardPromptProps(t)))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
