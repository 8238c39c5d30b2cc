// What only a phone does with the UI kit: its keyboard, its back button and iOS's modals.
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import '@/i18n/i18n';

import { Dialog } from '@/components/ui/dialog';
import { Overlay } from '@/components/ui/overlay';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TextField } from '@/components/ui/text-field';

const dialog = (title: string, children?: ReactNode, onClose = () => undefined) => (
  <Dialog key={title} title={title} onClose={onClose}>
    {children}
  </Dialog>
);
const titles = () => screen.queryAllByRole('heading').map((heading) => heading.props.children);
const presentFirst = () => fireEvent(screen.UNSAFE_getAllByType(Modal)[0]!, 'show');

jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));

afterEach(() => jest.restoreAllMocks());

test('an overlay waits while a sibling is presented, and one inside it does not', () => {
  render(<View>{[dialog('first')]}</View>);
  presentFirst();

  screen.rerender(<View>{[dialog('first', dialog('inner')), dialog('late')]}</View>);
  expect(titles()).toEqual(['first', 'inner']);

  screen.rerender(<View>{[dialog('late')]}</View>);
  expect(titles()).toEqual(['late']);
});

test('an overlay that was never presented holds up no other', () => {
  render(<View>{[dialog('covered')]}</View>);
  screen.rerender(<View>{[dialog('covered'), dialog('front')]}</View>);

  expect(titles()).toContain('front');
});

test('a tap beside a dialog puts the keyboard away before it closes anything', () => {
  const onClose = jest.fn();
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockImplementation();
  jest.spyOn(Keyboard, 'isVisible').mockImplementation(() => dismiss.mock.calls.length === 0);
  render(dialog('count', null, onClose));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect([dismiss.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 0]);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the back button in a full overlay does what its screen's own button does", () => {
  const [onClose, onLeave] = [jest.fn(), jest.fn()];
  render(
    <NavigationContainer>
      <Overlay place="full" onClose={onClose}>
        <Screen title="New store" leave="back" onLeave={onLeave}>
          {null}
        </Screen>
      </Overlay>
    </NavigationContainer>
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onLeave).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('a number pad gets a key that puts it away', () => {
  render(<TextField label="Cash" isFigure />);

  expect(screen.getByLabelText('Cash')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

test.each([
  ['under the keyboard is scrolled to', { top: 400, height: 48 }, 0, [[{ y: 280 }]]],
  ['taller than the room shows its top', { top: 400, height: 300 }, 0, [[{ y: 400 }]]],
  ['still in view moves nothing', { top: 400, height: 48 }, 300, []],
])('a focused field %s', (_name, { top, height }, y, scrolls) => {
  render(
    <ScrollBody>
      <TextField label="Note" />
    </ScrollBody>
  );
  const view = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.mocked(view.instance.scrollTo).mockClear();
  const target = { measureLayout: (_: unknown, done: Function) => done(0, top, 300, height) };

  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y } } });
  fireEvent(screen.getByLabelText('Note'), 'focus', { target, stopPropagation: jest.fn() });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
