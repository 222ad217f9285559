import { Component } from 'react';
import { withTranslation } from 'react-i18next';
import RecoveryScreen from './RecoveryScreen';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { t, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <RecoveryScreen
        icon="bandage-outline"
        title={t('account.crashTitle')}
        message={t('account.crashMessage')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

export default withTranslation()(ErrorBoundary);
