import { Ionicons } from '@react-native-vector-icons/ionicons';
import { useColors } from '../theme';

/** A decorative Ionicons glyph; `color` is the name of a palette token. */
const Icon = ({ name, size = 22, color = 'text', style }) => {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
