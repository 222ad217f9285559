import { Text } from 'react-native';
import { TYPOGRAPHY, useColors } from '../theme';

/** Text in a `TYPOGRAPHY` variant; `color` is the name of a palette token. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const colors = useColors();
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
