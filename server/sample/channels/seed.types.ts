export type VideoSeed = [
    title: string,
    /** As a player shows it, such as `14:32`, or `live`. */
    length: string,
    views: number | null,
    /** Joined by a comma and a space. A video with none does not get its channel's either. */
    tags: string,
    more?: { id?: string; description?: string },
];

/** A made-up channel and its videos, in the fewest words. */
export interface ChannelSeed {
    title: string;
    handle?: string;
    about: string;
    categoryId: string;
    /** Null where the channel hides the count. */
    subscribers: number | null;
    /** The regions where its videos chart, joined by spaces. */
    regions: string;
    /** The tags that it adds to its videos. */
    boilerplate: string;
    videos: VideoSeed[];
}
