import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import FieldRow from '../../components/FieldRow';
import FrostDatesQuestion from './FrostDatesQuestion';
import PacketTextField from './PacketTextField';
import StockCard from './StockCard';
import WindowField from './WindowField';
import WindowSuggestion from './WindowSuggestion';

/** Every field below the packet's name, variety and type. */
const DetailCards = () => {
  const { t } = useTranslation();
  return (
    <>
      <FrostDatesQuestion />
      <WindowSuggestion />
      <Card>
        <WindowField windowName="indoor" />
        <WindowField windowName="outdoor" />
        <WindowField windowName="harvest" />
      </Card>
      <Card>
        <FieldRow>
          <PacketTextField name="depthMm" />
          <PacketTextField name="rowSpacingMm" />
        </FieldRow>
        <FieldRow>
          <PacketTextField name="plantSpacingMm" />
          <PacketTextField name="daysToGerminate" />
        </FieldRow>
        <FieldRow>
          <PacketTextField
            name="germTempMinC"
            label={t('form.germinatesFrom')}
          />
          <PacketTextField
            name="germTempMaxC"
            label={t('form.germinatesUpTo')}
          />
        </FieldRow>
      </Card>
      <StockCard />
      <Card>
        <PacketTextField name="notes" multiline />
      </Card>
    </>
  );
};

export default memo(DetailCards);
