import { onSignInNeeded } from '@/hooks/signed-in-account';

import { navigationRef } from '@/navigation/root-navigator';

// Sign-in opens over the present screen, so a form that is being filled in is kept.
onSignInNeeded(() => navigationRef.isReady() && navigationRef.navigate('SignIn'));
