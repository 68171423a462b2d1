import { defer } from '@/lib/services/deferred';

export const deferredGestures = defer(() => import('@/components/ui/gestureParts'));
