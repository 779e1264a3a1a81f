import type {Link} from 'data/api/links';
import {t} from 'i18n';

export function formatOtherParty({otherParty}: Link): string {
  return otherParty.displayName || otherParty.email;
}

export function formatRelationship({relationship}: Link): string {
  return t(`links.relationships.${relationship}`);
}
