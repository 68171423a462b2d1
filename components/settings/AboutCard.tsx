import type { ReactNode } from 'react';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import SectionHeading from '@/components/ui/SectionHeading';
import TextLink from '@/components/ui/TextLink';
import Typography from '@/components/ui/Typography';
import { GOOGLE_PRIVACY_URL, INDEPENDENCE_NOTICE, PRIVACY_NOTICE, YOUTUBE_TERMS_URL } from '@/data/notices';
import { openExternal } from '@/lib/services/device/externalLinks';

export default function AboutCard(): ReactNode {
    return (
        <Card className="gap-2 px-4 pb-1 pt-4">
            <SectionHeading className="">About</SectionHeading>
            <Typography tone="muted">{`${INDEPENDENCE_NOTICE} By using it you accept YouTube’s terms.`}</Typography>
            <SectionHeading>Privacy notice</SectionHeading>
            {PRIVACY_NOTICE.map((paragraph) => (
                <Typography key={paragraph} tone="muted">
                    {paragraph}
                </Typography>
            ))}
            <View className="flex-row flex-wrap gap-x-5">
                <TextLink label="YouTube’s terms" icon="open-outline" onPress={() => openExternal(YOUTUBE_TERMS_URL)} />
                <TextLink
                    label="Google’s privacy policy"
                    icon="open-outline"
                    onPress={() => openExternal(GOOGLE_PRIVACY_URL)}
                />
            </View>
        </Card>
    );
}
