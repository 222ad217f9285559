import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FirstSyncState from '../../components/FirstSyncState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import TabHeader from '../../components/TabHeader';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { selectIsAwaitingFirstSync, selectPacketCount } from '../../store';
import { selectLibraryPackets } from '../../store/librarySelectors';
import EmptyLibrary from './EmptyLibrary';
import LibrarySummary from './LibrarySummary';
import PacketList from './PacketList';
import ScanButton from './ScanButton';
import SortButton from './SortButton';

const LibraryScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [type, setType] = useState(null);
  const hasPackets = useSelectorWhileFocused(
    state => selectPacketCount(state) > 0,
  );
  const isAwaitingFirstSync = useSelectorWhileFocused(
    selectIsAwaitingFirstSync,
  );
  const packets = useSelectorWhileFocused(state =>
    selectLibraryPackets(state, type, query),
  );

  // Filters that outlived the last packet would hide the next one.
  if (!hasPackets && (query !== '' || type !== null)) {
    setQuery('');
    setType(null);
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tab.Library')}
        subtitle={<LibrarySummary shownCount={packets.length} />}
        actions={
          <>
            {hasPackets && <SortButton />}
            <IconButton
              icon="add"
              label={t('library.addPacket')}
              onPress={() => navigation.navigate('PacketForm')}
            />
          </>
        }
      >
        {hasPackets && (
          <SearchField
            label={t('library.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </TabHeader>
      {hasPackets ? (
        <>
          <PacketList
            packets={packets}
            query={query}
            type={type}
            onQueryChange={setQuery}
            onTypeChange={setType}
          />
          {query === '' && packets.length > 0 && <ScanButton />}
        </>
      ) : (
        <ScreenScrollView refreshControl={<SyncRefreshControl />}>
          {isAwaitingFirstSync ? <FirstSyncState /> : <EmptyLibrary />}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default LibraryScreen;
