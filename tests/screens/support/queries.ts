import { screen } from '@testing-library/react-native';

export const COMPOSE_FIELD = 'Workout description or list of sets';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getAlert(name) {
  return screen.getByRole('alert', { name });
}

export function getDigits() {
  return screen.getByRole('timer');
}

/** Returns the strings of the text elements that match `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
