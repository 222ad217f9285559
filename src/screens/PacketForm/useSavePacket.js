import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';
import { createPacket, updatePacket } from '../../store';
import { getChangedFields } from './formValues';

/**
 * Updates `packet` or, without one, creates a packet. `savePacket` resolves to
 * the packet's id, or to null after telling the grower that it failed.
 */
export const useSavePacket = ({ packet, initialFields, photoUris }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { crashReporter } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  const writePacket = async fields => {
    if (packet) {
      const changes = getChangedFields(fields, initialFields);
      await dispatch(updatePacket(packet.id, changes, photoUris));
      return packet.id;
    }
    // The stored photos of a packet that was deleted during the edit are gone.
    const newFields = { ...fields, frontPhotoKey: null, backPhotoKey: null };
    return dispatch(createPacket(newFields, photoUris));
  };

  const savePacket = async fields => {
    setIsSaving(true);
    try {
      return await writePacket(fields);
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('form.saveFailed'));
      setIsSaving(false);
      return null;
    }
  };

  return { isSaving, savePacket };
};
