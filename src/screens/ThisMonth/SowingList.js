import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import RecyclingList from '../../components/RecyclingList';
import SectionHeader from '../../components/SectionHeader';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { SPACING } from '../../theme';
import { MONTH_FIELD_BY_WINDOW } from '../../utils/packets';
import SowingRow from './SowingRow';

const ICON_BY_METHOD = { indoor: 'home', outdoor: 'sunny' };

const SowingList = ({ rows, yearMonth }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [yearMonth]);

  const renderItem = ({ item: { type, method, count, packet, endMonth } }) =>
    type === 'heading' ? (
      <SectionHeader
        title={t(`common.field.${MONTH_FIELD_BY_WINDOW[method]}`)}
        detail={t('common.packetCount', { count })}
        icon={ICON_BY_METHOD[method]}
        iconColor={method}
        style={styles.heading}
      />
    ) : (
      <SowingRow
        packet={packet}
        method={method}
        endMonth={endMonth}
        yearMonth={yearMonth}
      />
    );

  return (
    <RecyclingList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderItem}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.small,
  },
  heading: { paddingBottom: SPACING.gap },
});

export default SowingList;
