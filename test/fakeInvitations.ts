import {createElement, type ReactElement} from 'react';
import {View} from 'react-native';
import type {AppServices} from 'services';

/** A view with the props of a native component, so that a test can fire its events. */
function createFakeView(testID: string): (props: object) => ReactElement {
  return props => createElement(View, {testID, ...props});
}

export function createFakeInvitationServices(): Pick<
  AppServices,
  'DatePicker' | 'deepLinks' | 'qrScanner' | 'textSharing'
> {
  return {
    DatePicker: createFakeView('date-picker'),
    deepLinks: {getInitialUrl: async () => null, onUrl: () => () => undefined},
    qrScanner: {requestPermission: async () => true, Camera: createFakeView('qr-camera')},
    textSharing: {copyText: jest.fn(), shareText: jest.fn(async () => undefined)},
  };
}
