import type { ReactElement } from 'react';
import { View, type CellRendererProps, type ViewProps } from 'react-native';

/**
 * A list cell that keeps its last real size. On the web a covered screen measures zero, which
 * would make the list lose its place behind the editor.
 */
const MeasuredCell = <Item,>({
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

export default MeasuredCell;
