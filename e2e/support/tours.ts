import { expect } from '@playwright/test';

import { LINK_PROBLEMS, RPM_PROBLEMS } from '@/data/inputMessages';
import { LARGE_PREFIX, syntheticId } from '@/server/testing/syntheticVideos';

/** Walks through every screen and its main states. Each calls `stop(name, sign)` once `sign` shows the state. */
export const TOURS = {
    async Tags({ app, youtube, backend }, stop) {
        await stop('empty', app.text('See any video’s exact tags'));
        await app.field('Video link').fill('hello world');
        await app.tap('Extract');
        await stop('bad link', app.text(LINK_PROBLEMS.notLink));
        await app.extract(syntheticId(1, LARGE_PREFIX));
        await app.tap('Description');
        await stop('largest video', app.button('Copy all tags'));
        await app.extract('unknownVid0');
        await stop('not found', app.text('Video not found or not public'));
        await app.extract('sampleBread');
        await app.tap('Copy all tags');
        await stop('toast', app.text('Copied 15 tags'));
        await backend.restart();
        youtube.set({ unitsLeft: 0 });
        await app.tap('Refresh');
        await stop('saved copy', app.text('Daily lookup limit reached, try later'));
    },

    async 'samples, privacy notice and full-screen ad'({ app, page, backend }, stop) {
        await backend.restart({ hasKey: false });
        await page.reload();
        await stop('sample offer', app.text('Sample data'));
        await page.getByRole('link', { name: 'privacy notice' }).tap();
        await stop('privacy notice', app.text('Privacy notice'));
        await app.tap('Close');
        for (const videoId of ['sampleBread', 'sampleShort', 'sampleNoTag']) {
            await app.extract(videoId);
            await expect(app.text(/^Made up/)).toBeVisible();
        }
        await stop('no tags', app.text('This video has no tags'));
        await app.goTo('Calculator');
        await stop('full-screen ad', app.button('Close ad'));
    },

    async 'Calculator and History'({ app }, stop) {
        await app.openMore('History');
        await stop('empty history', app.text('No saved estimates yet'));
        await app.tap('Go to Calculator');
        await app.field('RPM').fill('1,500');
        await app.field('Views').focus();
        await stop('bad RPM', app.text(RPM_PROBLEMS.twoReadings));
        await app.field('RPM').fill('1000');
        await app.saveEstimate('100000000000', 'W'.repeat(100));
        await app.tap('See past estimates');
        await stop('history', app.all('history-row'));
        await app.tap(/^WWW/);
        await stop('editing the largest estimate', app.text('Editing a saved estimate'));
        await app.tap('See past estimates');
        await app.tap('Clear all');
        await stop('confirmation', app.button('Delete all'));
        await app.tap('Cancel');
        await app.tap('Delete');
        await stop('undo', app.button('Undo'));
    },

    async Trends({ app, youtube, backend }, stop) {
        await app.goTo('Trends');
        await stop('videos', app.all('trend-row').first());
        youtube.set({ chartEdition: 1 });
        await backend.restart();
        await app.tap('Refresh');
        await stop('movement', app.all('move-mark').first());
        await app.tap(/^Region/);
        await stop('region sheet', app.button(/^Algeria/));
        await app.tap('Close');
        await app.tab('Shared tags').tap();
        await app.all('shared-tag-row').first().getByRole('button').first().tap();
        await stop('shared tags', app.all('tag-video').first());
        await app.tab('Compare').tap();
        await stop('nothing to compare with', app.text('Pick a second region'));
        await app.pickRegion('United Kingdom', /^Compare with/);
        await stop('comparison', app.tab(/In both/));
    },

    async 'Keywords and Hashtags'({ app, page, youtube }, stop) {
        await app.goTo('Keywords');
        await stop('empty', app.text('Research a topic'));
        await app.search('baking');
        await stop('keywords', app.all('suggestion-row').first());
        await app.openMore('Hashtags');
        await app.generate('baking');
        await app.all('hashtag-chip').first().tap();
        await stop('hashtags', app.text('49 of 50 selected'));
        youtube.set({ fault: 'hang' });
        await app.generate('gaming');
        await stop('loading', page.getByRole('progressbar', { name: 'Loading' }));
    },

    async 'Thumbnails, Channel and Settings'({ app }, stop) {
        await app.goTo('More');
        await stop('menu', app.button(/^Settings/));
        await app.openMore('Thumbnails');
        await app.extract('sampleBread');
        await stop('thumbnails', app.all('thumbnail-tile').first());
        await app.button('Save to Photos').first().tap();
        await stop('rewarded ad', app.button('Close ad'));
        await app.tap('Close ad');
        await app.openMore('Channel');
        await app.lookUpChannel('@crumbandkettle');
        await stop('channel', app.text('Subscribers'));
        await app.openMore('Settings');
        await stop('settings', app.field('Default RPM'));
    },
};
