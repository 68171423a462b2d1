import type { ReactNode } from 'react';

import ChannelCard from '@/components/channel/ChannelCard';
import Page from '@/components/layout/Page';
import LookupHero from '@/components/lookup/LookupHero';
import LookupIntro from '@/components/lookup/LookupIntro';
import LookupStatusView from '@/components/lookup/LookupStatusView';
import SourceLine from '@/components/lookup/SourceLine';
import { useChannel } from '@/hooks/channel/useChannel';
import { channelUrl } from '@/lib/utils/channelInput';

const EMPTY = {
    icon: 'person-circle-outline',
    title: 'Any channel’s figures',
    advice: 'Type its handle, with or without the @, or paste its link.',
} as const;

export default function ChannelScreen(): ReactNode {
    const channel = useChannel();
    const { field, lookup } = channel;
    const { record } = lookup;

    return (
        <Page title="Channel">
            <LookupHero
                label="Channel handle or link"
                placeholder="@handle"
                icon="person-outline"
                action="Look up"
                inputMode="url"
                field={field}
                busy={lookup.isLoading}
            />
            <LookupStatusView status={lookup} />
            <LookupIntro typed={channel} samples="handles" empty={EMPTY} />
            {record && (
                <>
                    <ChannelCard channel={record} />
                    <SourceLine record={record} url={channelUrl(record.channelId)} />
                </>
            )}
        </Page>
    );
}
