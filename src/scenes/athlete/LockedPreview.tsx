import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {History} from 'data/api/athletes';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {styles} from './styles';

const COUNTS = [
  {key: 'resultCount', icon: 'podium'},
  {key: 'medalCount', icon: 'medal'},
  {key: 'badgeCount', icon: 'trophy'},
] as const;

interface LockedPreviewProps {
  counts: NonNullable<History['lockedPreview']>;
  /** Only the owner's plan unlocks the History. */
  isOwner: boolean;
}

export function LockedPreview({counts, isOwner}: LockedPreviewProps): ReactElement {
  const navigation = useAppNavigation();
  const hasHiddenResults = counts.resultCount > 0;
  return (
    <Card isHighlighted style={styles.stack}>
      <Row gap="sm">
        <Icon name="lock" color="gold" />
        <Text role="heading" variant="title" style={styles.fill}>
          {t(hasHiddenResults ? 'history.locked.title' : 'history.locked.emptyTitle')}
        </Text>
      </Row>
      {hasHiddenResults && (
        <Row gap="sm" style={styles.lockedCounts}>
          {COUNTS.filter(({key}) => counts[key] > 0).map(({key, icon}) => (
            <Pill
              key={key}
              tone="strong"
              icon={icon}
              text={t(`history.locked.${key}`, {count: counts[key]})}
            />
          ))}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {t(isOwner ? 'history.locked.message' : 'history.locked.linkedMessage')}
      </Text>
      {isOwner && (
        <Button
          label={t('history.locked.unlock')}
          onPress={() => navigation.navigate('Paywall', {reason: 'history'})}
        />
      )}
    </Card>
  );
}
