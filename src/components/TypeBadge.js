import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const TypeBadge = ({ type }) => {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.type.${type}`)}
      tone={type === 'other' ? 'neutral' : type}
    />
  );
};

export default TypeBadge;
