import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import {
  retryUploads,
  selectHasFailedUpload,
  selectRejectedChanges,
} from '../../store';

/** Says what of the packet the server lacks, and offers the remedy. */
const SyncNotices = ({ packetId, onEdit }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasFailedUpload = useSelector(state =>
    selectHasFailedUpload(state, packetId),
  );
  const rejection = useSelector(selectRejectedChanges).find(
    ({ type, id }) => type === 'packet' && id === packetId,
  );
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => dispatch(retryUploads(packetId)),
  };

  return (
    <>
      {rejection && (
        <Banner
          tone="error"
          title={t('library.notSynced')}
          message={
            rejection.code === 'packet_limit_reached'
              ? t('settings.rejectedOverLimit')
              : t('settings.rejected.packet')
          }
          actions={[{ label: t('form.title.edit'), onPress: onEdit }]}
        />
      )}
      {hasFailedUpload && (
        <Banner
          icon="cloud-offline-outline"
          message={t('detail.uploadFailed')}
          actions={[retryAction]}
        />
      )}
    </>
  );
};

export default SyncNotices;
