import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectPacketById } from '../../store';
import { getPacketTitle, isEmptyValue } from '../../utils/packets';
import DetailCards from './DetailCards';
import DuplicateNotice from './DuplicateNotice';
import FormActions from './FormActions';
import { getFormPhotos } from './formPhotos';
import IdentityCard from './IdentityCard';
import { PacketFormContext } from './PacketFormContext';
import PhotosCard from './PhotosCard';
import { usePacketForm } from './usePacketForm';
import { useSavePacket } from './useSavePacket';

const getMode = ({ packetId, scan }) => {
  if (packetId) {
    return 'edit';
  }
  return scan ? 'review' : 'add';
};

const isUnreadable = ({ rawScanText, ...fields }) =>
  Object.values(fields).every(isEmptyValue);

/** Reviews `params.scan`, edits `params.packetId` or, with neither, adds a packet. */
const PacketFormScreen = ({ navigation, route }) => {
  const { packetId, scan } = route.params ?? {};
  const mode = getMode({ packetId, scan });
  const { t } = useTranslation();
  const packet = useSelector(state => selectPacketById(state, packetId));
  const { form, initialFields, units } = usePacketForm({ packet, scan });
  const { control, handleSubmit, setValue, formState } = form;
  const [photoUris, setPhotoUris] = useState(scan?.photoUris ?? {});
  const { isSaving, savePacket } = useSavePacket({
    packet,
    initialFields,
    photoUris,
  });
  const allowLeaving = useDiscardGuard(
    formState.isDirty || Object.keys(photoUris).length > 0,
  );
  const isUnreadableScan = mode === 'review' && isUnreadable(scan.fields);

  const context = useMemo(
    () => ({
      control,
      setValue: (name, value) => setValue(name, value, { shouldDirty: true }),
      units,
      scan,
    }),
    [control, setValue, units, scan],
  );

  const leaveForDetail = id => {
    allowLeaving();
    // An edit returns to the Packet Detail below it; anything else adds one.
    navigation.popTo('PacketDetail', { packetId: id });
  };

  const leaveForNextScan = (_id, fields) => {
    allowLeaving();
    navigation.replace('Scan', { savedTitle: getPacketTitle(fields) });
  };

  const createSubmitHandler = (onSaved, duplicate) =>
    handleSubmit(async fields => {
      const id = await savePacket(fields, duplicate);
      if (id) {
        onSaved(id, fields);
      }
    });

  return (
    <Screen>
      <StackHeader title={t(`form.title.${mode}`)} />
      <PacketFormContext value={context}>
        <ScreenScrollView>
          {mode === 'edit' && !packet && (
            <Banner message={t('form.deletedElsewhere')} />
          )}
          {isUnreadableScan && (
            <Banner
              title={t('form.unreadableScan.title')}
              message={t('form.unreadableScan.message')}
              actions={[
                {
                  label: t('form.unreadableScan.retry'),
                  onPress: () => navigation.replace('Scan'),
                },
              ]}
            />
          )}
          <PhotosCard
            wasRead={mode === 'review' && !isUnreadableScan}
            photos={getFormPhotos(initialFields, photoUris)}
            rawText={initialFields.rawScanText}
            onPhotoChange={(side, uri) =>
              setPhotoUris(previous => ({ ...previous, [side]: uri }))
            }
          />
          <IdentityCard />
          {mode !== 'edit' && !isSaving && (
            <DuplicateNotice
              onRestocked={duplicate =>
                createSubmitHandler(leaveForDetail, duplicate)()
              }
            />
          )}
          <DetailCards />
        </ScreenScrollView>
      </PacketFormContext>
      <FormActions
        isSaving={isSaving}
        onDiscard={() => navigation.goBack()}
        onSave={createSubmitHandler(leaveForDetail)}
        onSaveAndScanNext={
          mode === 'review' ? createSubmitHandler(leaveForNextScan) : null
        }
      />
    </Screen>
  );
};

export default PacketFormScreen;
