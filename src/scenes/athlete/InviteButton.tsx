import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import type {RosterAthlete} from 'data/api/athletes';
import {t} from 'i18n';
import {LinkFormSheet} from 'scenes/links/LinkFormSheet';

export function InviteButton({athlete}: {athlete: RosterAthlete}): ReactElement {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <Button label={t('links.invite')} icon="account-plus" onPress={() => setIsInviting(true)} />
      {isInviting && <LinkFormSheet athletes={[athlete]} onClose={() => setIsInviting(false)} />}
    </>
  );
}
