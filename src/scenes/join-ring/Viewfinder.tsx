import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useServices} from 'services';
import type {QrCameraProps} from 'services/invitations';
import {colors} from 'theme';
import {styles} from './styles';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

export function Viewfinder({
  hasForeignCode,
  ...cameraProps
}: QrCameraProps & {hasForeignCode: boolean}): ReactElement {
  const {Camera} = useServices().qrScanner;
  return (
    <View style={styles.viewfinder}>
      <Camera {...cameraProps} />
      <View aria-hidden style={styles.target}>
        <Svg viewBox="0 0 100 100" style={styles.corners}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        aria-live="polite"
        variant="captionStrong"
        color={hasForeignCode ? 'warning' : 'text'}
        align="center"
        maxScale={1}
        style={styles.scanHint}>
        {t(hasForeignCode ? 'joinRing.foreignQrCode' : 'joinRing.scanHint')}
      </Text>
    </View>
  );
}
