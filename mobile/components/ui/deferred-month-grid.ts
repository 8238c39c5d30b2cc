import { defer } from '@/lib/deferred';

export const monthGridCode = defer(() => import('@/components/ui/month-grid'));
