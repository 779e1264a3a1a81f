import {useState, type ReactElement, type ReactNode} from 'react';
import type {Conflict} from '@domain';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {useKeepAwake} from 'data/hooks/useKeepAwake';
import {useServerRingMarks} from 'data/hooks/useMarks';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useRingOpponentRefresh} from 'scenes/notes/useRingOpponents';
import {RingBanners} from './RingBanners';
import {RingMenu} from './RingMenu';
import {WatcherFooter} from './WatcherFooter';

interface RingFrameProps {
  view: RingView;
  /** Shown to a scorer while the ring is open. */
  footer: ReactNode;
  onReviewConflict: (conflict: Conflict) => void;
  /** They scroll themselves. */
  children: ReactNode;
}

/** What scored rings and brackets share: the header, menu, banners and read-only footers. */
export function RingFrame({
  view,
  footer,
  onReviewConflict,
  children,
}: RingFrameProps): ReactElement {
  const {ring} = view;
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useKeepAwake(canScore(view));
  useRingOpponentRefresh(ring.id);
  useServerRingMarks(ring.id);

  const header = (
    <Header title={ring.label} subtitle={formatRingSubtitle(ring)}>
      {ring.status === 'open' && !ring.isPractice && (
        <IconButton
          icon="qrcode"
          label={t('ringLive.invite')}
          onPress={() => navigation.navigate('Invite', {ringId: ring.id})}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t('ringLive.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
    </Header>
  );
  const readOnlyFooter =
    ring.status === 'closed' ? (
      <Button
        icon="podium-gold"
        label={t('ringLive.results')}
        onPress={() => navigation.navigate('Podium', {ringId: ring.id}, {pop: true})}
      />
    ) : (
      <WatcherFooter view={view} />
    );

  return (
    <Screen header={header} footer={canScore(view) ? footer : readOnlyFooter} isScrollable={false}>
      <RingBanners view={view} onReviewConflict={onReviewConflict} />
      {children}
      {isMenuOpen && <RingMenu view={view} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
