import {useId, useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop} from 'react-native-svg';
import type {ProgressPoint} from '@domain';
import {Text} from 'components/Text';
import {formatCalendarDate, formatScore} from 'i18n/format';
import {colors} from 'theme';
import {getGridValues} from './chartScale';
import {PLOT_HEIGHT, styles} from './styles';

const TOP_INSET = 12;
const BOTTOM_INSET = 20;
const MAX_MONTH_LABEL_COUNT = 6;

interface ProgressChartProps {
  points: ProgressPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Hidden from screen readers, which get the same values from the details and the list. */
export function ProgressChart({points, selectedIndex, onSelect}: ProgressChartProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const gridValues = getGridValues(points.map(({averageScore}) => averageScore));
  const [lowest, , highest] = gridValues;
  const getX = (index: number): number => ((index + 0.5) / points.length) * width;
  const getY = (score: number): number =>
    TOP_INSET + ((highest - score) / (highest - lowest)) * (PLOT_HEIGHT - TOP_INSET - BOTTOM_INSET);
  const line = points.map((point, index) => `${getX(index)},${getY(point.averageScore)}`).join(' ');
  const area = `${getX(0)},${PLOT_HEIGHT} ${line} ${getX(points.length - 1)},${PLOT_HEIGHT}`;
  const labelInterval = Math.ceil(points.length / MAX_MONTH_LABEL_COUNT);

  return (
    <View aria-hidden>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.5} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {gridValues.map(value => (
            <Line
              key={value}
              x1={0}
              x2={width}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.divider}
            />
          ))}
          <Polygon points={area} fill={`url(#${gradientId})`} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {points.map(({tournament, averageScore}, index) => (
            <Circle
              key={tournament.id}
              cx={getX(index)}
              cy={getY(averageScore)}
              r={index === selectedIndex ? 6.5 : 4}
              fill={index === selectedIndex ? colors.gold : colors.text}
            />
          ))}
        </Svg>
        {gridValues.map(value => (
          <View
            key={value}
            style={[styles.axisLabel, {top: getY(value) - styles.axisLabel.height / 2}]}>
            <Text variant="caption" color="textSecondary" maxScale={1}>
              {formatScore(value)}
            </Text>
          </View>
        ))}
        <View style={styles.columns}>
          {points.map(({tournament}, index) => (
            <Pressable
              key={tournament.id}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              style={styles.fill}
            />
          ))}
        </View>
      </View>
      <View style={styles.months}>
        {points.map(({tournament}, index) => (
          <View key={tournament.id} style={styles.monthColumn}>
            {index % labelInterval === 0 && (
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxScale={1}
                style={styles.month}>
                {formatCalendarDate(tournament.date, 'MMM')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
