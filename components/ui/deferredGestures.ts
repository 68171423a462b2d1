import { defer } from '@/lib/services/device/deferred';

export const deferredGestures = defer(() => import('@/components/ui/gestureParts'));
