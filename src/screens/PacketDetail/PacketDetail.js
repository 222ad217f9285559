import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SectionHeader from '../../components/SectionHeader';
import { isPlanned } from '../../planning/planDates';
import { selectPlansByPacketId } from '../../store';
import { SPACING } from '../../theme';
import AboutCard from './AboutCard';
import DetailActionBar from './DetailActionBar';
import DetailSheets from './DetailSheets';
import DetailTopBar, { TOP_BAR_HEIGHT } from './DetailTopBar';
import FactsCard from './FactsCard';
import NotesCard from './NotesCard';
import PacketHero from './PacketHero';
import PhotosCard from './PhotosCard';
import PlanSection from './PlanSection';
import SyncNotices from './SyncNotices';
import WindowsCard from './WindowsCard';

const PacketDetail = ({ packet, notesDraft }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const plans = useSelector(state => selectPlansByPacketId(state, packet.id));
  const [scrollY] = useState(() => new Animated.Value(0));
  const [openSheet, setOpenSheet] = useState(null);
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const scrollViewRef = useRef(null);
  const notesY = useRef(0);
  const pastPlans = plans.filter(plan => !isPlanned(plan)).reverse();

  const showSheet = name => {
    Keyboard.dismiss();
    setOpenSheet(name);
  };

  // The form reads the packet once, so the notes must be saved first.
  const openForm = () => {
    notesDraft.save();
    Keyboard.dismiss();
    navigation.navigate('PacketForm', { packetId: packet.id });
  };

  // Runs when the keyboard has resized the scroll view.
  const revealNotes = () =>
    scrollViewRef.current.scrollTo({
      y: notesY.current - insets.top - TOP_BAR_HEIGHT,
    });

  return (
    <>
      <DetailTopBar
        title={packet.name}
        scrollY={scrollY}
        onEdit={openForm}
        onMore={() => showSheet('actions')}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          { useNativeDriver: true },
        )}
        onLayout={() => isEditingNotes && revealNotes()}
        contentContainerStyle={styles.content}
      >
        <PacketHero
          packet={packet}
          onViabilityPress={() => showSheet('viability')}
        />
        <View style={styles.section}>
          <SyncNotices packetId={packet.id} onEdit={openForm} />
          <WindowsCard packet={packet} plans={plans} onEdit={openForm} />
          <FactsCard packet={packet} />
          <PlanSection
            title={t('detail.plans')}
            plans={plans.filter(isPlanned)}
            emptyMessage={t('detail.noPlans')}
          />
          {pastPlans.length > 0 && (
            <PlanSection title={t('detail.pastSowings')} plans={pastPlans} />
          )}
        </View>
        <View
          style={styles.section}
          onLayout={({ nativeEvent }) => {
            notesY.current = nativeEvent.layout.y;
          }}
        >
          <SectionHeader title={t('common.field.notes')} />
          <NotesCard
            notes={packet.notes}
            draft={notesDraft}
            isEditing={isEditingNotes}
            onEditingChange={setIsEditingNotes}
          />
          <SectionHeader title={t('detail.aboutPacket')} />
          <AboutCard packet={packet} />
          <PhotosCard packet={packet} onEdit={openForm} />
        </View>
      </Animated.ScrollView>
      <DetailActionBar
        packet={packet}
        isEditingNotes={isEditingNotes}
        onRestock={() => showSheet('restock')}
      />
      <DetailSheets
        packet={packet}
        planCount={plans.length}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.card, paddingBottom: SPACING.screen },
  section: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});

export default PacketDetail;
