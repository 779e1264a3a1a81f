import type {ReactElement} from 'react';
import {ListGroup, ListRow} from 'components/List';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';
import type {ScoringLimitPrompt} from './useScoringLimit';

export function ScoringLimitSheet({
  scoredRingName,
  onSwitch,
  onWatch,
  onUpgrade,
  onClose,
}: ScoringLimitPrompt): ReactElement {
  const values = {ring: scoredRingName};
  return (
    <Sheet
      title={t(onWatch ? 'scoringLimit.title' : 'scoringLimit.titleWithoutWatch')}
      subtitle={t('scoringLimit.message', values)}
      onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          title={t('scoringLimit.switch')}
          label={t('scoringLimit.switch')}
          subtitle={t('scoringLimit.switchHint', values)}
          onPress={onSwitch}
        />
        {onWatch && (
          <ListRow
            icon="eye-outline"
            title={t('scoringLimit.watch')}
            label={t('scoringLimit.watch')}
            subtitle={t('scoringLimit.watchHint', values)}
            onPress={onWatch}
          />
        )}
        <ListRow
          icon="star"
          titleColor="gold"
          title={t('scoringLimit.upgrade')}
          label={t('scoringLimit.upgrade')}
          subtitle={t('scoringLimit.upgradeHint')}
          onPress={onUpgrade}
        />
      </ListGroup>
    </Sheet>
  );
}
