import {useEffect, useState} from 'react';
import {parseJoinLink} from '@domain';
import {useServices} from 'services';
import {useAppNavigation} from './useAppNavigation';

/** Opens Join ring for a join link, above the current screen. A link waits until `canJoin`. */
export function useJoinLinks(canJoin: boolean): void {
  const {deepLinks} = useServices();
  const navigation = useAppNavigation();
  const [pendingCode, setPendingCode] = useState<string | null>(null);

  useEffect(() => {
    const receiveUrl = (url: string | null): void =>
      setPendingCode(current => parseJoinLink(url ?? '') ?? current);
    void deepLinks.getInitialUrl().then(receiveUrl);
    return deepLinks.onUrl(receiveUrl);
  }, [deepLinks]);

  useEffect(() => {
    if (canJoin && pendingCode !== null) {
      navigation.navigate('JoinRing', {code: pendingCode});
      setPendingCode(null);
    }
  }, [canJoin, navigation, pendingCode]);
}
