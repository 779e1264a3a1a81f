import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from 'App';
import {createNativeServices} from 'services/native';
import {name as appName} from './app.json';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
