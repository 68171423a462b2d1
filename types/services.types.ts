import type { ComponentType } from 'react';

import type { Health } from '@/types/api.types';
import type { ChannelLookup } from '@/types/channel.types';
import type { HashtagReply, HashtagRequest, KeywordResult } from '@/types/keywords.types';
import type { FailureKind, LookupSubject } from '@/types/lookup.types';
import type { ScreenName } from '@/types/navigation.types';
import type { RisingReport } from '@/types/rising.types';
import type { Chart } from '@/types/trends.types';
import type { VideoLookup } from '@/types/video.types';

/** The backend. Every call rejects with a `LookupFailure`. */
export interface ResearchApi {
    video(videoId: string): Promise<VideoLookup>;
    channel(handleOrId: string): Promise<ChannelLookup>;
    trends(region: string, category?: string): Promise<Chart>;
    rising(region: string, category?: string): Promise<RisingReport>;
    suggest(term: string): Promise<KeywordResult>;
    hashtags(request: HashtagRequest): Promise<HashtagReply>;
    health(): Promise<Health>;
}

export type RewardStatus = 'idle' | 'loading' | 'showing' | 'earned' | 'dismissed' | 'failed';

export interface AdService {
    Banner: ComponentType;
    /** Mounted once over the app, for a service that draws its own full-screen ads. */
    Overlay?: ComponentType;
    /** False if there was no ad to show. */
    showInterstitial(): boolean;
    /** `dismissed` means that the ad has closed. `earned` may come before it, just after, twice or never. */
    showRewarded(onStatus: (status: RewardStatus) => void): void;
}

/** An earned reward that is still unspent. It outlives the screen, so a trip to the phone's Settings keeps it. */
export interface RewardPurse {
    hasReward: boolean;
}

/** Every field is one of a fixed list of words, so an event cannot carry what the user typed. */
export type UsageEvent =
    | { name: 'screen_viewed'; screen: ScreenName }
    | { name: 'lookup_finished'; subject: LookupSubject; outcome: 'success' | FailureKind }
    | { name: 'copied'; what: 'tag' | 'tags' | 'keyword' | 'hashtags' }
    | { name: 'ad_shown'; format: 'interstitial' | 'rewarded' }
    | {
          name:
              | 'estimate_saved'
              | 'estimate_shared'
              | 'estimates_exported'
              | 'tags_added'
              | 'thumbnail_saved'
              | 'thumbnail_shared';
      };

export interface Analytics {
    track(event: UsageEvent): void;
}

export interface CrashReport {
    source: 'render' | 'global';
    errorType: 'TypeError' | 'RangeError' | 'ReferenceError' | 'SyntaxError' | 'other';
    fatal: boolean;
    platform: string;
    appVersion: string;
}

export interface CrashReporter {
    report(crash: CrashReport): void;
}

export interface Services {
    api: ResearchApi;
    ads: AdService;
    analytics: Analytics;
    crashes: CrashReporter;
}
