import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RecyclingList from '../../components/RecyclingList';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { setPreferences } from '../../store';
import { selectSortOrder } from '../../store/librarySelectors';
import { SPACING } from '../../theme';
import LibraryFilters from './LibraryFilters';
import PacketRow from './PacketRow';
import { SCAN_BUTTON_CLEARANCE } from './ScanButton';

const getPacketId = packet => packet.id;

const PacketList = ({ packets, query, type, onQueryChange, onTypeChange }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sortOrder = useSelector(selectSortOrder);
  const listRef = useRef(null);
  const isSearching = query.trim() !== '';
  const showsAge = sortOrder === 'oldestSeed';
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query, type, sortOrder]);

  const renderItem = useCallback(
    ({ item }) => (
      <PacketRow packet={item} showsOrigin={isSearching} showsAge={showsAge} />
    ),
    [isSearching, showsAge],
  );

  const clearFilters = () => {
    onQueryChange('');
    onTypeChange(null);
    dispatch(setPreferences({ libraryShowsUsedUp: true }));
  };

  return (
    <RecyclingList
      ref={listRef}
      data={packets}
      keyExtractor={getPacketId}
      renderItem={renderItem}
      ListHeaderComponent={
        <LibraryFilters type={type} onTypeChange={onTypeChange} />
      }
      ListEmptyComponent={
        <View style={styles.noResults}>
          <EmptyState
            icon="search"
            title={t('library.noResults.title')}
            message={
              isSearching
                ? t('library.noResults.message')
                : t('library.noResults.filtered')
            }
          >
            <Button
              label={t('library.noResults.clear')}
              variant="secondary"
              onPress={clearFilters}
            />
          </EmptyState>
        </View>
      }
      refreshControl={<SyncRefreshControl />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SCAN_BUTTON_CLEARANCE },
  noResults: { paddingHorizontal: SPACING.screen },
});

export default PacketList;
