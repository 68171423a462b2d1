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

    async Trends({ app }, stop) {
        await app.goTo('Trends');
        await stop('videos', app.all('trend-row').first());
        await app.tab('Rising').tap();
        await stop('first day of Rising', app.text(/^1 day recorded/));
        await app.tap(/^Category/);
        await stop('category sheet', app.radio('Gaming'));
        await app.tap('Close');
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

    async 'movement and Rising'({ app, page, backend }, stop) {
        await backend.restart({ hasKey: false });
        await page.reload();
        await app.goTo('Trends');
        await stop('movement', app.all('move-mark').first());
        await app.tab('Rising').tap();
        await app.all('rising-tag-row').first().getByRole('button').first().tap();
        await stop('rising tags', app.all('tag-video').first());
    },

    async 'My tags and the calculator’s other modes'({ app }, stop) {
        await app.tap(/^My tags/);
        await stop('empty', app.text('Build one list from many videos'));
        await app.goTo('Keywords');
        await app.search('baking');
        await app.reach('Add to My tags');
        await stop('added', app.button('Undo'));
        await app.field('Add a tag').fill(Array.from({ length: 6 }, (_, index) => `${index}${'W'.repeat(99)}`).join());
        await app.tap('Add');
        await stop('over the limit', app.text(/^Drop/));
        await app.tap('Start over');
        await stop('confirmation', app.button('Empty the list'));
        await app.tap('Cancel');
        await app.goTo('Calculator');
        await app.tab('Views needed').tap();
        await app.field('Earnings').fill('$149,999,999');
        await stop('views needed', app.text('99,999,999,334'));
        await app.tab('My RPM').tap();
        await app.field('Views').fill('1.2K');
        await stop('no answer', app.all('field-error'));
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
