import { fireEvent, render, screen } from '@testing-library/react-native';

import { FittedText } from './FittedText';

it.each([
  ['keeps its size when the longest word fits', 'Rusted Gear', 120, 16],
  ['shrinks until the longest word fits', 'Zahnradgetriebe', 120, 13],
  ['stops shrinking at the minimum size', 'Zahnradgetriebe', 40, 11],
  ['keeps its size in a script that breaks anywhere', '高度な機械コンポーネント', 40, 16],
])('%s', (_, text, width, expectedFontSize) => {
  render(
    <FittedText variant="row" maxFontSizeMultiplier={1}>
      {text}
    </FittedText>,
  );

  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});
