import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {sizes} from 'theme';
import {styles} from './styles';
import type {UnsentItem} from './useUnsentViewModel';

interface UnsentCardProps {
  item: UnsentItem;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentCard({item, onRetry, onDiscard}: UnsentCardProps): ReactElement {
  const {isRefused} = item;
  const reasonColor = isRefused ? 'accentText' : 'textSecondary';
  return (
    <Card style={[styles.card, isRefused && styles.refusedCard]}>
      <Row align="flex-start">
        <View style={styles.fill}>
          <Text variant="caption" color="textSecondary">
            {item.ringName}
          </Text>
          <Text variant="bodyStrong">{item.title}</Text>
          {item.values ? <Text>{item.values}</Text> : null}
        </View>
        {!isRefused && (
          <IconButton
            icon="delete-outline"
            color="textSecondary"
            label={t('unsent.discardChange', {change: item.title})}
            onPress={onDiscard}
          />
        )}
      </Row>
      <Row gap="sm">
        <Icon
          name={isRefused ? 'alert-circle-outline' : 'clock-outline'}
          color={reasonColor}
          size={sizes.smallIcon}
        />
        <Text variant="captionStrong" color={reasonColor} style={styles.fill}>
          {isRefused ? t('unsent.refused', {reason: item.reason}) : item.reason}
        </Text>
      </Row>
      {isRefused && (
        <Row gap="sm" align="stretch">
          <Button isFlexible variant="secondary" label={t('common.discard')} onPress={onDiscard} />
          <Button isFlexible label={t('common.retry')} onPress={onRetry} />
        </Row>
      )}
      {isRefused && item.openRing && (
        <Button variant="text" label={t('podium.open.goToRing')} onPress={item.openRing} />
      )}
    </Card>
  );
}
