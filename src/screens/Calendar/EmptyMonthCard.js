import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { selectAllPackets } from '../../store';
import { SPACING } from '../../theme';
import { isInStock } from '../../utils/packets';
import PlanSeasonButton from './PlanSeasonButton';

const EmptyMonthCard = ({ monthName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStock = useSelector(state =>
    selectAllPackets(state).some(isInStock),
  );
  return (
    <Card>
      <View style={styles.texts}>
        <AppText role="heading" variant="rowTitle">
          {t('calendar.noPlansTitle', { month: monthName })}
        </AppText>
        <AppText color="textSecondary">
          {hasStock
            ? t('calendar.noPlansMessage')
            : t('calendar.noStockMessage')}
        </AppText>
      </View>
      {hasStock ? (
        <PlanSeasonButton />
      ) : (
        <Button
          icon="camera"
          label={t('calendar.scanPacket')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  texts: { gap: SPACING.tiny },
});

export default EmptyMonthCard;
