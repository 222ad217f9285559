import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';
import { createPacket, updatePacket } from '../../store';
import { getChangedFields } from './formValues';
import { pickMissingFields, pickMissingPhotoUris } from './missingFields';

/**
 * `savePacket(fields, duplicate)` completes `duplicate` when given; else it
 * updates `packet` or, without one, creates a packet. It resolves to the
 * packet's id, or to null after telling the grower that it failed.
 */
export const useSavePacket = ({ packet, initialFields, photoUris }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { crashReporter } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  const writePacket = async (fields, duplicate) => {
    if (duplicate) {
      const changes = pickMissingFields(duplicate, fields);
      const uris = pickMissingPhotoUris(duplicate, photoUris);
      await dispatch(updatePacket(duplicate.id, changes, uris));
      return duplicate.id;
    }
    if (packet) {
      const changes = getChangedFields(fields, initialFields);
      await dispatch(updatePacket(packet.id, changes, photoUris));
      return packet.id;
    }
    // The stored photos of a packet that was deleted during the edit are gone.
    const newFields = { ...fields, frontPhotoKey: null, backPhotoKey: null };
    return dispatch(createPacket(newFields, photoUris));
  };

  const savePacket = async (fields, duplicate) => {
    setIsSaving(true);
    try {
      return await writePacket(fields, duplicate);
    } catch (error) {
      crashReporter.recordError(error);
      showToast(t('form.saveFailed'));
      setIsSaving(false);
      return null;
    }
  };

  return { isSaving, savePacket };
};
