import type { ReactElement } from 'react';

/** Wraps every screen but the Ledger. */
const LaterProviders = ({ children }: { children: ReactElement }): ReactElement => children;

export default LaterProviders;
