import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {ConnectionPill} from 'components/ConnectionPill';
import {Row} from 'components/Row';
import {SegmentedControl} from 'components/SegmentedControl';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getCompetitorName} from 'i18n/formatRing';
import {RingFrame} from 'scenes/ring-live/RingFrame';
import {BracketDrawing} from './BracketDrawing';
import {BracketFooter} from './BracketFooter';
import {BracketRanking} from './BracketRanking';
import {BracketSheet} from './BracketSheet';
import {NowCard} from './NowCard';
import {styles} from './styles';
import {useBracketViewModel} from './useBracketViewModel';
import {useWithdrawCompetitors} from './useWithdrawCompetitors';

const TABS = ['bracket', 'ranking'] as const;

/** A ring that is decided by bouts. */
export function BracketRing({view}: {view: RingView}): ReactElement {
  const model = useBracketViewModel(view);
  const {unusedPlaceholderIds} = model;
  const withdrawCompetitors = useWithdrawCompetitors(view);
  const isOffline = useAppSelector(selectIsOffline);
  const [tab, setTab] = useState<(typeof TABS)[number]>('bracket');

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={t('bracket.views.label')}
        options={TABS.map(value => ({value, text: t(`bracket.views.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <NowCard view={view} model={model} />
      {isOffline && !view.ring.isPractice && (
        <Row>
          <ConnectionPill ringId={view.ring.id} />
        </Row>
      )}
      {unusedPlaceholderIds[0] !== undefined && (
        <Banner
          icon="account-question-outline"
          title={t('bracket.unused.title', {
            count: unusedPlaceholderIds.length,
            name: getCompetitorName(view, unusedPlaceholderIds[0]),
          })}
          message={t('bracket.unused.message')}
          action={{
            label: t('bracket.withdraw'),
            onPress: () => withdrawCompetitors(unusedPlaceholderIds),
          }}
        />
      )}
    </View>
  );

  return (
    <RingFrame
      view={view}
      footer={<BracketFooter view={view} model={model} />}
      onReviewConflict={conflict => model.openSheet({kind: 'conflict', conflict})}>
      {tab === 'bracket' ? (
        <BracketDrawing view={view} model={model} header={header} />
      ) : (
        <BracketRanking view={view} model={model} header={header} />
      )}
      <BracketSheet view={view} model={model} />
    </RingFrame>
  );
}
