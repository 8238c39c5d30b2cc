import type { ReactElement } from 'react';
import { Image } from 'react-native';

const MARK = require('@/assets/images/splash.png');

const AppMark = ({ size }: { size: number }): ReactElement => (
  <Image aria-hidden source={MARK} style={{ width: size, height: size }} />
);

export default AppMark;
