import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ConnectionPill} from 'components/ConnectionPill';
import {Header} from 'components/Header';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import type {PointAward} from 'data/redux/slices/boutDrafts';
import type {RingView} from 'data/redux/slices/rings';
import {formatEventType, joinDetails} from 'i18n/format';
import {OpponentInsights} from 'scenes/notes/OpponentInsights';
import {formatBoutRound} from 'scenes/ring-bracket/bracketText';
import type {LiveBout} from 'scenes/ring-bracket/bracketTree';
import {SIDES} from 'scenes/ring-bracket/runningBout';
import {useIsCompactLayout} from 'theme';
import {SidePanel} from './SidePanel';
import {styles} from './styles';

interface BoutFrameProps {
  view: RingView;
  bout: LiveBout;
  /** Without it, the panels are read-only. */
  onAward?: (award: PointAward) => void;
  footer?: ReactNode;
  /** Shown below the panels. */
  children?: ReactNode;
}

export function BoutFrame({view, bout, onAward, footer, children}: BoutFrameProps): ReactElement {
  const {id, label, eventType} = view.ring;
  const isCompactLayout = useIsCompactLayout();
  const insights = <OpponentInsights view={view} competitorIds={[bout.redId, bout.blueId]} />;
  const header = (
    <Header
      title={formatBoutRound(view, bout)}
      subtitle={joinDetails(label, formatEventType(eventType))}>
      <View style={styles.connection}>
        <ConnectionPill ringId={id} isCompact />
      </View>
    </Header>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <Row gap="sm" align="stretch" style={styles.panels}>
        {SIDES.map(side => (
          <SidePanel
            key={side}
            view={view}
            side={side}
            competitorId={bout[`${side}Id`]}
            points={bout[`${side}Points`]}
            onAward={onAward}
          />
        ))}
      </Row>
      {!isCompactLayout && insights}
      {children}
      {/* Undo must stay in view on a small phone. */}
      {isCompactLayout && insights}
    </Screen>
  );
}
