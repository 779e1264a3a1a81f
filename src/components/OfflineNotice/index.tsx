import type {ReactElement} from 'react';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {t} from 'i18n';

/** Says, while the server does not answer, that a screen shows cached data. */
export function OfflineNotice(): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Row>
      <Pill tone="strong" icon="cloud-off-outline" text={t('athletes.offline')} />
    </Row>
  ) : null;
}
