import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SectionHeader from '../../components/SectionHeader';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { SPACING } from '../../theme';
import { MONTH_FIELD_BY_WINDOW } from '../../utils/packets';
import SowingRow from './SowingRow';

const ICON_BY_METHOD = { indoor: 'home', outdoor: 'sunny' };

// By default the list follows its top row to wherever another month has it.
const KEEP_SCROLL_OFFSET = { disabled: true };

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
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderItem}
      refreshControl={<SyncRefreshControl />}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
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
