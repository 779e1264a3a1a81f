import {t} from 'i18n';
import type {LocalNotification, PushMessage} from 'services/notifications';
import {formatEventType, formatOrdinal, joinDetails} from './format';

export function formatNotification(message: PushMessage): LocalNotification {
  const {id, kind} = message;
  switch (kind) {
    case 'ring_closed':
      return {
        id,
        title: t('notifications.ringClosed', {ring: message.ring.label}),
        body: joinDetails(formatEventType(message.ring.eventType), t('notifications.seePodium')),
        subject: {kind, subjectId: message.ring.id},
      };
    case 'athlete_placed':
      return {
        id,
        title: t('notifications.athletePlaced', {
          name: message.athlete.name,
          ordinal: formatOrdinal(message.place),
        }),
        body: joinDetails(formatEventType(message.ring.eventType), message.ring.tournament.name),
        subject: {kind, subjectId: message.athlete.id},
      };
    case 'link_requested':
      return {
        id,
        title: t('notifications.linkRequested'),
        body: t(`notifications.links.${message.link.kind}`, {
          name: message.link.requesterName || t('notifications.unnamedSender'),
        }),
        subject: {kind, subjectId: message.link.id},
      };
  }
}
