import type {ReactElement} from 'react';
import {listCompetitorBouts} from '@domain';
import {t} from 'i18n';
import {AddCompetitorsSheet} from 'scenes/competitors/AddCompetitorsSheet';
import {CompetitorSheet} from 'scenes/competitors/CompetitorSheet';
import {BoutConflictSheet} from './BoutConflictSheet';
import {BoutList} from './BoutList';
import {BoutSheet} from './BoutSheet';
import {PairSheet} from './PairSheet';
import type {BracketProps} from './useBracketViewModel';

/** The one sheet that is open above the bracket, if any. */
export function BracketSheet({view, model}: BracketProps): ReactElement | null {
  const {sheet, closeSheet, bracket} = model;
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'add':
      return <AddCompetitorsSheet view={view} onClose={closeSheet} />;
    case 'pair':
      return model.isScorer ? (
        <PairSheet
          view={view}
          initialPairing={sheet.pairing}
          confirmLabel={t('bracket.picker.start')}
          onConfirm={model.startBout}
          onClose={closeSheet}
        />
      ) : null;
    case 'bout':
      return <BoutSheet view={view} boutId={sheet.boutId} onClose={closeSheet} />;
    case 'conflict':
      return <BoutConflictSheet view={view} openedConflict={sheet.conflict} onClose={closeSheet} />;
    case 'competitor': {
      const competitor = view.competitors.find(({id}) => id === sheet.competitorId);
      return competitor ? (
        <CompetitorSheet view={view} competitor={competitor} onClose={closeSheet}>
          <BoutList view={view} bouts={listCompetitorBouts(bracket, competitor.id)} />
        </CompetitorSheet>
      ) : null;
    }
  }
}
