import type {ReactElement, ReactNode} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatTime} from 'i18n/format';
import {useServices} from 'services';
import {styles} from './styles';

interface ConflictCardProps {
  authorName: string;
  createdAt: string;
  /** Omitted for a watcher. */
  action?: {label: string; onPress: () => void};
  children: ReactNode;
}

/** One author's version of a disputed result. */
export function ConflictCard({
  authorName,
  createdAt,
  action,
  children,
}: ConflictCardProps): ReactElement {
  const {uses24HourClock} = useServices();
  return (
    <Card style={styles.conflictCard}>
      <Row>
        <Text variant="captionStrong" style={styles.conflictAuthor}>
          {authorName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTime(createdAt, uses24HourClock())}
        </Text>
      </Row>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
