import type {ReactElement} from 'react';
import type {Ring} from '@domain';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {RingLoader} from 'components/RingLoader';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {JoinCode} from './JoinCode';
import {styles} from './styles';
import {useInviteViewModel, type MissingCodeReason} from './useInviteViewModel';

const MISSING_CODE_STATES = {
  sending: {illustration: 'guard', title: 'invite.sendingTitle', message: 'invite.pendingMessage'},
  offline: {
    illustration: 'noSignal',
    title: 'invite.offlineTitle',
    message: 'invite.pendingMessage',
  },
  unknown: {illustration: 'bow', title: 'invite.unknownTitle', message: 'invite.unknownMessage'},
  closed: {illustration: 'podium', title: 'invite.closedTitle', message: 'invite.closedMessage'},
} as const;

function MissingCode({reason}: {reason: MissingCodeReason}): ReactElement {
  const {illustration, title, message} = MISSING_CODE_STATES[reason];
  return <EmptyState illustration={illustration} title={t(title)} message={t(message)} />;
}

function Invite({ring}: {ring: Ring}): ReactElement {
  const {invitation, copyCode, shareCode, goToRing} = useInviteViewModel(ring);
  return (
    <Screen
      header={
        <Header title={t('invite.title', {ring: ring.label})} subtitle={formatRingSubtitle(ring)} />
      }
      contentStyle={styles.content}
      footer={<Button label={t('invite.goToRing')} onPress={goToRing} />}>
      {'joinCode' in invitation ? (
        <>
          <JoinCode joinCode={invitation.joinCode} ringLabel={ring.label} />
          <Row align="stretch">
            <Button
              isFlexible
              variant="secondary"
              icon="content-copy"
              label={t('invite.copy')}
              onPress={() => copyCode(invitation.joinCode)}
            />
            <Button
              isFlexible
              variant="secondary"
              icon="share-variant"
              label={t('invite.share')}
              onPress={() => shareCode(invitation.joinCode)}
            />
          </Row>
        </>
      ) : (
        <MissingCode reason={invitation.missingCodeReason} />
      )}
    </Screen>
  );
}

export function InviteScreen({route}: ScreenProps<'Invite'>): ReactElement {
  return <RingLoader ringId={route.params.ringId}>{({ring}) => <Invite ring={ring} />}</RingLoader>;
}
