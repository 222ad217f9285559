import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import FormScrollView from './FormScrollView';

// Without a responder inside the ScrollView, the sheet's swipe handler takes
// every touch and the content cannot scroll.
const claimTouch = () => true;

const SheetScrollView = ({ children }) => (
  <FormScrollView style={styles.scrollView}>
    <View onStartShouldSetResponder={claimTouch} style={styles.content}>
      {children}
    </View>
  </FormScrollView>
);

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});

export default SheetScrollView;
