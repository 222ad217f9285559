import { registerRootComponent } from 'expo';

import App from './App';
import { services } from './src/services';
import { registerReminderBackgroundHandler } from './src/services/reminders';

const Root = () => <App services={services} />;

registerReminderBackgroundHandler();
registerRootComponent(Root);
