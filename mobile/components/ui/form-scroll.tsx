import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  type HostInstance,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves a field's hint or error in sight too.
const ROOM_BELOW = 32;

interface FormScrollProps {
  children: ReactNode;
  contentContainerClassName: string;
}

/** Scrolls a form, and keeps the focused field in view when the keyboard takes part of its height. */
export const FormScroll = (props: FormScrollProps): ReactElement => {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const field = useRef<HostInstance>(undefined);
  const offset = useRef(0);

  const reveal = (viewHeight: number): void =>
    field.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + ROOM_BELOW - viewHeight);

      if (y > offset.current) scroll.current?.scrollTo({ y });
    });

  // Android and browsers do this by themselves.
  const followFocus: ScrollViewProps = {
    onFocus: (event) => {
      event.stopPropagation();
      field.current = event.target as HostInstance;
    },
    onBlur: () => (field.current = undefined),
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => reveal(nativeEvent.layout.height),
    innerViewRef: content,
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      // Lets a browser's keyboard scroll a page of plain text.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...(Platform.OS === 'ios' && followFocus)}
      {...props}
    />
  );
};
