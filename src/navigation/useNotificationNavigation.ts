import {useEffect} from 'react';
import {useServices} from 'services';
import type {NotificationSubject} from 'services/notifications';
import type {StackNavigation} from './types';
import {useAppNavigation} from './useAppNavigation';

function openSubject(navigation: StackNavigation, {kind, subjectId}: NotificationSubject): void {
  switch (kind) {
    case 'ring_closed':
      return navigation.navigate('Podium', {ringId: subjectId});
    case 'athlete_placed':
      return navigation.navigate('Athlete', {athleteId: subjectId});
    case 'link_requested':
      return navigation.navigate('Links');
  }
}

/** Opens the subject of a tapped notification. Use it in a screen that exists only after sign-in. */
export function useNotificationNavigation(): void {
  const navigation = useAppNavigation();
  const {notificationCenter} = useServices();
  useEffect(
    () => notificationCenter.onPress(subject => openSubject(navigation, subject)),
    [navigation, notificationCenter],
  );
}
