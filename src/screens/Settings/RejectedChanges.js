import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import {
  selectPacketById,
  selectPlanById,
  selectRejectedChanges,
} from '../../store';
import { getPacketTitle } from '../../utils/packets';

const MAX_LISTED_COUNT = 10;
const LIMIT_CODES = ['packet_limit_reached', 'plan_limit_reached'];

const selectPacketOfChange = (state, { type, id }) =>
  selectPacketById(
    state,
    type === 'plan' ? selectPlanById(state, id)?.packetId : id,
  );

const RejectedChange = ({ change, onOpenPacket }) => {
  const { t } = useTranslation();
  const packet = useSelector(state => selectPacketOfChange(state, change));
  const openAction = {
    label: t('settings.openPacket'),
    onPress: () => onOpenPacket(packet.id),
  };
  return (
    <Banner
      title={packet ? getPacketTitle(packet) : t('common.tab.Settings')}
      message={
        LIMIT_CODES.includes(change.code)
          ? t('settings.rejectedOverLimit')
          : t(`settings.rejected.${change.type}`)
      }
      actions={packet ? [openAction] : []}
    />
  );
};

/** The first changes that the server refused, each with a way to correct it. */
const RejectedChanges = ({ onOpenPacket }) =>
  useSelector(selectRejectedChanges)
    .slice(0, MAX_LISTED_COUNT)
    .map(change => (
      <RejectedChange
        key={change.id}
        change={change}
        onOpenPacket={onOpenPacket}
      />
    ));

export default RejectedChanges;
