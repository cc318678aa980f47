import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {goTo} from '../../src/utils/navigation';

/** The first control of this name, once it can be pressed. */
export const ready = (name, role = 'button') =>
  waitFor(() => screen.getAllByRole(role, {name, disabled: false})[0]);

export async function tap(name, role) {
  fireEvent.press(await ready(name, role));
}

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export const visit = (route, params) => act(async () => goTo(route, params));
