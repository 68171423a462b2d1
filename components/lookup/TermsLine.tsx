import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import LabelButton from '@/components/ui/LabelButton';
import Dialog from '@/components/ui/Dialog';
import TextLink from '@/components/ui/TextLink';
import Typography from '@/components/ui/Typography';
import { GOOGLE_PRIVACY_URL, PRIVACY_NOTICE, YOUTUBE_TERMS_URL } from '@/data/notices';
import { openExternal } from '@/lib/services/device/externalLinks';

export default function TermsLine(): ReactNode {
    const [isReading, setIsReading] = useState(false);
    return (
        <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            <Typography variant="caption" tone="muted">
                You accept
            </Typography>
            <TextLink label="YouTube’s terms" onPress={() => openExternal(YOUTUBE_TERMS_URL)} />
            <Typography variant="caption" tone="muted">
                and our
            </Typography>
            <TextLink label="privacy notice" onPress={() => setIsReading(true)} />
            {isReading && (
                <Dialog
                    title="Privacy notice"
                    paragraphs={PRIVACY_NOTICE}
                    dismissLabel="Close"
                    onDismiss={() => setIsReading(false)}
                >
                    <LabelButton
                        label="Google’s privacy policy"
                        icon="open-outline"
                        onPress={() => openExternal(GOOGLE_PRIVACY_URL)}
                        className="grow"
                    />
                </Dialog>
            )}
        </View>
    );
}
