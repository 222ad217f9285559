import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';
import FormScrollView from './FormScrollView';

/**
 * The scrolling body of a screen. Set `hasBottomInset` when no tab bar or
 * action bar separates it from the home indicator.
 */
const ScreenScrollView = ({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollViewProps
}) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.screen + (hasBottomInset ? insets.bottom : 0);
  return (
    <FormScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.card,
  },
});

export default ScreenScrollView;
