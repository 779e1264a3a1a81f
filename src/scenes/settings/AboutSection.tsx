import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {Section} from 'components/Section';
import {t} from 'i18n';
import {useLegalLinks} from './useLegalLinks';

const PAGE_ICONS = {terms: 'file-document-outline', privacy: 'shield-lock-outline'} as const;

export function AboutSection(): ReactElement | null {
  const links = useLegalLinks();
  return links.length === 0 ? null : (
    <Section title={t('settings.about')}>
      <ListGroup>
        {links.map(({page, onPress}) => (
          <ListRow
            key={page}
            icon={PAGE_ICONS[page]}
            title={t(`settings.legal.titles.${page}`)}
            trailing={<Icon name="open-in-new" color="textSecondary" size={20} />}
            onPress={onPress}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
