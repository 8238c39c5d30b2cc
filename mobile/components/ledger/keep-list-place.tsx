import type { ReactElement } from 'react';
import {
  ScrollView,
  View,
  type CellRendererProps,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

const Cell = <Item,>({
  children,
  style,
  onLayout,
  onFocusCapture,
}: CellRendererProps<Item>): ReactElement => (
  <View
    {...({ onFocusCapture } as ViewProps)}
    style={style}
    onLayout={(event) => {
      if (event.nativeEvent.layout.height > 0) onLayout?.(event);
    }}>
    {children}
  </View>
);

const renderScroller = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <ScrollView
    {...props}
    onScroll={(event) => {
      if (event.nativeEvent.layoutMeasurement.height > 0) props.onScroll?.(event);
    }}
  />
);

/**
 * Props for a long `FlatList`. On the web a covered screen reports zero for every size and offset,
 * and a list that believed it would come back blank or somewhere else.
 */
export const KEEP_LIST_PLACE = {
  CellRendererComponent: Cell,
  renderScrollComponent: renderScroller,
};
