/** Endings for a keyword. With the keyword itself they make a full set, even when nothing else was found. */
export const HASHTAG_PADDING_WORDS: readonly string[] = `
    tips ideas video videos tutorial shorts guide basics forbeginners howto
    life love lover community daily inspiration challenge review tricks hacks
    explained time fun news story vlog diary journey goals skills
    lessons class secrets facts mistakes highlights moments live show series
    channel creator fans world club addict trends top10 101 pro
`
    .trim()
    .split(/\s+/);
