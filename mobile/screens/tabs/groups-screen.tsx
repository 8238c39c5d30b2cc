import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

const GroupsScreen = (): ReactElement => <Screen title="Groups">{null}</Screen>;

export default GroupsScreen;
