// Every schema that the app checks a reply or a stored value against. See lib/services/device/loadSchemas.
import '@/types/withoutEval';

export { errorReplySchema as errorReply, healthSchema as health } from '@/types/api.types';
export { calculationSchema as estimate } from '@/types/calculation.types';
export { channelLookupSchema as channel } from '@/types/channel.types';
export { hashtagReplySchema as hashtags, keywordResultSchema as search } from '@/types/keywords.types';
export { myTagsSchema as myTags, salvagedMyTagsSchema as salvagedMyTags } from '@/types/myTags.types';
export { risingReportSchema as rising } from '@/types/rising.types';
export { salvagedSettingsSchema as salvagedSettings, settingsSchema as settings } from '@/types/settings.types';
export { shelfIndexSchema as shelfIndex } from '@/types/shelf.types';
export { chartSchema as chart } from '@/types/trends.types';
export { videoLookupSchema as video } from '@/types/video.types';
