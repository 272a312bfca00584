import { screen } from '@testing-library/react-native';

export function getOffer(key: string) {
  return screen.getByTestId(`offer-${key}`);
}

export function listOfferKeys() {
  return screen.queryAllByTestId(/^offer-/).map(({ props }) => props.testID.replace('offer-', ''));
}
