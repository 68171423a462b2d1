import { useToolkit } from '@/context/toolkit';
import { useTypedLookup, type TypedLookup } from '@/hooks/lookup/useTypedLookup';
import { channelKey, parseChannelInput } from '@/lib/utils/channelInput';
import { accept } from '@/lib/utils/parsed';
import type { ChannelLookup } from '@/types/channel.types';
import type { Parsed } from '@/types/input.types';

function parseChannelKey(text: string): Parsed<string> {
    const parsed = parseChannelInput(text);
    return parsed.ok ? accept(channelKey(parsed.value)) : parsed;
}

export function useChannel(): TypedLookup<ChannelLookup> {
    return useTypedLookup(useToolkit().sources.channel, parseChannelKey);
}
