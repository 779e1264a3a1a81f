import {memo, type ReactElement} from 'react';
import type {Ring} from '@domain';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';

interface RingHeaderProps {
  ring: Ring;
  onOpenMenu: () => void;
}

export const RingHeader = memo(function RingHeader({
  ring,
  onOpenMenu,
}: RingHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Header title={ring.label} subtitle={formatRingSubtitle(ring)}>
      {ring.status === 'open' && !ring.isPractice && (
        <IconButton
          icon="qrcode"
          label={t('ringLive.invite')}
          onPress={() => navigation.navigate('Invite', {ringId: ring.id})}
        />
      )}
      <IconButton icon="dots-vertical" label={t('ringLive.menu')} onPress={onOpenMenu} />
    </Header>
  );
});
