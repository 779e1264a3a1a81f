import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {ScoringLimitSheet} from 'components/ScoringLimit';
import {useScoringLimit} from 'components/ScoringLimit/useScoringLimit';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {setRole} from 'data/redux/ringCommands';
import {selectUserId} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {styles} from './styles';

export function WatcherFooter({view: {ring, role}}: {view: RingView}): ReactElement {
  const dispatch = useAppDispatch();
  const {requestScoring, prompt} = useScoringLimit();
  const userId = useAppSelector(selectUserId);
  // A ring that was created offline has no code yet.
  if (role === 'watcher' && (ring.joinCode !== null || ring.createdBy === userId)) {
    const startScoring = (): void =>
      requestScoring({onScore: () => dispatch(setRole(ring.id, 'scorer'))});
    return (
      <>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('ringLive.scoreRing')}
          onPress={startScoring}
        />
        {prompt && <ScoringLimitSheet {...prompt} />}
      </>
    );
  }
  return (
    <Row gap="sm" style={styles.watchingNote}>
      <Icon name="eye-outline" color="textSecondary" size={20} />
      <Text variant="caption" color="textSecondary" maxScale={1.2} style={styles.watchingText}>
        {t('ringLive.watching')}
      </Text>
    </Row>
  );
}
