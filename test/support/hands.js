import {
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { PATIENCE_MS } from './stored.js';

configure({ asyncUtilTimeout: PATIENCE_MS });

// The last match is the one on top, in a sheet or on the newest screen.
const find = async (role, name, state) =>
  (await screen.findAllByRole(role, { name, ...state })).at(-1);

const press = role => async name => {
  fireEvent.press(await find(role, name, { disabled: false }));
};

export const tap = press('button');
export const tapTab = press('tab');
export const choose = press('radio');

export const hold = async name => {
  fireEvent(await find('button', name), 'longPress');
};

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pick = async (label, option) => {
  await tap(new RegExp(`^${label}: `));
  await tap(option);
};

export const expectText = text => screen.findAllByText(text);

export const expectNoText = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const expectButton = (name, state) => find('button', name, state);

export const expectValue = (label, value) =>
  waitFor(() => expect(screen.getByLabelText(label).props.value).toBe(value));

/** The texts that match, from the top of the screen down. */
export const expectInOrder = (pattern, texts) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(pattern)
        .map(text => [text.props.children].flat().join('')),
    ).toEqual(texts),
  );

/** Looks at every turn of the event loop, so that a flash of `wrong` is caught. */
export const expectTextWithoutFlash = async (text, wrong) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (!screen.queryByText(text) && Date.now() < deadline) {
    expect(screen.queryAllByText(wrong).length).toBe(0);
    await new Promise(setImmediate);
  }
  screen.getByText(text);
};
