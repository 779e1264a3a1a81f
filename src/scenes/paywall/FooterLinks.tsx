import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {useLegalLinks} from 'scenes/settings/useLegalLinks';
import {colors} from 'theme';
import {styles} from './styles';
import type {PaywallViewModel} from './usePaywallViewModel';

function RestoreButton({viewModel}: {viewModel: PaywallViewModel}): ReactElement {
  const isRestoring = viewModel.runningOperation === 'restore';
  return (
    <Touchable
      label={t('paywall.restore')}
      aria-busy={isRestoring}
      onPress={viewModel.restorePurchases}
      style={styles.footerLink}>
      {isRestoring && <ActivityIndicator size={16} color={colors.accentText} />}
      <Text variant="captionStrong" color="accentText" maxScale={1.1}>
        {t('paywall.restore')}
      </Text>
    </Touchable>
  );
}

/** One row, so that the footer leaves room for the plans on a small phone. */
export function FooterLinks({viewModel}: {viewModel: PaywallViewModel}): ReactElement | null {
  const legalLinks = useLegalLinks();
  const canRestore = viewModel.stage === 'loading' || viewModel.stage === 'ready';
  if (!canRestore && legalLinks.length === 0) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.footerLinks}>
      {canRestore && <RestoreButton viewModel={viewModel} />}
      {legalLinks.map(({page, onPress}) => (
        <Touchable
          key={page}
          role="link"
          label={t(`settings.legal.titles.${page}`)}
          onPress={onPress}
          style={styles.footerLink}>
          <Text variant="captionStrong" color="textSecondary" maxScale={1.1}>
            {t(`settings.legal.shortTitles.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
