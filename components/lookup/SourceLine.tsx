import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextLink from '@/components/ui/TextLink';
import Typography from '@/components/ui/Typography';
import { useToday } from '@/hooks/ui/useToday';
import { openExternal } from '@/lib/services/device/externalLinks';
import { showMoment } from '@/lib/utils/dates';
import type { FetchedRecord } from '@/types/record.types';

interface SourceLineProps {
    record: FetchedRecord;
    /** The content on YouTube. */
    url: string;
    children?: ReactNode;
}

/** Says where a record is from and how old it is. A sample is not from YouTube, so it gets no link. */
export default function SourceLine({ record, url, children }: SourceLineProps): ReactNode {
    const today = useToday();
    return (
        <View className="flex-row items-center">
            <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2">
                {!record.sample && (
                    <TextLink label="Data from YouTube" icon="open-outline" onPress={() => openExternal(url)} />
                )}
                <Typography variant="caption" tone="muted" className="py-2">
                    {`${record.sample ? 'Made up, ' : ''}as of ${showMoment(record.fetchedAt, today)}`}
                </Typography>
            </View>
            {children}
        </View>
    );
}
