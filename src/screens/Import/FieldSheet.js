import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { useFormatters } from '../../context/FormattersProvider';
import { IMPORT_FIELDS, MONTH_FIELDS } from '../../spreadsheet';
import { joinDetails } from '../../utils/text';
import { getFieldLabel, getGroupLabel, listSamples } from './columnLabels';

const FieldSheet = ({ group, isVisible, onChange, onClose }) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const title = getGroupLabel(t, formatMonth, group);
  const fields = group.length > 1 ? MONTH_FIELDS : IMPORT_FIELDS;
  const options = [
    { value: null, label: t('spreadsheet.unmapped') },
    ...fields.map(field => ({ value: field, label: getFieldLabel(t, field) })),
  ];

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <SheetScrollView>
        <AppText color="textSecondary" numberOfLines={3}>
          {joinDetails(listSamples(group))}
        </AppText>
        <OptionList
          label={title}
          options={options}
          value={group[0].field}
          onChange={onChange}
        />
      </SheetScrollView>
    </Sheet>
  );
};

export default FieldSheet;
