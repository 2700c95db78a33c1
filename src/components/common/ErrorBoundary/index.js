import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component} from 'react';
import Screen from '../Screen';
import StateMessage from '../StateMessage';

export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateMessage
          Icon={CircleAlert}
          title="Something went wrong"
          message="Your songs, credits and draft are safe."
          action={{
            title: 'Reopen Keepsong',
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </Screen>
    );
  }
}
