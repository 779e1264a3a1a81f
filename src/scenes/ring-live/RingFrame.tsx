import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import type {Conflict} from '@domain';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {useKeepAwake} from 'data/hooks/useKeepAwake';
import {useServerRingMarks} from 'data/hooks/useMarks';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useRingOpponentRefresh} from 'scenes/notes/useRingOpponents';
import {RingBanners} from './RingBanners';
import {RingHeader} from './RingHeader';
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
  const openMenu = useCallback(() => setIsMenuOpen(true), []);
  useKeepAwake(canScore(view));
  useRingOpponentRefresh(ring.id);
  useServerRingMarks(ring.id);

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
    <Screen
      header={<RingHeader ring={ring} onOpenMenu={openMenu} />}
      footer={canScore(view) ? footer : readOnlyFooter}
      isScrollable={false}>
      <RingBanners view={view} onReviewConflict={onReviewConflict} />
      {children}
      {isMenuOpen && <RingMenu view={view} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
