import { registerApp } from './src/registerApp';
import { createNotificationService } from './src/services/notifications';
import { createPhoneServices } from './src/services/phoneServices';

const notifications = createNotificationService();

registerApp((buildSettings) => createPhoneServices({ ...buildSettings, notifications }));
