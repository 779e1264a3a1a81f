import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AthleteRow} from 'components/AthleteRow';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {FittedText} from 'components/FittedText';
import {ListGroup} from 'components/List';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import type {RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {useAcceptLinkMutation, useDeclineLinkMutation, type Link} from 'data/api/links';
import {useAddAthlete} from 'data/hooks/useAddAthlete';
import {describeError, t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {formatOtherParty, formatRelationship} from './formatLink';
import {styles} from './styles';

interface IncomingLinkCardProps {
  link: Link;
  /** The athletes whom the user can share. */
  athletes: RosterAthlete[];
}

export function IncomingLinkCard({link, athletes}: IncomingLinkCardProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const addAthlete = useAddAthlete();
  const [isPicking, setIsPicking] = useState(false);
  const [isDeclining, setIsDeclining] = useState(false);
  const [acceptLink, acceptance] = useAcceptLinkMutation();
  const [declineLink, decline] = useDeclineLinkMutation();
  const isRequest = link.kind === 'request';
  const person = formatOtherParty(link);

  const showError = (error: unknown): void =>
    showToast({message: describeError(getErrorCode(error))});
  const showAcceptance = ({athleteId, athleteName}: Link): void =>
    showToast({
      message: t('links.accepted', {name: athleteName ?? ''}),
      action: athleteId
        ? {
            label: t('links.viewAthlete'),
            onPress: () => navigation.navigate('Athlete', {athleteId}),
          }
        : undefined,
    });
  const submitAcceptance = (athleteId?: string): void => {
    setIsPicking(false);
    acceptLink({id: link.id, athleteId}).unwrap().then(showAcceptance, showError);
  };

  return (
    <Card isHighlighted style={styles.card}>
      <Row>
        <Avatar name={person} />
        <View style={styles.fill}>
          <FittedText variant="bodyStrong" text={person} />
          {/* Anyone can choose any display name, so the verified address is always shown. */}
          {person !== link.otherParty.email && (
            <FittedText variant="caption" color="textSecondary" text={link.otherParty.email} />
          )}
        </View>
      </Row>
      <Text>
        {t(isRequest ? 'links.requestText' : 'links.invitationText', {
          relationship: formatRelationship(link).toLowerCase(),
        })}
      </Text>
      <Row gap="sm" align="stretch">
        <Button
          label={t('links.decline')}
          variant="secondary"
          isFlexible
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label={t('links.accept')}
          isFlexible
          isLoading={acceptance.isLoading}
          onPress={() => (isRequest ? setIsPicking(true) : submitAcceptance())}
        />
      </Row>
      {isDeclining && !decline.isSuccess && (
        <ConfirmSheet
          title={t('links.declineTitle')}
          message={t('links.declineMessage', {name: person})}
          confirmLabel={t('links.decline')}
          isLoading={decline.isLoading}
          errorMessage={describeRequestError(decline.error)}
          onConfirm={() => void declineLink(link.id)}
          onClose={() => setIsDeclining(false)}
        />
      )}
      {isPicking && (
        <Sheet
          title={t('links.pickAthlete', {name: person})}
          subtitle={t(athletes.length > 0 ? 'links.form.inviteHint' : 'links.noAthletes')}
          onClose={() => setIsPicking(false)}>
          {athletes.length > 0 ? (
            <ListGroup>
              {athletes.map(athlete => (
                <AthleteRow
                  key={athlete.id}
                  athlete={athlete}
                  onPress={() => submitAcceptance(athlete.id)}
                />
              ))}
            </ListGroup>
          ) : (
            <Button label={t('athletes.add')} onPress={() => addAthlete()} />
          )}
        </Sheet>
      )}
    </Card>
  );
}
