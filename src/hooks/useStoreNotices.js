import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToast } from '../context/ToastProvider';
import { selectNotice } from '../store';

/** Shows each sync or storage failure that the store reports as one toast. */
export const useStoreNotices = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const notice = useSelector(selectNotice);
  const showNotice = useEffectEvent(({ code }) =>
    showToast(t(`account.notice.${code}`)),
  );

  useEffect(() => {
    if (notice) {
      showNotice(notice);
    }
  }, [notice]);
};
