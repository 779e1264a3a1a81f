import type {NotificationCenter, NotificationSubject} from 'services/notifications';
import './mockNotifications.css';

const DISPLAY_DURATION_MS = 12_000;

async function hasPermission(): Promise<boolean> {
  return (await navigator.permissions.query({name: 'notifications'})).state === 'granted';
}

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), {textContent: text});
}

/** Draws tappable banners above the preview. The browser's permission stands in for the system's. */
export function createMockNotificationCenter(): NotificationCenter {
  const container = Object.assign(document.createElement('div'), {id: 'notifications'});
  document.body.append(container);
  let pressListener: ((subject: NotificationSubject) => void) | undefined;

  return {
    hasPermission,
    requestPermission: () => Notification.requestPermission().then(hasPermission),
    openSettings: async () => alert('Allow notifications in the browser’s settings for this site.'),
    async display({title, body, subject}) {
      const banner = document.createElement('button');
      banner.ariaLabel = `Notification: ${title}`;
      banner.append(createTextElement('strong', title), createTextElement('span', body));
      banner.onclick = () => {
        banner.remove();
        pressListener?.(subject);
      };
      container.prepend(banner);
      setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
    },
    clear: async () => container.replaceChildren(),
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
