import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { setPreferences } from '../../store';
import { selectSortOrder } from '../../store/librarySelectors';
import { SORT_ORDERS } from '../../utils/packetSort';

const SortButton = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sortOrder = useSelector(selectSortOrder);
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleChange = librarySortOrder => {
    dispatch(setPreferences({ librarySortOrder }));
    setIsOpen(false);
  };

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('library.sort')}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('library.sort')}
        onClose={() => setIsOpen(false)}
      >
        <SheetScrollView>
          <OptionList
            label={t('library.sort')}
            options={SORT_ORDERS.map(value => ({
              value,
              label: t(`library.sortOrder.${value}`),
            }))}
            value={sortOrder}
            onChange={handleChange}
          />
        </SheetScrollView>
      </Sheet>
    </>
  );
};

export default memo(SortButton);
