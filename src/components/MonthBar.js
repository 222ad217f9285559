import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../context/FormattersProvider';
import { useToday } from '../context/TodayProvider';
import { createStylesHook } from '../theme';
import {
  createYearAxis,
  getAxisPosition,
  getAxisSegments,
} from '../utils/monthAxis';
import { MONTH_FIELD_BY_WINDOW } from '../utils/packets';

export const MONTH_BAR_SIZES = {
  small: { trackHeight: 4, gap: 2 },
  medium: { trackHeight: 8, gap: 3 },
  large: { trackHeight: 14, gap: 9 },
};

const MARKER_SIZE = 10;

/**
 * A packet's indoor, outdoor and harvest windows on three fixed rows, with a
 * line at today. `axis` defaults to this calendar year; `markers` is a list of
 * `{id, date, method}`.
 */
const MonthBar = ({ packet, size = 'small', axis, markers = [], style }) => {
  const styles = useStyles();
  const today = useToday();
  const { describeWindows } = useFormatters();
  const { trackHeight, gap } = MONTH_BAR_SIZES[size];
  const barAxis = axis ?? createYearAxis(today);
  const todayPosition = getAxisPosition(barAxis, today);
  const toPercent = position => `${(position / barAxis.monthCount) * 100}%`;

  const renderMarker = ({ id, date }) => {
    const position = getAxisPosition(barAxis, date);
    const top = (trackHeight - MARKER_SIZE) / 2;
    return (
      position !== null && (
        <View
          key={id}
          style={[styles.marker, { top, left: toPercent(position) }]}
        />
      )
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeWindows(packet)}
      style={[{ gap }, style]}
    >
      {Object.entries(MONTH_FIELD_BY_WINDOW).map(([windowName, field]) => (
        <View key={windowName} style={[styles.track, { height: trackHeight }]}>
          {getAxisSegments(barAxis, packet[field]).map(segment => (
            <View
              key={segment.position}
              style={[
                styles.segment,
                styles[windowName],
                {
                  left: toPercent(segment.position),
                  width: toPercent(segment.length),
                },
              ]}
            />
          ))}
          {markers
            .filter(marker => marker.method === windowName)
            .map(renderMarker)}
        </View>
      ))}
      {todayPosition !== null && (
        <View style={[styles.todayLine, { left: toPercent(todayPosition) }]} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: { borderRadius: 7, backgroundColor: colors.tint },
    segment: { position: 'absolute', top: 0, bottom: 0, borderRadius: 7 },
    indoor: { backgroundColor: colors.indoor },
    outdoor: { backgroundColor: colors.outdoor },
    harvest: { backgroundColor: colors.harvest },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderRadius: MARKER_SIZE / 2,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.text,
    },
    todayLine: {
      position: 'absolute',
      top: -3,
      bottom: -3,
      width: 1.5,
      borderRadius: 1,
      opacity: 0.55,
      backgroundColor: colors.text,
    },
  }),
);

export default MonthBar;
