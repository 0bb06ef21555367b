import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/adapters/device/createDeviceServices';
import { createApp } from './src/app/createApp';

const App = createApp(createDeviceServices());

AppRegistry.registerComponent(appName, () => App);
