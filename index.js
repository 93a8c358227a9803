// @ts-check
// First, since Hermes has no `crypto.getRandomValues` and every id needs it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { builtInUrl } from './ai.config.json';
import { App } from './App';
import { name } from './app.json';
import { createAiClients } from './libs/ai/clients';
import { connectAndroidWidgets } from './libs/device/androidWidgets';
import { createIosWidgets } from './libs/device/iosWidgets';
import { createDeviceServices } from './libs/device/services';
import { createStore } from './libs/redux/store';
import { handleNotification } from './libs/redux/thunks/notifications';
import { createAndroidWidgets } from './src/widgets/androidWidgets';

const device = createDeviceServices();
const services = {
  ...device,
  ai: createAiClients(builtInUrl),
  widgets:
    device.system.platform === 'android'
      ? connectAndroidWidgets(createAndroidWidgets(device))
      : createIosWidgets(),
};

/** @type {ReturnType<typeof createStore> | undefined} */
let store;

/** Made on first use: Android also runs this file just to redraw a widget. */
const theStore = () => (store ??= createStore(services));

services.reminders.onBackgroundEvent(event =>
  theStore().dispatch(handleNotification(event)),
);

const Root = () => <App services={services} store={theStore()} />;

AppRegistry.registerComponent(name, () => Root);
