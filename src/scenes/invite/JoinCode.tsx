import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {createJoinLink} from '@domain';
import {SectionLabel} from 'components/Section';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors} from 'theme';
import {styles} from './styles';

/** Leaves room for the code's characters on a small phone. */
const QR_SHARE_OF_WINDOW_HEIGHT = 0.25;

interface JoinCodeProps {
  joinCode: string;
  ringLabel: string;
}

export function JoinCode({joinCode, ringLabel}: JoinCodeProps): ReactElement {
  const {height} = useWindowDimensions();
  const characters = [...joinCode];
  return (
    <View style={styles.joinCode}>
      <Text color="textSecondary" align="center" maxScale={1.15} style={styles.hint}>
        {t('invite.hint')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('invite.qrCode', {ring: ringLabel})}
        style={styles.qrFrame}>
        <QRCode
          value={createJoinLink(joinCode)}
          size={Math.round(height * QR_SHARE_OF_WINDOW_HEIGHT)}
          color={colors.textInverse}
          backgroundColor={colors.text}
        />
      </View>
      <SectionLabel>{t('invite.orEnterCode')}</SectionLabel>
      <View
        accessible
        role="img"
        aria-label={t('invite.code', {characters: characters.join(' ')})}
        style={styles.characters}>
        {characters.map((character, index) => (
          <View key={index} style={styles.character}>
            <Text variant="heading" maxScale={1}>
              {character}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
