import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from 'App';
import {createAppStore} from 'data/redux/store';
import {createNativeServices} from 'services/native';
import {name as appName} from './app.json';

const services = createNativeServices();
let store;

AppRegistry.registerComponent(appName, () => {
  // Android calls this again in the same runtime when it recreates the activity. A second store
  // would overwrite the first one's persisted queue of scores.
  store ??= createAppStore(services).store;
  return () => createElement(App, {services, store});
});
