import AppText from './AppText';

const FieldError = ({ message }) =>
  Boolean(message) && (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );

export default FieldError;
