import {fireEvent, render, screen} from '@testing-library/react-native';
import {LARGE_TEXT_SCALE, TextScaleContext} from 'theme';
import {FittedText} from '.';

function renderLargeText(text, width) {
  render(
    <TextScaleContext value={LARGE_TEXT_SCALE}>
      <FittedText text={text} variant="bodyStrong" />
    </TextScaleContext>,
  );
  fireEvent(screen.getByText(text), 'layout', {nativeEvent: {layout: {width}}});
  return screen.getByText(text);
}

test('a name of short words keeps the large text size', () => {
  expect(renderLargeText('Ana Sofia de la Cruz-Ortiz', 160)).toHaveStyle({fontSize: 21});
});

test('a name with a word wider than the line shrinks', () => {
  expect(renderLargeText('Ana Featherstonehaugh', 160)).toHaveStyle({fontSize: 15});
});

test('the system text size cannot enlarge a shrunk name', () => {
  expect(renderLargeText('Ana Featherstonehaugh', 160)).toHaveProp('maxFontSizeMultiplier', 1);
});

test('a word that cannot fit stops at the minimum font size', () => {
  expect(renderLargeText('a'.repeat(80), 160)).toHaveStyle({fontSize: 11});
});
