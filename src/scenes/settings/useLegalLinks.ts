import {useToast} from 'components/Toast';
import {t} from 'i18n';
import {useServices} from 'services';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface LegalLink {
  page: (typeof LEGAL_PAGES)[number];
  onPress: () => void;
}

/** Returns a link for each page whose URL is set in this build. */
export function useLegalLinks(): LegalLink[] {
  const {legalUrls, openUrl} = useServices();
  const showToast = useToast();

  function openPage(url: string): void {
    openUrl(url).catch(() => showToast({message: t('settings.legal.openFailed', {url})}));
  }

  return LEGAL_PAGES.flatMap(page => {
    const url = legalUrls[page];
    return url ? [{page, onPress: () => openPage(url)}] : [];
  });
}
