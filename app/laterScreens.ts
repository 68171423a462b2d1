// Every screen but the first.
export { default as Channel } from '@/app/more/ChannelScreen';
export { default as Hashtags } from '@/app/more/HashtagsScreen';
export { default as History } from '@/app/more/HistoryScreen';
export { default as Menu } from '@/app/more/MenuScreen';
export { default as Settings } from '@/app/more/SettingsScreen';
export { default as Thumbnails } from '@/app/more/ThumbnailsScreen';
export { default as Calculator } from '@/app/tabs/CalculatorScreen';
export { default as Keywords } from '@/app/tabs/KeywordsScreen';
export { default as MyTags } from '@/app/tabs/MyTagsScreen';
export { default as Trends } from '@/app/tabs/TrendsScreen';
