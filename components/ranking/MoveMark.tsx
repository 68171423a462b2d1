import type { ReactNode } from 'react';
import { View } from 'react-native';

import Glyph from '@/components/ui/Glyph';
import Typography from '@/components/ui/Typography';
import type { Move } from '@/lib/utils/movement';

export default function MoveMark({ move }: { move: Move }): ReactNode {
    if (move === 'new') {
        return (
            <Typography testID="move-mark" variant="badge" tone="link">
                New
            </Typography>
        );
    }
    const tone = move > 0 ? 'success' : move < 0 ? 'danger' : 'muted';
    const spoken = move ? `${move > 0 ? 'Up' : 'Down'} ${Math.abs(move)}` : 'Same rank';
    return (
        <View testID="move-mark" role="img" aria-label={spoken} className="flex-row items-center">
            {move !== 0 && <Glyph name={move > 0 ? 'arrow-up-outline' : 'arrow-down-outline'} tone={tone} size={12} />}
            <Typography variant="badge" tone={tone}>
                {move ? Math.abs(move) : '='}
            </Typography>
        </View>
    );
}
