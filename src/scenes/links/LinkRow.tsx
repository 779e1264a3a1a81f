import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/List';
import {useRemoveLinkMutation, type Link} from 'data/api/links';
import {t, type TranslationKey} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {joinDetails} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {formatOtherParty, formatRelationship} from './formatLink';
import {styles} from './styles';

function getRemovalMessageKey({status, isOwner}: Link): TranslationKey {
  if (status !== 'accepted') {
    return 'links.removeSent';
  }
  return isOwner ? 'links.removeShared' : 'links.removeFollowed';
}

interface LinkRowProps {
  link: Link;
  /** The row then neither names a shared athlete nor opens a followed one. */
  isOnAthleteScreen?: boolean;
}

/** An accepted link, or one that the user sent. */
export function LinkRow({link, isOnAthleteScreen}: LinkRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeLink, {isLoading, isSuccess, error}] = useRemoveLinkMutation();
  const person = formatOtherParty(link);
  const athlete = link.athleteName ?? '';
  const isFollowed = link.status === 'accepted' && !link.isOwner;
  const title = isFollowed ? athlete : person;
  const subtitle = joinDetails(
    link.status !== 'accepted' && t(`links.${link.status}`),
    formatRelationship(link),
    isFollowed ? t('links.sharedBy', {name: person}) : !isOnAthleteScreen && athlete,
  );
  const {athleteId} = link;
  const openAthlete =
    isFollowed && athleteId && !isOnAthleteScreen
      ? () => navigation.navigate('Athlete', {athleteId})
      : undefined;
  return (
    <>
      {/* Siblings, because a screen reader cannot reach a button inside another. */}
      <View style={styles.row}>
        <View style={styles.fill}>
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={
              link.status === 'accepted' ? <Avatar name={title} borderColor="success" /> : undefined
            }
            trailing={null}
            onPress={openAthlete}
            style={styles.rowContent}
          />
        </View>
        <IconButton
          icon="link-variant-off"
          color="textSecondary"
          label={t('links.removeLabel', {name: title})}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && !isSuccess && (
        <ConfirmSheet
          title={t('links.removeTitle')}
          message={t(getRemovalMessageKey(link), {person, athlete})}
          confirmLabel={t('links.remove')}
          isLoading={isLoading}
          onConfirm={() => void removeLink(link.id)}
          onClose={() => setIsConfirming(false)}
          errorMessage={describeRequestError(error)}
        />
      )}
    </>
  );
}
