import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getOpenConflicts, type Conflict} from '@domain';
import {Banner} from 'components/Banner';
import {useAppSelector} from 'data/redux/hooks';
import {selectRefusedCommands} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {NextEventOffer} from 'scenes/next-event';
import {PracticeBracketHint} from 'scenes/practice/PracticeHint';
import {styles} from './styles';

interface RingBannersProps {
  view: RingView;
  onReviewConflict: (conflict: Conflict) => void;
}

export function RingBanners({view, onReviewConflict}: RingBannersProps): ReactElement {
  const navigation = useAppNavigation();
  const refusedCommands = useAppSelector(selectRefusedCommands);
  const refusedCount = refusedCommands.filter(({ringId}) => ringId === view.ring.id).length;
  // After Next event a scorer may not pass Home again, which lists every refusal.
  const otherRefusedCount = view.ring.isPractice ? 0 : refusedCommands.length - refusedCount;
  const [conflict, ...otherConflicts] = getOpenConflicts(view);
  return (
    <View style={styles.banners}>
      {refusedCount + otherRefusedCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle"
          title={
            refusedCount > 0
              ? t('ringLive.refusedTitle', {count: refusedCount})
              : t('ringLive.refusedElsewhereTitle', {count: otherRefusedCount})
          }
          action={{label: t('ringLive.review'), onPress: () => navigation.navigate('Unsent')}}
        />
      )}
      {conflict && (
        <Banner
          tone="warning"
          icon="alert"
          title={t(`ringLive.conflict.${conflict.kind}Title`, {
            name: getShortName(view, conflict.competitorId),
          })}
          message={
            otherConflicts.length > 0
              ? t('ringLive.conflict.messageWithMore', {count: otherConflicts.length})
              : t('ringLive.conflict.message')
          }
          action={{label: t('ringLive.review'), onPress: () => onReviewConflict(conflict)}}
        />
      )}
      <NextEventOffer view={view} />
      <PracticeBracketHint state={view} />
    </View>
  );
}
