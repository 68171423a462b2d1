import { deu, eng, fra, hin, ita, por, spa } from 'stopword';

import { cleanPasted, countCharacters, foldCase, foldWidth } from '@/lib/utils/text';
import { squash } from '@/server/research/recurrence';

const LONGEST_RUN = 4;
const STOP_WORDS = new Set([eng, spa, por, fra, deu, ita, hin].flat());
const GRAMMAR_WORDS = new Set(['a', 'the', 'in', 'on', 'of', 'for', 'and', 'de', 'do', 'en', 'no']);

// A hashtag has lost its spaces and a mention is a name, so neither is part of a phrase.
const CLAUSE_BREAK = /[#@][^\s#@]+|[^\p{L}\p{M}\p{N} '’.-]|[.-](?!\S)|(?<!\S)[.'’-]/u;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
// Particles, honorifics and endings, written in hiragana around a word in another script.
const KANA_AFFIXES = /^[ぁ-ゖ]{1,2}(?=[^ぁ-ゖー])|(?<=[^ぁ-ゖー])[ぁ-ゖ]{1,2}$/g;
const HIRAGANA_TO_KATAKANA = 0x60;

export const wordsOf = (phrase: string): string[] => phrase.split(' ').filter(Boolean);

/** A single word says too little, except in scripts that write a whole phrase without a space. */
export const isLoneWord = (phrase: string): boolean => !phrase.includes(' ') && !UNSPACED_SCRIPT.test(phrase);

/** Numbers, grammar and scraps such as an honorific. */
export const isFiller = (phrase: string): boolean =>
    wordsOf(phrase).every((word) => STOP_WORDS.has(word) || !/\p{L}/u.test(word)) ||
    (countCharacters(phrase) < 3 && !/^[\p{sc=Han}\p{sc=Hangul}]{2}$/u.test(phrase));

/** The runs of up to four words within a clause that neither start nor end on a stop word. */
export function phrasesIn(text: string): string[] {
    const clauses = foldCase(foldWidth(cleanPasted(text)))
        .split(CLAUSE_BREAK)
        .map(wordsOf);
    return clauses.flatMap((words) =>
        words.flatMap((first, start) => {
            const run = STOP_WORDS.has(first) ? [] : words.slice(start, start + LONGEST_RUN);
            return run.flatMap((last, end) => (STOP_WORDS.has(last) ? [] : run.slice(0, end + 1).join(' ')));
        }),
    );
}

/** The words of a phrase without what merely varies its spelling: plurals, accents, kana and small grammar. */
export const stemsOf = (phrase: string): string[] =>
    wordsOf(phrase)
        .filter((word) => !GRAMMAR_WORDS.has(word))
        .map((word) =>
            squash(word.normalize('NFD').replace(/[\u0300-\u036F]/g, ''))
                .replace(KANA_AFFIXES, '')
                .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
                .replace(/(?<=[a-z]{2}[^s])s$/, ''),
        )
        .filter(Boolean);
