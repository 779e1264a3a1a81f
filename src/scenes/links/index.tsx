import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {ListGroup} from 'components/List';
import {OfflineNotice} from 'components/OfflineNotice';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Skeleton} from 'components/Skeleton';
import {t} from 'i18n';
import {IncomingLinkCard} from './IncomingLinkCard';
import {LinkFormSheet} from './LinkFormSheet';
import {LinkRow} from './LinkRow';
import {useLinksViewModel, type LinksViewModel} from './useLinksViewModel';

function LinkSections({viewModel}: {viewModel: LinksViewModel}): ReactElement {
  const {sections, errorCode, shareableAthletes} = viewModel;
  if (!sections) {
    return errorCode ? (
      <ErrorState code={errorCode} onRetry={viewModel.reloadLinks} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      <OfflineNotice />
      {sections.length === 0 && (
        <EmptyState
          illustration="bow"
          title={t('links.emptyTitle')}
          message={t('links.emptyMessage')}
        />
      )}
      {sections.map(({name, links}) => (
        <Section key={name} title={t(`links.sections.${name}`)}>
          {name === 'incoming' ? (
            links.map(link => (
              <IncomingLinkCard key={link.id} link={link} athletes={shareableAthletes} />
            ))
          ) : (
            <ListGroup>
              {links.map(link => (
                <LinkRow key={link.id} link={link} />
              ))}
            </ListGroup>
          )}
        </Section>
      ))}
    </>
  );
}

export function LinksScreen(): ReactElement {
  const viewModel = useLinksViewModel();
  const {shareableAthletes, openFormKind, setOpenFormKind} = viewModel;
  const canInvite = shareableAthletes.length > 0;
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        label={t('links.ask')}
        variant={canInvite ? 'secondary' : 'primary'}
        isFlexible
        onPress={() => setOpenFormKind('request')}
      />
      {canInvite && (
        <Button
          label={t('links.invite')}
          isFlexible
          onPress={() => setOpenFormKind('invitation')}
        />
      )}
    </Row>
  );
  return (
    <Screen header={<Header title={t('links.title')} />} footer={footer}>
      <LinkSections viewModel={viewModel} />
      {openFormKind && (
        <LinkFormSheet
          athletes={openFormKind === 'invitation' ? shareableAthletes : []}
          onClose={() => setOpenFormKind(undefined)}
        />
      )}
    </Screen>
  );
}
