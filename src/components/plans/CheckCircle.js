import Icon from '../Icon';

const CheckCircle = ({ isChecked }) => (
  <Icon
    name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
    size={28}
    color="accent"
  />
);

export default CheckCircle;
